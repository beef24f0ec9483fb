import Page from "@components/page/Page";
import Statement from "@components/Statement";
import type { TScreenProps } from "@nav/routes";
import { useLocalize } from "@state/localize";
import type { ReactElement } from "react";

import { ownPositionAction, searchAddressAction } from "./originActions";

export default function NoLocation({
  navigation,
}: Pick<TScreenProps<"Nearby">, "navigation">): ReactElement {
  const say = useLocalize();
  const message = say("nearby.noLocation");
  return (
    <Page
      script={{
        title: say("nearby.title"),
        message,
        main: searchAddressAction(navigation),
        others: [ownPositionAction()],
        onBack: navigation.goBack,
      }}
    >
      <Statement icon="crosshairs-off" tone="caution" message={message} />
    </Page>
  );
}
