import { useIsLargeText } from "@styles/largeText";
import { Column, Panel } from "@styles/primitives";
import type { IPhrase } from "@voice/phrase";
import type { ReactElement } from "react";

import Glyph, { type TGlyphName } from "./Glyph";
import Prose from "./Prose";

interface IStatementProps {
  icon: TGlyphName;
  message: IPhrase;
  tone?: "accent" | "caution" | "danger";
  /** For a few words that are the whole screen, such as a prompt of the machine. */
  isHeadline?: boolean;
}

/** One message under a large emblem, filling the free height of the screen. */
export default function Statement({
  icon,
  message,
  tone = "accent",
  isHeadline = false,
}: IStatementProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Panel flexGrow={1} alignItems="center" justifyContent="center" gap="$large">
      {!isLargeText && (
        <Column backgroundColor={`$${tone}Soft`} borderRadius="$pill" padding="$wide">
          <Glyph name={icon} size={64} color={tone} />
        </Column>
      )}
      <Prose variant={isHeadline ? "title" : "body"} isCentred>
        {message.text}
      </Prose>
    </Panel>
  );
}
