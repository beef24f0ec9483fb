import Glyph, { type TGlyphName } from "@components/Glyph";
import Prose from "@components/Prose";
import type { Atm } from "@domain/atm";
import { useSettings } from "@state/settings";
import { Row } from "@styles/primitives";
import type { TColor } from "@styles/tokens";
import { atmAccess, atmEntrance, atmKeypad, atmStatus, whatIsKnown } from "@voice/describe/atm";
import type { IPhrase } from "@voice/phrase";
import type { ReactElement } from "react";

interface IFact {
  words: IPhrase | null;
  icon: TGlyphName;
  color: TColor;
}

interface IAtmFactsProps {
  atm: Atm;
}

export default function AtmFacts({ atm }: IAtmFactsProps): ReactElement {
  const language = useSettings((settings) => settings.language);
  const needsStepFree = useSettings((settings) => settings.stepFree);
  const isAvailable = atm.status === "available";
  const hasKeypad = whatIsKnown(atm, "hasPhysicalKeypad") === "yes";
  const isStepFree = whatIsKnown(atm, "stepFree") === "yes";
  const facts: IFact[] = [
    {
      words: atmStatus(language, atm),
      icon: isAvailable ? "check-circle" : "close-octagon",
      color: isAvailable ? "accent" : "danger",
    },
    {
      words: atmKeypad(language, atm),
      icon: hasKeypad ? "dialpad" : "alert",
      color: hasKeypad ? "inkSoft" : "caution",
    },
    {
      words: atmEntrance(language, atm),
      icon: isStepFree ? "wheelchair-accessibility" : "stairs",
      color: needsStepFree && !isStepFree ? "caution" : "inkSoft",
    },
    { words: atmAccess(language, atm), icon: "door", color: "inkSoft" },
  ];
  return (
    <Row flexWrap="wrap" columnGap="$large" rowGap="$tight">
      {facts.map(
        ({ words, icon, color }) =>
          words && (
            <Row key={icon} gap="$small" maxWidth="100%">
              <Glyph name={icon} size={22} color={color} />
              <Prose variant="detail" color={color}>
                {words.text}
              </Prose>
            </Row>
          ),
      )}
    </Row>
  );
}
