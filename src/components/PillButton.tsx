import { useFeedback } from "@state/page/feedback";
import { useIsLargeText } from "@styles/largeText";
import { Row } from "@styles/primitives";
import { usePalette } from "@styles/themes";
import { MIN_TARGET, type TColor } from "@styles/tokens";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native-paper";

import Control from "./Control";
import Glyph from "./Glyph";
import type { IAction } from "./page/script";
import Prose from "./Prose";

interface IPillButtonProps {
  action: IAction;
  isQuiet?: boolean;
  /** Leaves out the words, where large text has no room for them. */
  isIconOnly?: boolean;
}

export default function PillButton({
  action,
  isQuiet = false,
  isIconOnly = false,
}: IPillButtonProps): ReactElement {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const isBusy = useFeedback(({ busyActionId }) => busyActionId === action.id);
  const strongFill: TColor = action.isDestructive ? "danger" : "accent";
  const color: TColor = isQuiet ? "accent" : "onAccent";
  const icon = isIconOnly || !isLargeText ? action.icon : undefined;
  return (
    <Control
      action={action}
      fill={isQuiet ? "accentSoft" : strongFill}
      style={{ flex: 1, borderRadius: MIN_TARGET / 2 }}
    >
      <Row justifyContent="center" gap="$small" paddingHorizontal="$large" paddingVertical="$small">
        {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
        {!isBusy && icon && <Glyph name={icon} color={color} />}
        {!isIconOnly && (
          <Prose variant="strong" color={color} isCentred>
            {action.label.text}
          </Prose>
        )}
      </Row>
    </Control>
  );
}
