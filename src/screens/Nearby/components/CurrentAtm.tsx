import Figure from "@components/Figure";
import Prose from "@components/Prose";
import type { NearbyAtm } from "@domain/atm";
import { useLocalize } from "@state/localize";
import { useSettings } from "@state/settings";
import { Panel } from "@styles/primitives";
import { atmAddress, atmDistance, atmStatus } from "@voice/describe/atm";
import { duration } from "@voice/measures";
import type { ReactElement } from "react";

interface ICurrentAtmProps {
  atm: NearbyAtm;
  place: number;
  total: number;
}

export default function CurrentAtm({ atm, place, total }: ICurrentAtmProps): ReactElement {
  const say = useLocalize();
  const settings = useSettings();
  const { language } = settings;
  const distance = atmDistance(settings, atm);
  const tone = atm.status === "available" ? "accent" : "danger";
  return (
    <Panel backgroundColor={`$${tone}Soft`} alignItems="center" gap="$tight">
      <Prose variant="detail" color={tone}>
        {say("nearby.place", { place, total }).text}
      </Prose>
      {atm.walkingDistanceM === null ? (
        <Prose isCentred>{distance.text}</Prose>
      ) : (
        <Figure value={distance} color={tone} />
      )}
      <Prose variant="strong" isCentred>
        {atmAddress(language, atm).text}
      </Prose>
      {tone === "danger" && (
        <Prose variant="strong" color={tone} isCentred>
          {atmStatus(language, atm).text}
        </Prose>
      )}
      {atm.walkingTimeS !== null && atm.crossings !== null && (
        <Prose variant="detail" isCentred>
          {
            say("nearby.walk", { time: duration(language, atm.walkingTimeS), count: atm.crossings })
              .text
          }
        </Prose>
      )}
    </Panel>
  );
}
