import Control from "@components/Control";
import type { IAction } from "@components/page/script";
import Prose from "@components/Prose";
import type { NearbyAtm } from "@domain/atm";
import { useSettings } from "@state/settings";
import { Column, Row } from "@styles/primitives";
import { usePalette } from "@styles/themes";
import { RADIUS } from "@styles/tokens";
import { atmAddress, atmDistance } from "@voice/describe/atm";
import type { ReactElement } from "react";

import AtmFacts from "./AtmFacts";

interface IAtmRowProps {
  atm: NearbyAtm;
  action: IAction;
  isCurrent: boolean;
}

export default function AtmRow({ atm, action, isCurrent }: IAtmRowProps): ReactElement {
  const settings = useSettings();
  const { accent, panel } = usePalette();
  return (
    <Control
      action={action}
      fill="panel"
      style={{
        borderRadius: RADIUS.panel,
        borderWidth: 3,
        borderColor: isCurrent ? accent : panel,
      }}
    >
      <Column padding="$medium" gap="$small">
        <Row flexWrap="wrap" columnGap="$medium">
          <Prose variant="strong" color="accent">
            {atmDistance(settings, atm).text}
          </Prose>
          <Prose variant="strong">{atmAddress(settings.language, atm).text}</Prose>
        </Row>
        <AtmFacts atm={atm} />
      </Column>
    </Control>
  );
}
