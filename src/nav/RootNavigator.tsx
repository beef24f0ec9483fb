import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import AddressSearch from "@screens/AddressSearch";
import Amount from "@screens/Amount/Amount";
import OtherAmount from "@screens/Amount/OtherAmount";
import CardChoice from "@screens/CardChoice";
import ConfirmReservation from "@screens/ConfirmReservation";
import Home from "@screens/Home/Home";
import AtmMap from "@screens/Map/AtmMap";
import AtmWarning from "@screens/Nearby/AtmWarning";
import Nearby from "@screens/Nearby/Nearby";
import Setup from "@screens/Setup/Setup";
import SignIn from "@screens/SignIn";
import SwitchAccount from "@screens/SwitchAccount";
import AtAtm from "@screens/Trip/AtAtm";
import ConfirmCancel from "@screens/Trip/ConfirmCancel";
import Guidance from "@screens/Trip/Guidance";
import OtherAtmOffer from "@screens/Trip/OtherAtmOffer";
import RouteChoice from "@screens/Trip/RouteChoice";
import Summary from "@screens/Trip/Summary";
import { useSession } from "@state/account/session";
import { localize } from "@state/localize";
import { queryClient } from "@state/queryClient";
import { useSettings } from "@state/settings";
import { takeNextDestination, useTrip } from "@state/trip/tripStore";
import { navigationTheme, useScheme } from "@styles/themes";
import { useEffect, useLayoutEffect, useRef, type ReactElement } from "react";

import type { TRootRoutes } from "./routes";
import SettingsNavigator from "./SettingsNavigator";
import { useTripScreen } from "./tripScreen";
import { useStackOptions } from "./useStackOptions";

const Stack = createNativeStackNavigator<TRootRoutes>();

type TScreenName = keyof TRootRoutes;

/** The screens that the session, the setup and the trip call for, from the bottom up. */
function useCalledForScreens(): TScreenName[] {
  const isSignedIn = useSession(({ status }) => status === "signedIn");
  const hasWaitingShortcut = useSession(({ waitingShortcut }) => waitingShortcut !== null);
  const isSetUp = useSettings((settings) => settings.isSetUp);
  const tripScreen = useTripScreen();
  if (hasWaitingShortcut) return ["SwitchAccount"];
  if (!isSignedIn) return ["SignIn"];
  if (!isSetUp) return ["Setup"];
  return tripScreen ? ["Home", tripScreen] : ["Home"];
}

export default function RootNavigator(): ReactElement {
  const navigation = useNavigationContainerRef<TRootRoutes>();
  const scheme = useScheme();
  const screenOptions = useStackOptions();
  const userId = useSession(({ user }) => user?.id);
  const shortcutCount = useSession((session) => session.shortcutCount);
  const routes = useCalledForScreens().map((name) => ({ name }));
  const calledFor = JSON.stringify([userId, shortcutCount, routes]);
  const shown = useRef(calledFor);

  // One customer's cards and history must never show to the next.
  useLayoutEffect(() => () => queryClient.clear(), [userId]);

  // A reservation that begins or ends changes the history and what the cards have left.
  const reservationState = useTrip(({ reservation }) => reservation?.state);
  useEffect(() => {
    for (const key of ["cards", "history"]) void queryClient.invalidateQueries({ queryKey: [key] });
  }, [reservationState]);

  useEffect(() => {
    if (shown.current === calledFor) return;
    const onward = takeNextDestination() === "nearby" ? [{ name: "Nearby" }] : [];
    navigation.reset({ routes: [...routes, ...onward] });
    shown.current = calledFor;
  });

  return (
    <NavigationContainer
      ref={navigation}
      initialState={{ routes }}
      theme={navigationTheme(scheme)}
      documentTitle={{ formatter: () => localize("app.name").text }}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="SignIn" component={SignIn} />
        <Stack.Screen name="SwitchAccount" component={SwitchAccount} />
        <Stack.Screen name="Setup" component={Setup} />
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="Nearby" component={Nearby} />
        <Stack.Screen name="Map" component={AtmMap} />
        <Stack.Screen name="AddressSearch" component={AddressSearch} />
        <Stack.Screen name="AtmWarning" component={AtmWarning} />
        <Stack.Screen name="Amount" component={Amount} />
        <Stack.Screen name="OtherAmount" component={OtherAmount} />
        <Stack.Screen name="Card" component={CardChoice} />
        <Stack.Screen name="ConfirmReservation" component={ConfirmReservation} />
        <Stack.Screen name="RouteChoice" component={RouteChoice} />
        <Stack.Screen name="Guidance" component={Guidance} />
        <Stack.Screen name="AtAtm" component={AtAtm} />
        <Stack.Screen name="OtherAtmOffer" component={OtherAtmOffer} />
        <Stack.Screen name="ConfirmCancel" component={ConfirmCancel} />
        <Stack.Screen name="Summary" component={Summary} />
        <Stack.Screen name="Settings" component={SettingsNavigator} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
