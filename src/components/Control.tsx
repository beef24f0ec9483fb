import { perform, useFeedback } from "@state/page/feedback";
import { useSettings } from "@state/settings";
import { usePalette } from "@styles/themes";
import { MIN_TARGET, RADIUS, type TColor } from "@styles/tokens";
import { sentences } from "@voice/phrase";
import { useEffect, useState, type KeyboardEvent, type ReactElement } from "react";
import { Platform, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { isDoubledTouch } from "./doubledTouch";
import type { IAction } from "./page/script";

const CONFIRMATION_DELAY_MS = 900;

interface IControlProps {
  action: IAction;
  children: ReactElement;
  fill?: TColor;
  style?: ViewStyle;
  /** Makes it one of a group of radio buttons. */
  isChecked?: boolean;
}

/** Everything that can be pressed. It takes an action, so it cannot lack a label. */
export default function Control({
  action,
  children,
  fill,
  style,
  isChecked,
}: IControlProps): ReactElement {
  const palette = usePalette();
  const language = useSettings((settings) => settings.language);
  const isBusy = useFeedback(({ busyActionId }) => busyActionId === action.id);
  const [isReady, setIsReady] = useState(!action.isConfirmation);

  useEffect(() => {
    if (isReady) return;
    const timer = setTimeout(() => setIsReady(true), CONFIRMATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  function press(x?: number, y?: number): void {
    if (!isDoubledTouch(x, y)) void perform(action.id, action.run);
  }

  // react-native-web presses only buttons with the space bar, which is the key that a switch sends.
  function pressOnSpace(keystroke: KeyboardEvent): void {
    if (keystroke.key !== " ") return;
    keystroke.preventDefault();
    press();
  }

  return (
    <TouchableRipple
      role={isChecked === undefined ? "button" : "radio"}
      aria-label={(action.detail ? sentences(action.label, action.detail) : action.label).speech}
      aria-checked={isChecked}
      aria-busy={isBusy}
      accessibilityLanguage={language}
      testID={action.id}
      disabled={!isReady}
      borderless
      onPress={({ nativeEvent }) => press(nativeEvent.pageX, nativeEvent.pageY)}
      {...(Platform.OS === "web" && isChecked !== undefined && { onKeyDown: pressOnSpace })}
      style={{
        minWidth: MIN_TARGET,
        minHeight: MIN_TARGET,
        justifyContent: "center",
        borderRadius: RADIUS.pill,
        backgroundColor: fill && palette[fill],
        // A browser would fade the fill but not the words, which are unreadable meanwhile.
        ...(Platform.OS === "web" && { transitionDuration: "0s" }),
        ...style,
      }}
    >
      {children}
    </TouchableRipple>
  );
}
