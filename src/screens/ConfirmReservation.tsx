import Banner from "@components/Banner";
import Figure from "@components/Figure";
import Page from "@components/page/Page";
import Prose from "@components/Prose";
import type { TScreenProps } from "@nav/routes";
import { useLocalize } from "@state/localize";
import { explainOrigin } from "@state/nearby/explainOrigin";
import { useSettings } from "@state/settings";
import { reserveCash } from "@state/trip/tripActions";
import { Panel } from "@styles/primitives";
import { atmAddress, atmWarnings, describeAtm } from "@voice/describe/atm";
import { describeCard } from "@voice/describe/card";
import { euros } from "@voice/measures";
import { sentences } from "@voice/phrase";
import type { ReactElement } from "react";

export default function ConfirmReservation({
  navigation,
  route,
}: TScreenProps<"ConfirmReservation">): ReactElement {
  const { atm, amountCents, card, isRepeat } = route.params;
  const say = useLocalize();
  const settings = useSettings();
  const { language } = settings;
  const amount = euros(language, amountCents);
  const cardName = describeCard(language, card);
  // A repeated withdrawal skips the list, so what the list would have said is said here.
  const address = isRepeat ? describeAtm(settings, atm) : atmAddress(language, atm);
  const machine = say("reserve.machine", { address });
  const warnings = isRepeat
    ? [explainOrigin(), ...atmWarnings(settings, atm)].filter((warning) => warning !== null)
    : [];

  return (
    <Page
      script={{
        title: say("reserve.title"),
        message: sentences(amount, cardName, machine, ...warnings, say("reserve.question")),
        help: say("reserve.help"),
        main: {
          id: "yes",
          label: say("reserve.yes"),
          icon: "check",
          commands: ["yes"],
          isConfirmation: true,
          run: () => reserveCash({ atmId: atm.id, cardId: card.id, amountCents }),
        },
        others: [
          {
            id: "no",
            label: say("reserve.no"),
            icon: "close",
            commands: ["no", "cancel"],
            run: navigation.goBack,
          },
          // The machine may have stopped working since it was chosen, and the refusal asks for another.
          {
            id: "otherAtm",
            label: say("offer.title"),
            icon: "map-marker-off",
            commands: ["cannotUseAtm"],
            mention: "help",
            run: () => navigation.popTo("Nearby"),
          },
        ],
        onBack: navigation.goBack,
      }}
    >
      <Panel flexGrow={1} alignItems="center" justifyContent="center" gap="$medium">
        <Figure value={amount} color="accent" />
        <Prose variant="strong" isCentred>
          {cardName.text}
        </Prose>
        <Prose isCentred>{machine.text}</Prose>
        <Prose variant="detail" color="inkSoft" isCentred>
          {say("reserve.help").text}
        </Prose>
      </Panel>
      {warnings.length > 0 && <Banner message={sentences(...warnings)} />}
    </Page>
  );
}
