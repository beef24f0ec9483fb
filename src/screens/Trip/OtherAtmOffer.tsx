import Page from "@components/page/Page";
import Statement from "@components/Statement";
import type { TScreenProps } from "@nav/routes";
import { useLocalize } from "@state/localize";
import { acceptOffer, declineOffer, repeatTripMessage } from "@state/trip/tripActions";
import { useTrip } from "@state/trip/tripStore";
import type { ReactElement } from "react";

import { cancelAction } from "./tripActionList";

export default function OtherAtmOffer({ navigation }: TScreenProps<"OtherAtmOffer">): ReactElement {
  const say = useLocalize();
  const offer = useTrip((trip) => trip.offer);
  return (
    <Page
      script={{
        title: say("offer.title"),
        main: offer?.alternative && {
          id: "yes",
          label: say("offer.yes"),
          icon: "check",
          commands: ["yes", "choose"],
          isConfirmation: true,
          run: acceptOffer,
        },
        others: [
          { id: "no", label: say("offer.no"), icon: "close", commands: ["no"], run: declineOffer },
          cancelAction(navigation, offer?.alternative ? "help" : "intro"),
        ],
        onRepeat: repeatTripMessage,
        onBack: declineOffer,
      }}
    >
      {offer && <Statement icon="map-marker-alert" tone="caution" message={offer.message()} />}
    </Page>
  );
}
