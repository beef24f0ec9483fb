import { Text } from "@tamagui/core";
import { useSettings } from "@state/settings";
import { useTextScale } from "@styles/textScale";
import { TEXT_STYLES, type TColor, type TTextStyle } from "@styles/tokens";
import type { ReactElement } from "react";
import { Platform } from "react-native";

const NO_BREAK_SPACE = "\u00A0";

interface IProseProps {
  children: string;
  variant?: TTextStyle;
  color?: TColor;
  isCentred?: boolean;
}

/** All text in the app: themed, scaled with the system, and marked with its language. */
export default function Prose({
  children,
  variant = "body",
  color = "ink",
  isCentred = false,
}: IProseProps): ReactElement {
  const language = useSettings((settings) => settings.language);
  const { size, leading, font, maxScale } = TEXT_STYLES[variant];
  const fontSize = size * Math.min(useTextScale(), maxScale);
  return (
    <Text
      color={`$${color}`}
      textAlign={isCentred ? "center" : "left"}
      flexShrink={1}
      maxWidth="100%"
      style={{ fontFamily: font, fontSize }}
      lineHeight={Math.round(fontSize * leading)}
      {...(Platform.OS !== "web" && { allowFontScaling: false, accessibilityLanguage: language })}
    >
      {children.replaceAll(" €", `${NO_BREAK_SPACE}€`)}
    </Text>
  );
}
