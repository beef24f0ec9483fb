import { useIsLargeText } from "@styles/largeText";
import { Column, Row } from "@styles/primitives";
import { RADIUS } from "@styles/tokens";
import type { ReactElement } from "react";

import Control from "./Control";
import Glyph from "./Glyph";
import type { IAction } from "./page/script";
import Prose from "./Prose";

interface IActionCardProps {
  action: IAction;
  /** It can be pressed, but will only say why it cannot be chosen. */
  isMuted?: boolean;
}

/** One of a screen's few main choices, as a large card. */
export default function ActionCard({ action, isMuted = false }: IActionCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const color = isMuted ? "inkSoft" : "onAccent";
  return (
    <Control
      action={action}
      fill={isMuted ? "panel" : "accent"}
      style={{ borderRadius: RADIUS.panel, minHeight: 120 }}
    >
      <Column padding="$large" gap="$small">
        <Row gap="$large">
          {action.icon && !isLargeText && <Glyph name={action.icon} size={44} color={color} />}
          <Prose variant="title" color={color}>
            {action.label.text}
          </Prose>
        </Row>
        {action.detail && <Prose color={color}>{action.detail.text}</Prose>}
      </Column>
    </Control>
  );
}
