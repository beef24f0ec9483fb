/** A page cannot tell whether a screen reader is running, so the app's own voice says everything. */
export async function watchScreenReader(_listener: (isOn: boolean) => void): Promise<void> {}

export function sayWithReader(_text: string): void {}

export function canInterruptReader(): boolean {
  return false;
}

export function interruptReader(): void {}

export function onReaderFinished(_listener: (text: string) => void): void {}

export function moveReaderFocus(element: object): void {
  if (!(element instanceof HTMLElement)) return;
  // In a frame, the keyboard stays with whoever is using the page around it.
  if (window.parent !== window && !document.hasFocus()) return;
  // A heading takes focus only with a tab index. A negative one keeps it out of the tab order.
  if (element.tabIndex < 0) element.tabIndex = -1;
  element.focus();
}
