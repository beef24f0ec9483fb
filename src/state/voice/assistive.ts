import { moveReaderFocus, watchScreenReader } from "@services/assistive/screenReader";
import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

interface IAssistive {
  isScreenReaderOn: boolean;
  prefersReducedMotion: boolean;
}

export const useAssistive = create<IAssistive>(() => ({
  isScreenReaderOn: false,
  prefersReducedMotion: false,
}));

/** Settles once it is known whether a screen reader is on. */
export function watchAssistiveSettings(): Promise<void> {
  const setMotion = (prefersReducedMotion: boolean): void =>
    useAssistive.setState({ prefersReducedMotion });
  AccessibilityInfo.addEventListener("reduceMotionChanged", setMotion);
  void AccessibilityInfo.isReduceMotionEnabled().then(setMotion);
  return watchScreenReader((isScreenReaderOn) => useAssistive.setState({ isScreenReaderOn }));
}

/** Moves the screen reader, or the keyboard in a browser, to a mounted element. */
export function focusElement(element: object | null): void {
  if (element) moveReaderFocus(element);
}
