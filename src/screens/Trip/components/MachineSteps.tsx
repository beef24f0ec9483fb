import Glyph, { type TGlyphName } from "@components/Glyph";
import { ATM_STEPS, type AtmStep } from "@domain/atmEvent";
import { Column, Row } from "@styles/primitives";
import type { ReactElement } from "react";

export const STEP_ICONS: Record<AtmStep, TGlyphName> = {
  insertCard: "credit-card-plus-outline",
  enterPin: "dialpad",
  takeCard: "credit-card-check-outline",
  takeCash: "cash",
};

interface IMachineStepsProps {
  step: AtmStep | null;
}

/** How far the withdrawal has come. The prompt says the same in words. */
export default function MachineSteps({ step }: IMachineStepsProps): ReactElement {
  const reached = step ? ATM_STEPS.indexOf(step) : -1;
  return (
    <Row gap="$small">
      {ATM_STEPS.map((name, index) => (
        <Column
          key={name}
          flex={1}
          alignItems="center"
          padding="$medium"
          borderRadius="$pill"
          backgroundColor={index === reached ? "$accent" : "$panel"}
        >
          <Glyph
            name={index < reached ? "check" : STEP_ICONS[name]}
            color={index === reached ? "onAccent" : "inkSoft"}
          />
        </Column>
      ))}
    </Row>
  );
}
