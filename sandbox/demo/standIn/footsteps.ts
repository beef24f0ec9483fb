import {
  bearingDeg,
  metresBetween,
  planeAround,
  RADIANS_PER_DEGREE,
  type Position,
} from "@domain/geometry";
import type { Leg, Route } from "@domain/route";

/** Where the user is during one second of a journey. */
export interface IFootstep extends Position {
  speedMps: number;
  headingDeg: number;
  isRide: boolean;
}

const WALKING_SPEED_MPS = 1.2;
const RIDING_SPEED_MPS = 7;
const KERB_WAIT_S = 3;
const ESCAPE_BEARINGS_DEG = Array.from({ length: 24 }, (_, index) => index * 15);

export function standingAt({ lat, lon }: Position): IFootstep {
  return { lat, lon, speedMps: 0, headingDeg: 0, isRide: false };
}

/** One footstep a second along a line, leaving out its start and ending on its end. */
export function footstepsAlong(line: readonly Position[], isRide = false): IFootstep[] {
  const speedMps = isRide ? RIDING_SPEED_MPS : WALKING_SPEED_MPS;
  const footsteps: IFootstep[] = [];
  let dueM = speedMps;
  let headingDeg = 0;
  line.slice(1).forEach((to, index) => {
    const plane = planeAround(line[index]);
    const end = plane.toPoint(to);
    const lengthM = Math.hypot(end.x, end.y);
    if (lengthM > 0) headingDeg = bearingDeg({ x: 0, y: 0 }, end);
    for (; dueM < lengthM; dueM += speedMps) {
      const share = dueM / lengthM;
      const position = plane.toPosition({ x: end.x * share, y: end.y * share });
      footsteps.push({ ...position, speedMps, headingDeg, isRide });
    }
    dueM -= lengthM;
  });
  const { lat, lon } = line[line.length - 1];
  return [...footsteps, { lat, lon, speedMps, headingDeg, isRide }];
}

export function lineOf(leg: Leg): Position[] {
  const path = leg.path.map(([lon, lat]) => ({ lat, lon }));
  return leg.instruction === "arrive" || path.length === 0 ? [...path, leg] : path;
}

/** The whole journey, with a pause at each kerb. */
export function footstepsOf(route: Route): IFootstep[] {
  return route.legs.flatMap((leg) => {
    const footsteps = footstepsAlong(lineOf(leg), leg.instruction === "alight");
    const waitS = leg.instruction === "cross" ? KERB_WAIT_S : 0;
    const waiting = standingAt(footsteps[footsteps.length - 1]);
    return [...footsteps, ...Array.from({ length: waitS }, () => waiting)];
  });
}

function distancesFrom(position: Position, footsteps: readonly IFootstep[]): number[] {
  return footsteps.map((footstep) => metresBetween(position, footstep));
}

/** What is left of a journey for someone who first goes straight to its nearest point. */
export function footstepsFrom(position: Position, journey: readonly IFootstep[]): IFootstep[] {
  const distancesM = distancesFrom(position, journey);
  const nearest = distancesM.lastIndexOf(Math.min(...distancesM));
  const joinAt = journey[nearest];
  const approach = distancesM[nearest] > 0 ? footstepsAlong([position, joinAt], joinAt.isRide) : [];
  return [...approach, ...journey.slice(nearest + 1)];
}

/** A place close to `position` that is at least `metres` from every part of a journey. */
export function placeAwayFrom(
  journey: readonly IFootstep[],
  position: Position,
  metres: number,
): Position {
  const plane = planeAround(position);
  for (let reachM = metres; ; reachM++) {
    const place = ESCAPE_BEARINGS_DEG.map((bearing) => bearing * RADIANS_PER_DEGREE)
      .map((angle) =>
        plane.toPosition({ x: Math.sin(angle) * reachM, y: Math.cos(angle) * reachM }),
      )
      .find((candidate) => Math.min(...distancesFrom(candidate, journey)) >= metres);
    if (place) return place;
  }
}
