import { AccessibilityInfo, type HostInstance } from "react-native";

export function watchScreenReader(listener: (isOn: boolean) => void): Promise<void> {
  AccessibilityInfo.addEventListener("screenReaderChanged", listener);
  return AccessibilityInfo.isScreenReaderEnabled().then(listener);
}

/** Queued, so that it does not cut off the heading that the reader has just moved to. */
export function sayWithReader(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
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
