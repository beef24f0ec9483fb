import Banner from "@components/Banner";
import { retryAction } from "@components/page/commonActions";
import Page from "@components/page/Page";
import Prose from "@components/Prose";
import type { TScreenProps } from "@nav/routes";
import { useLocalize } from "@state/localize";
import { useTiles } from "@state/nearby/useTiles";
import { Panel } from "@styles/primitives";
import { sentences } from "@voice/phrase";
import type { ReactElement } from "react";

import StreetPlan from "./components/StreetPlan";
import { tilesIn, viewportAround } from "./viewport";

export default function AtmMap({ navigation, route }: TScreenProps<"Map">): ReactElement {
  const say = useLocalize();
  const { centre, atms } = route.params;
  const viewport = viewportAround(centre, atms);
  const { tiles, isIncomplete, reload } = useTiles(tilesIn(viewport));
  const warning = isIncomplete && say("map.noStreets");
  const legend = say("map.legend");
  return (
    <Page
      script={{
        title: say("map.title"),
        message: sentences(warning, legend),
        stage: String(isIncomplete),
        main: {
          id: "list",
          label: say("map.list"),
          icon: "format-list-numbered",
          commands: ["list"],
          run: navigation.goBack,
        },
        others: [isIncomplete && retryAction(reload)],
        onBack: navigation.goBack,
      }}
    >
      {warning && <Banner message={warning} />}
      <Panel aria-hidden padding={0} aspectRatio={1} overflow="hidden">
        <StreetPlan viewport={viewport} tiles={tiles} centre={centre} atms={atms} />
      </Panel>
      <Prose variant="detail" color="inkSoft">
        {say("map.credit").text}
      </Prose>
      <Prose>{legend.text}</Prose>
    </Page>
  );
}
