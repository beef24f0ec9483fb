import { useIsLargeText } from "@styles/largeText";
import { Panel } from "@styles/primitives";
import type { IPhrase } from "@voice/phrase";
import type { ReactElement } from "react";

import Glyph from "./Glyph";
import Prose from "./Prose";

const ICONS = { accent: "information", caution: "alert", danger: "close-circle" } as const;

interface IBannerProps {
  message: IPhrase;
  tone?: keyof typeof ICONS;
}

export default function Banner({ message, tone = "caution" }: IBannerProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Panel
      backgroundColor={`$${tone}Soft`}
      flexDirection={isLargeText ? "column" : "row"}
      gap="$medium"
    >
      <Glyph name={ICONS[tone]} color={tone} />
      <Prose color={tone}>{message.text}</Prose>
    </Panel>
  );
}
