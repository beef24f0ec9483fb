import ActionCard from "@components/ActionCard";
import Banner from "@components/Banner";
import { retryAction } from "@components/page/commonActions";
import Page from "@components/page/Page";
import { offered, type IAction } from "@components/page/script";
import type { Route } from "@domain/route";
import type { TScreenProps } from "@nav/routes";
import { useIsFocused } from "@react-navigation/native";
import { searchAddressAction } from "@screens/Nearby/originActions";
import { describeFailure, NoPositionError } from "@state/failure";
import { localize, useLocalize } from "@state/localize";
import { useSettings } from "@state/settings";
import { isRouteLongerThanTimeLeft, secondsLeft, startGuidance } from "@state/trip/tripActions";
import { useTrip } from "@state/trip/tripStore";
import { useRouteOption } from "@state/withdrawal/useRouteOption";
import { describeRoute } from "@voice/describe/route";
import { duration } from "@voice/measures";
import { sentences } from "@voice/phrase";
import type { ReactElement } from "react";

import { cancelAction, controlAction, otherAtmAction } from "./tripActionList";

const MODE_ICONS = { walk: "walk", transit: "bus" } as const;

function routeAction(route: Route): IAction {
  return {
    id: route.mode,
    label: localize(`route.${route.mode}`),
    detail: sentences(
      describeRoute(useSettings.getState(), route),
      isRouteLongerThanTimeLeft(route) && localize("route.tooLong"),
    ),
    icon: MODE_ICONS[route.mode],
    commands: [route.mode],
    run: () => startGuidance(route),
  };
}

export default function RouteChoice({ navigation }: TScreenProps<"RouteChoice">): ReactElement {
  const say = useLocalize();
  const language = useSettings((settings) => settings.language);
  // Each answer from the bank draws the time left again.
  useTrip(({ reservation }) => reservation);
  const isFocused = useIsFocused();
  const walk = useRouteOption("walk", isFocused);
  const transit = useRouteOption("transit", isFocused);
  const isWaiting = walk.isPending || transit.isPending;

  const reserved = say("route.reserved", { time: duration(language, secondsLeft()) });
  const routes = offered([walk, transit].map(({ data }) => data?.route && routeAction(data.route)));
  const [noWalk, noTransit] = [walk, transit].map(({ data }) =>
    data && !data.route ? describeFailure(data.obstacle) : null,
  );
  const obstacles = sentences(noWalk, noTransit?.text !== noWalk?.text && noTransit);
  const hasNoWalk = !isWaiting && !walk.data?.route;
  const departure = transit.data?.route?.legs.find((leg) => leg.transit)?.transit?.at;
  const described = routes.map(({ label, detail }) => sentences(label, detail));

  return (
    <Page
      script={{
        title: say("route.title"),
        message: isWaiting ? say("route.planning") : sentences(reserved, ...described, obstacles),
        stage: isWaiting ? "planning" : [...routes.map(({ id }) => id), departure].join(),
        isWaiting,
        help: say("route.help"),
        inline: routes,
        others: [
          hasNoWalk && retryAction(() => Promise.all([walk.refetch(), transit.refetch()])),
          walk.data?.obstacle instanceof NoPositionError && searchAddressAction(navigation),
          controlAction("atMachine", "help"),
          otherAtmAction(hasNoWalk ? "intro" : "help"),
          cancelAction(navigation),
        ],
        onBack: navigation.goBack,
      }}
    >
      <Banner message={isWaiting ? say("route.planning") : reserved} tone="accent" />
      {routes.map((action) => (
        <ActionCard key={action.id} action={action} />
      ))}
      {obstacles.text !== "" && <Banner message={obstacles} />}
    </Page>
  );
}
