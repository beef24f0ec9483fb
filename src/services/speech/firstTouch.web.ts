const TOUCH_EVENTS = ["click", "keyup"];

/** A browser refuses to speak or play until the page has been touched. */
export function isWaitingForFirstTouch(): boolean {
  return navigator.userActivation?.hasBeenActive === false;
}

/** Calls back after the app has handled the touch, since that may have changed the screen. */
export function onFirstTouch(listener: () => void): void {
  const handleTouch = (): void => {
    if (isWaitingForFirstTouch()) return;
    for (const name of TOUCH_EVENTS) window.removeEventListener(name, handleTouch, true);
    setTimeout(listener);
  };
  for (const name of TOUCH_EVENTS) window.addEventListener(name, handleTouch, true);
}
