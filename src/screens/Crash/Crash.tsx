import PageFrame from "@components/page/PageFrame";
import Statement from "@components/Statement";
import { useLocalize } from "@state/localize";
import { returnToTrip } from "@state/trip/tripActions";
import type { ReactElement } from "react";

interface ICrashProps {
  onRestart(): void;
}

export default function Crash({ onRestart }: ICrashProps): ReactElement {
  const say = useLocalize();
  const message = say("crash.message");
  return (
    <PageFrame
      isActive
      script={{
        title: say("crash.title"),
        message,
        main: {
          id: "restart",
          label: say("crash.restart"),
          icon: "restart",
          commands: ["retry", "yes"],
          run: () => {
            onRestart();
            returnToTrip();
          },
        },
      }}
    >
      <Statement icon="alert" tone="caution" message={message} />
    </PageFrame>
  );
}
