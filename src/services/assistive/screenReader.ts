import { AccessibilityInfo, Platform, type HostInstance } from "react-native";

export function watchScreenReader(listener: (isOn: boolean) => void): Promise<void> {
  AccessibilityInfo.addEventListener("screenReaderChanged", listener);
  return AccessibilityInfo.isScreenReaderEnabled().then(listener);
}

/** Queued, so that it does not cut off the heading that the reader has just moved to. */
export function sayWithReader(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** React Native has no call that stops TalkBack. */
export function canInterruptReader(): boolean {
  return Platform.OS === "ios";
}

/** VoiceOver drops what it is saying for an announcement that is not queued, even a blank one. */
export function interruptReader(): void {
  if (canInterruptReader())
    AccessibilityInfo.announceForAccessibilityWithOptions(" ", { queue: false });
}

/** Only VoiceOver reports this. */
export function onReaderFinished(listener: (text: string) => void): void {
  AccessibilityInfo.addEventListener("announcementFinished", (event) =>
    listener(event.announcement),
  );
}

export function moveReaderFocus(element: object): void {
  AccessibilityInfo.sendAccessibilityEvent(element as HostInstance, "focus");
}
