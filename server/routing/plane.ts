import type { IPoint } from "@domain/geometry";

export function distance(a: IPoint, b: IPoint): number {
  return Math.sqrt((b.x - a.x) * (b.x - a.x) + (b.y - a.y) * (b.y - a.y));
}

export function pointBetween(a: IPoint, b: IPoint, share: number): IPoint {
  return { x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share };
}

/** `angle` is in radians, anticlockwise from east. */
export function pointFrom(origin: IPoint, angle: number, metres: number): IPoint {
  return { x: origin.x + Math.cos(angle) * metres, y: origin.y + Math.sin(angle) * metres };
}

/** Positive when `p` is to the left of the line from `a` to `b`: its distance times the line's length. */
export function leftness(a: IPoint, b: IPoint, p: IPoint): number {
  return (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);
}

/** How far from `a` to `b`, from 0 to 1, the point nearest to `p` is. */
export function nearestShare(a: IPoint, b: IPoint, p: IPoint): number {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const share = ((p.x - a.x) * dx + (p.y - a.y) * dy) / (dx * dx + dy * dy || 1);
  return Math.min(1, Math.max(0, share));
}

export function distanceToLine(a: IPoint, b: IPoint, p: IPoint): number {
  return distance(p, pointBetween(a, b, nearestShare(a, b, p)));
}

/** How far from `p` to `q`, from 0 to 1, the line from `a` to `b` cuts it; Infinity if it does not. */
export function cutShare(p: IPoint, q: IPoint, a: IPoint, b: IPoint): number {
  const before = leftness(a, b, p);
  const after = leftness(a, b, q);
  if (before > 0 === after > 0 || leftness(p, q, a) > 0 === leftness(p, q, b) > 0) return Infinity;
  return before / (before - after);
}
