import { createNativeStackNavigator } from "@react-navigation/native-stack";
import ConfirmSignOut from "@screens/Settings/ConfirmSignOut";
import History from "@screens/Settings/History";
import Setting from "@screens/Settings/Setting";
import SettingsList from "@screens/Settings/SettingsList";
import type { ReactElement } from "react";

import type { TSettingsRoutes } from "./routes";
import { useStackOptions } from "./useStackOptions";

const Stack = createNativeStackNavigator<TSettingsRoutes>();

export default function SettingsNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="SettingsList" component={SettingsList} />
      <Stack.Screen name="Setting" component={Setting} />
      <Stack.Screen name="History" component={History} />
      <Stack.Screen name="ConfirmSignOut" component={ConfirmSignOut} />
    </Stack.Navigator>
  );
}
