import type { ICall } from "./calls";
import { bendAt, sideOf, type ITrail } from "./trail";

/** A walker who follows a kerb or a wall goes round a gentler bend than this unprompted. */
const SHARPEST_SILENT_BEND_DEG = 62;
const LOOK_M = 12;
const LONGEST_DOGLEG_M = 10;
const DOGLEG_SLACK_DEG = 35;

function staysOnOneWay({ points, stretches }: ITrail, point: number): boolean {
  const { atM } = points[point];
  const around = stretches.filter(({ fromM, toM }) => toM > atM - LOOK_M && fromM < atM + LOOK_M);
  const { name, roadSide } = around[0].walkway;
  return around.every(
    ({ walkway }) =>
      walkway.name === name &&
      !walkway.roadSide === !roadSide &&
      walkway.kind !== "crossing" &&
      walkway.kind !== "openSpace",
  );
}

/** A step left and right between two drawings of one pavement is not there on the ground. */
function isDogleg(trail: ITrail, first: ICall | undefined, second: ICall | undefined): boolean {
  if (!first || !second || first.crossing || second.crossing) return false;
  const [fromM, toM] = [first, second].map(({ point }) => trail.points[point].atM);
  if (toM - fromM > LONGEST_DOGLEG_M || Math.abs(first.turnDeg + second.turnDeg) > DOGLEG_SLACK_DEG)
    return false;
  const [before, after] = [fromM - LOOK_M, toM + LOOK_M].map((atM) =>
    trail.stretches.find((stretch) => stretch.toM >= atM),
  );
  if (!before || !after || !sideOf(before)) return false;
  const hasCrossing = trail.stretches.some(
    (stretch) => stretch.walkway.crossing && stretch.toM > before.toM && stretch.toM <= after.toM,
  );
  return (
    !hasCrossing && sideOf(before) === sideOf(after) && before.walkway.name === after.walkway.name
  );
}

function isOnlyABend(trail: ITrail, { point, turnDeg, crossing }: ICall): boolean {
  return (
    !crossing &&
    Math.abs(turnDeg) <= SHARPEST_SILENT_BEND_DEG &&
    Math.abs(bendAt(trail.points, point, LOOK_M)) <= SHARPEST_SILENT_BEND_DEG &&
    staysOnOneWay(trail, point)
  );
}

/** Drops the slight turns where the street itself bends. Those at forks are added again later. */
export function withoutBends(trail: ITrail, calls: ICall[]): ICall[] {
  const kept: ICall[] = [];
  for (const call of calls) {
    if (isDogleg(trail, kept.at(-1), call)) kept.pop();
    else kept.push(call);
  }
  return kept.filter((call) => !isOnlyABend(trail, call));
}
