/** In Chromium, NetInfo listens only to `navigator.connection`, and not to these two events. */
export function watchNetwork(onChange: (isOnline: boolean) => void): void {
  const report = (): void => onChange(navigator.onLine);
  window.addEventListener("online", report);
  window.addEventListener("offline", report);
  report();
}
