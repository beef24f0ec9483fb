import Banner from "@components/Banner";
import Page from "@components/page/Page";
import { retryAction, stepActions } from "@components/page/commonActions";
import type { IAction } from "@components/page/script";
import Statement from "@components/Statement";
import type { NearbyAtm } from "@domain/atm";
import type { TScreenProps } from "@nav/routes";
import { useIsFocused } from "@react-navigation/native";
import { useLocalize } from "@state/localize";
import { useNearby } from "@state/nearby/useNearby";
import { sayMessage } from "@state/page/feedback";
import { usePosition } from "@state/position";
import { useSettings } from "@state/settings";
import { atmAddress, describeAtm } from "@voice/describe/atm";
import { sentences } from "@voice/phrase";
import type { ReactElement } from "react";

import { chooseAtm } from "./chooseAtm";
import AtmRow from "./components/AtmRow";
import CurrentAtm from "./components/CurrentAtm";
import SwipeArea from "./components/SwipeArea";
import { explainList } from "./explainList";
import { ownPositionAction, searchAddressAction } from "./originActions";
import { useStatusAlert } from "./useStatusAlert";

export default function NearbyList({
  navigation,
}: Pick<TScreenProps<"Nearby">, "navigation">): ReactElement {
  const say = useLocalize();
  const settings = useSettings();
  const isExact = usePosition(
    ({ permission, chosenPlace }) => permission === "granted" && !chosenPlace,
  );
  const isFocused = useIsFocused();
  const list = useNearby(isFocused);
  const { atms, current, centre, isLoading, saved, trouble } = list;
  const explanation = explainList(list);
  const choose = (atm: NearbyAtm): void => chooseAtm(atm, list, navigation);
  useStatusAlert(isFocused && !isLoading ? current : undefined);

  function step(by: 1 | -1): void {
    const atm = current && atms[atms.indexOf(current) + by];
    if (!atm) return sayMessage(() => say(by > 0 ? "page.endOfList" : "page.startOfList"));
    list.moveTo(atm);
    sayMessage(() => describeAtm(settings, atm));
  }

  const rows = atms.map((atm, index): IAction => ({
    id: `atm.${atm.id}`,
    label: describeAtm(settings, atm),
    names: [atmAddress(settings.language, atm)],
    position: index + 1,
    mention: "never",
    run: () => choose(atm),
  }));
  const isStuck = !isLoading && (trouble !== null || !current);
  const wayOut = isStuck ? "intro" : "help";

  return (
    <Page
      script={{
        title: say("nearby.title"),
        message: sentences(explanation, current && !isLoading && describeAtm(settings, current)),
        stage: isLoading ? "loading" : `${trouble} ${saved?.origin} ${!current}`,
        isWaiting: isLoading,
        help: say("nearby.help"),
        main: current && {
          id: "choose",
          label: say("nearby.choose"),
          icon: "check",
          commands: ["choose", "yes"],
          run: () => choose(current),
        },
        flanks: !!current && stepActions(step),
        inline: rows,
        others: [
          isStuck && retryAction(list.reload),
          current &&
            centre && {
              id: "map",
              label: say("map.title"),
              icon: "map",
              commands: ["map"],
              mention: "help",
              run: () => navigation.navigate("Map", { centre, atms }),
            },
          { ...searchAddressAction(navigation), mention: wayOut },
          !isExact && ownPositionAction(),
        ],
        onBack: navigation.goBack,
      }}
    >
      {explanation && !current && (
        <Statement
          icon="map-search"
          tone={isLoading ? "accent" : "caution"}
          message={explanation}
        />
      )}
      {explanation && current && (
        <Banner message={explanation} tone={trouble ? "caution" : "accent"} />
      )}
      {current && (
        <SwipeArea onSwipe={step} onDoubleTap={() => choose(current)}>
          <CurrentAtm atm={current} place={atms.indexOf(current) + 1} total={atms.length} />
        </SwipeArea>
      )}
      {atms.map((atm, index) => (
        <AtmRow key={atm.id} atm={atm} action={rows[index]} isCurrent={atm === current} />
      ))}
    </Page>
  );
}
