import { useSettings } from "@state/settings";
import { Row } from "@styles/primitives";
import type { TColor } from "@styles/tokens";
import type { IPhrase } from "@voice/phrase";
import type { ReactElement } from "react";
import { View } from "react-native";

import Prose from "./Prose";

const NUMBER = /(\d(?:[\d.,]*\d)?)/;

interface IFigureProps {
  /** A number with its unit, in either order: the number is drawn huge. */
  value: IPhrase;
  color?: TColor;
}

export default function Figure({ value, color = "ink" }: IFigureProps): ReactElement {
  const language = useSettings((settings) => settings.language);
  const parts = value.text.split(NUMBER).map((part) => part.trim());
  return (
    <View accessible role="group" aria-label={value.speech} accessibilityLanguage={language}>
      <Row alignItems="baseline" justifyContent="center" flexWrap="wrap" columnGap="$small">
        {parts.filter(Boolean).map((part, index) => (
          <Prose key={index} variant={NUMBER.test(part) ? "figure" : "title"} color={color}>
            {part}
          </Prose>
        ))}
      </Row>
    </View>
  );
}
