const ECHO_MS = 400;
const ECHO_RADIUS = 32;

let lastTouch = { atMs: -Infinity, x: 0, y: 0 };

/**
 * A trembling hand touches twice, and the second touch would land on the next screen's button.
 * Keys and switches have no position, so all their presses count as being in one place.
 */
export function isDoubledTouch(x = 0, y = 0): boolean {
  const atMs = Date.now();
  const isEcho =
    Math.abs(atMs - lastTouch.atMs) < ECHO_MS &&
    Math.hypot(x - lastTouch.x, y - lastTouch.y) < ECHO_RADIUS;
  if (!isEcho) lastTouch = { atMs, x, y };
  return isEcho;
}
