import Banner from "@components/Banner";
import Page from "@components/page/Page";
import type { IAction } from "@components/page/script";
import type { Reservation } from "@domain/reservation";
import type { TScreenProps } from "@nav/routes";
import { useTripScreen } from "@nav/tripScreen";
import { useDemoNotice } from "@screens/useDemoNotice";
import { useSession } from "@state/account/session";
import { useLocalize } from "@state/localize";
import { refuse } from "@state/page/feedback";
import { returnToTrip } from "@state/trip/tripActions";
import { useTrip } from "@state/trip/tripStore";
import { historyQuery } from "@state/withdrawal/history";
import { planRepeat } from "@state/withdrawal/repeat";
import { useInfiniteQuery } from "@tanstack/react-query";
import { sentences } from "@voice/phrase";
import type { ReactElement } from "react";

import Overview from "./Overview";

export default function Home({ navigation }: TScreenProps<"Home">): ReactElement {
  const say = useLocalize();
  const name = useSession(({ user }) => user?.name);
  const demoNotice = useDemoNotice();
  const tripScreen = useTripScreen();
  const active = useTrip(({ reservation }) => reservation);
  const history = useInfiniteQuery({ ...historyQuery, enabled: !tripScreen }).data;
  const last = history?.find(({ state }) => state === "completed");
  const greeting = name ? say("home.greeting", { name }) : null;

  async function repeat(earlier: Reservation): Promise<void> {
    const plan = await planRepeat(earlier);
    if (typeof plan === "string") refuse(say(`home.cannotRepeat.${plan}`));
    else if (navigation.isFocused()) {
      navigation.navigate("ConfirmReservation", { ...plan, isRepeat: true });
    }
  }

  const main: IAction = tripScreen
    ? {
        id: "resume",
        label: say("home.resume"),
        icon: "navigation-variant",
        commands: ["resume", "withdraw"],
        run: () => {
          navigation.navigate(tripScreen);
          returnToTrip();
        },
      }
    : {
        id: "withdraw",
        label: say("home.withdraw"),
        icon: "cash",
        commands: ["withdraw"],
        run: () => navigation.navigate("Nearby"),
      };

  return (
    <Page
      script={{
        title: say("home.title"),
        message: sentences(greeting, tripScreen ? say("home.hasTrip") : demoNotice),
        // The history can arrive after the options were named, and adds one to them.
        stage: last && "canRepeat",
        help: say("home.help"),
        main,
        others: [
          last &&
            !tripScreen && {
              id: "repeatLast",
              label: say("home.repeatLast"),
              icon: "repeat",
              commands: ["repeatLast"],
              run: () => repeat(last),
            },
          {
            id: "settings",
            label: say("settings.title"),
            icon: "cog",
            commands: ["settings"],
            run: () => navigation.navigate("Settings"),
          },
        ],
      }}
    >
      <Overview
        greeting={greeting}
        reservation={tripScreen ? active : last}
        isTrip={!!tripScreen}
      />
      {demoNotice && <Banner message={demoNotice} tone="accent" />}
    </Page>
  );
}
