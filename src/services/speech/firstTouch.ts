/** Only browsers refuse sound before the first touch. See firstTouch.web.ts. */
export function isWaitingForFirstTouch(): boolean {
  return false;
}

export function onFirstTouch(_listener: () => void): void {}
