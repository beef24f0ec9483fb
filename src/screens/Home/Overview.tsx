import Emblem from "@components/Emblem";
import Figure from "@components/Figure";
import Prose from "@components/Prose";
import type { Reservation } from "@domain/reservation";
import { useLocalize } from "@state/localize";
import { useSettings } from "@state/settings";
import { Panel } from "@styles/primitives";
import { atmAddress } from "@voice/describe/atm";
import { euros } from "@voice/measures";
import type { IPhrase } from "@voice/phrase";
import type { ReactElement } from "react";

interface IOverviewProps {
  greeting: IPhrase | null;
  /** The trip's reservation, or else the last withdrawal. */
  reservation: Reservation | null | undefined;
  isTrip: boolean;
}

export default function Overview({ greeting, reservation, isTrip }: IOverviewProps): ReactElement {
  const say = useLocalize();
  const language = useSettings((settings) => settings.language);
  return (
    <Panel flexGrow={1} alignItems="center" justifyContent="center" gap="$medium">
      {!reservation && <Emblem size={104} />}
      {greeting && (
        <Prose variant="title" isCentred>
          {greeting.text}
        </Prose>
      )}
      <Prose color="inkSoft" isCentred>
        {say(reservation ? (isTrip ? "home.reserved" : "home.last") : "home.help").text}
      </Prose>
      {reservation && (
        <>
          <Figure value={euros(language, reservation.amountCents)} color="accent" />
          <Prose isCentred>{atmAddress(language, reservation.atm).text}</Prose>
        </>
      )}
    </Panel>
  );
}
