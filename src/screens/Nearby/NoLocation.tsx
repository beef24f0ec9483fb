import { continueAction } from "@components/page/commonActions";
import Page from "@components/page/Page";
import Statement from "@components/Statement";
import type { TScreenProps } from "@nav/routes";
import { useLocalize } from "@state/localize";
import { usePosition } from "@state/position";
import type { ReactElement } from "react";

import { ownPositionAction, searchAddressAction } from "./originActions";

export default function NoLocation({
  navigation,
}: Pick<TScreenProps<"Nearby">, "navigation">): ReactElement {
  const say = useLocalize();
  // A permission given "only this time" lapses, and the phone then asks again.
  const canAsk = usePosition(({ permission }) => permission === "unasked");
  const message = say(canAsk ? "setup.location.message" : "nearby.noLocation");
  const search = searchAddressAction(navigation);
  const ownPosition = ownPositionAction();
  return (
    <Page
      script={{
        title: say("nearby.title"),
        message,
        stage: message.text,
        main: canAsk ? continueAction(ownPosition.run) : search,
        others: [canAsk ? search : ownPosition],
        onBack: navigation.goBack,
      }}
    >
      <Statement icon="crosshairs-off" tone="caution" message={message} />
    </Page>
  );
}
