import Page from "@components/page/Page";
import Prose from "@components/Prose";
import type { TScreenProps } from "@nav/routes";
import { useLocalize } from "@state/localize";
import { Panel } from "@styles/primitives";
import type { ReactElement } from "react";

import StreetPlan from "./components/StreetPlan";

export default function AtmMap({ navigation, route }: TScreenProps<"Map">): ReactElement {
  const say = useLocalize();
  const message = say("map.legend");
  return (
    <Page
      script={{
        title: say("map.title"),
        message,
        main: {
          id: "list",
          label: say("map.list"),
          icon: "format-list-numbered",
          commands: ["list"],
          run: navigation.goBack,
        },
        onBack: navigation.goBack,
      }}
    >
      <Panel aria-hidden padding={0} aspectRatio={1} overflow="hidden">
        <StreetPlan {...route.params} />
      </Panel>
      <Prose>{message.text}</Prose>
      <Prose variant="detail" color="inkSoft">
        {say("map.credit").text}
      </Prose>
    </Page>
  );
}
