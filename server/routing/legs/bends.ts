import { SMALLEST_TURN_DEG, type ICall } from "./calls";
import { bendAt, LOOK_M, sideOf, stretchesBetween, type ITrail } from "./trail";

/** A walker who follows a kerb or a wall goes round a gentler bend than this unprompted. */
const SHARPEST_SILENT_BEND_DEG = 62;

const LONGEST_KINK_M = 12;
const KINK_MARGIN_M = 5;

function staysOnOneWay({ points, stretches }: ITrail, point: number): boolean {
  const { atM } = points[point];
  const around = stretchesBetween(stretches, atM - LOOK_M, atM + LOOK_M);
  const { roadSide } = around[0].walkway;
  return around.every(
    ({ walkway, name }) =>
      name === around[0].name &&
      !walkway.roadSide === !roadSide &&
      walkway.kind !== "crossing" &&
      walkway.kind !== "openSpace",
  );
}

/** Two turns in a few steps along one kerb are a kink in the drawing, or one that a cane follows. */
function isKink({ points, stretches }: ITrail, first: ICall, second: ICall): boolean {
  const [fromM, toM] = [points[first.point].atM, points[second.point].atM];
  if (first.crossing || second.crossing || toM - fromM > LONGEST_KINK_M) return false;
  const around = stretchesBetween(stretches, fromM - KINK_MARGIN_M, toM + KINK_MARGIN_M);
  const side = sideOf(around[0]);
  return (
    side !== null &&
    side === sideOf(around[around.length - 1]) &&
    first.turnDeg * second.turnDeg < 0 &&
    around.every(({ walkway }) => !walkway.crossing)
  );
}

/** What is left to tell of a kink: its net turn, if that is a real one. */
function netTurnOf(first: ICall, second: ICall): ICall[] {
  const turnDeg = first.turnDeg + second.turnDeg;
  const { point } = Math.abs(first.turnDeg) > Math.abs(second.turnDeg) ? first : second;
  return Math.abs(turnDeg) < SMALLEST_TURN_DEG ? [] : [{ point, turnDeg }];
}

function isOnlyABend(trail: ITrail, { point, turnDeg, crossing }: ICall): boolean {
  return (
    !crossing &&
    Math.abs(turnDeg) <= SHARPEST_SILENT_BEND_DEG &&
    Math.abs(bendAt(trail.points, point)) <= SHARPEST_SILENT_BEND_DEG &&
    staysOnOneWay(trail, point)
  );
}

/** Drops the slight turns where the street itself bends. Those at forks are added again later. */
export function withoutBends(trail: ITrail, calls: ICall[]): ICall[] {
  const kept: ICall[] = [];
  for (const call of calls) {
    const before = kept.at(-1);
    if (before && isKink(trail, before, call)) kept.splice(-1, 1, ...netTurnOf(before, call));
    else kept.push(call);
  }
  return kept.filter((call) => !isOnlyABend(trail, call));
}
