/** Browsers have no compass that says how far it can be trusted. */
export function watchCompass(): () => void {
  return () => undefined;
}
