import type { ICall } from "./calls";
import { sideOf, stretchesBetween, type IStretch, type ITrail } from "./trail";

/** A street that is followed for less than this is passed without a word. */
const SHORTEST_STREET_M = 50;

/** A part of the walk with one name, and the traffic on one side. */
interface IStreet {
  first: IStretch;
  lengthM: number;
}

function isSameStreet(a: IStretch, b: IStretch): boolean {
  const [side, otherSide] = [sideOf(a), sideOf(b)];
  return a.name === b.name && (side === otherSide || !side || !otherSide);
}

function streetsBetween(stretches: IStretch[], fromM: number, toM: number): IStreet[] {
  const streets: IStreet[] = [];
  for (const stretch of stretchesBetween(stretches, fromM, toM)) {
    if (stretch.walkway.crossing) continue;
    const lengthM = Math.min(toM, stretch.toM) - Math.max(fromM, stretch.fromM);
    const last = streets.at(-1);
    if (last && isSameStreet(last.first, stretch)) last.lengthM += lengthM;
    else streets.push({ first: stretch, lengthM });
  }
  return streets.filter(({ lengthM }) => lengthM >= SHORTEST_STREET_M);
}

/**
 * Adds a "straight on" where a long leg passes into another street, or the traffic changes sides.
 * A leg has one name and one side, which would otherwise be wrong for much of it.
 */
export function withStreetChanges({ points, stretches }: ITrail, calls: ICall[]): ICall[] {
  return calls.flatMap((call, i) => {
    const fromM = i === 0 ? 0 : points[calls[i - 1].point].atM;
    const toM = points[call.point].atM;
    if (toM - fromM < 2 * SHORTEST_STREET_M) return call;
    const changes = streetsBetween(stretches, fromM, toM)
      .filter(({ first }, at, all) => at > 0 && !isSameStreet(all[at - 1].first, first))
      .map(({ first }) => ({ point: first.first, turnDeg: 0 }));
    return [...changes, call];
  });
}
