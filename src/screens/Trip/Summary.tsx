import Page from "@components/page/Page";
import Statement from "@components/Statement";
import { useLocalize } from "@state/localize";
import { callBank, dismissSummary, repeatTripMessage, reserveAgain } from "@state/trip/tripActions";
import { useTrip } from "@state/trip/tripStore";
import type { ReactElement } from "react";

const LOOKS = {
  completed: { icon: "check-bold", tone: "accent" },
  cancelled: { icon: "close", tone: "accent" },
  expired: { icon: "timer-off-outline", tone: "caution" },
  failed: { icon: "alert", tone: "danger" },
} as const;

export default function Summary(): ReactElement | null {
  const say = useLocalize();
  const summary = useTrip((trip) => trip.summary);
  if (!summary) return null;
  const { outcome, message, offersBankCall } = summary;

  return (
    <Page
      script={{
        title: say(`outcome.${outcome}`),
        main: {
          id: "done",
          label: say("page.done"),
          icon: "home",
          commands: ["home", "resume"],
          run: dismissSummary,
        },
        others: [
          outcome === "expired" && {
            id: "reserveAgain",
            label: say("outcome.reserveAgain"),
            icon: "cash",
            commands: ["withdraw", "retry", "yes"],
            run: reserveAgain,
          },
          offersBankCall && {
            id: "callBank",
            label: say("outcome.callBank"),
            icon: "phone",
            commands: ["callBank"],
            run: callBank,
          },
        ],
        onRepeat: repeatTripMessage,
        onBack: dismissSummary,
      }}
    >
      <Statement {...LOOKS[outcome]} message={message()} />
    </Page>
  );
}
