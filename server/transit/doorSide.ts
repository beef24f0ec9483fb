import { bearingDeg, planeAround, turnBetween, type IPlane, type IPoint } from "@domain/geometry";
import { groupBy } from "@server/region/groupBy";
import { positionOf } from "@server/region/osm/features";
import type { IStreetMap } from "@server/region/osm/streetMap";
import { LineGrid, type ILine } from "@server/routing/build/lineGrid";
import { has, isRoad, readWay } from "@server/routing/build/wayTags";
import {
  distance,
  distanceToLine,
  leftness,
  nearestShare,
  pointBetween,
  pointFrom,
} from "@server/routing/plane";

import type { ICall, IPattern, IStop, ITimetable } from "./timetable";

/** The bus's road is this near its shape or, without a shape, the stop. */
const FURTHEST_ROAD_M = 10;
const FURTHEST_STOP_M = 20;
const WIDEST_ANGLE_DEG = 35;
/** A stop less than this to the right of the centreline could be taken for either pavement's. */
const CLEARLY_RIGHT_M = 1;
const SAME_KERB_M = 4;

interface IRoadLine extends ILine {
  way: number;
}

/** What the feed shows of a bus as it calls. */
interface IPassing {
  /** Its direction, by each witness: the shape, or else the stops before and after. */
  headingsDeg: number[];
  /** Where the shape passes the stop. */
  onShape?: IPoint;
}

function passingOf(
  { calls, shape }: IPattern,
  at: number,
  stops: IStop[],
  plane: IPlane,
): IPassing | undefined {
  const [before, here, after] = [at - 1, at, at + 1].map(
    (call) => calls[call] && plane.toPoint(stops[calls[call].stop]),
  );
  // At a terminus the bus may turn round on either side of the stop.
  if (!before || !after) return undefined;
  const { shapePoint } = calls[at];
  if (shapePoint === undefined) {
    return { headingsDeg: [bearingDeg(before, here), bearingDeg(here, after)] };
  }
  const [a, b] = shape
    .slice(shapePoint, shapePoint + 2)
    .map(([lon, lat]) => plane.toPoint({ lat, lon }));
  if (distance(a, b) === 0) return undefined;
  return { headingsDeg: [bearingDeg(a, b)], onShape: pointBetween(a, b, nearestShare(a, b, here)) };
}

/** The ways that a bus could be on, service roads and bus stations included. */
class BusRoads {
  private readonly grid: LineGrid<IRoadLine>;

  constructor(
    private readonly map: IStreetMap,
    plane: IPlane,
  ) {
    const lines: IRoadLine[] = [];
    map.ways.forEach(({ nodes, tags }, way) => {
      if (!tags.highway || has(tags.highway, /^(footway|path|steps|cycleway|track)$/)) return;
      const points = nodes.map((node) => plane.toPoint(positionOf(map, node)));
      for (let at = 1; at < points.length; at++)
        lines.push({ a: points[at - 1], b: points[at], way });
    });
    this.grid = new LineGrid(lines);
  }

  /** Where the doors open: the stop itself if it is on that side, undefined if the data cannot tell. */
  doorsAt(stop: IPoint, { headingsDeg, onShape }: IPassing): IPoint | undefined {
    const near = onShape ?? stop;
    const [line] = this.grid
      .near(near, FURTHEST_ROAD_M)
      .filter(({ a, b }) => distanceToLine(a, b, near) <= FURTHEST_ROAD_M)
      .flatMap(({ a, b, way }) => [
        { a, b, way, flow: 1 },
        { a: b, b: a, way, flow: -1 },
      ])
      .filter(({ a, b }) =>
        headingsDeg.every((deg) => Math.abs(turnBetween(deg, bearingDeg(a, b))) < WIDEST_ANGLE_DEG),
      )
      .sort((p, q) => distanceToLine(p.a, p.b, near) - distanceToLine(q.a, q.b, near));
    if (!line || distanceToLine(line.a, line.b, stop) > FURTHEST_STOP_M) return undefined;

    const { a, b, way, flow } = line;
    const facts = readWay(this.map.ways[way].tags, way);
    const road = facts && isRoad(facts) && facts.level === 0 ? facts.carriageway : undefined;
    if (!road || road.flow === -flow || !road[flow > 0 ? "right" : "left"]) return undefined;
    if (leftness(a, b, stop) / distance(a, b) <= -CLEARLY_RIGHT_M) return stop;
    const abreast = pointBetween(a, b, nearestShare(a, b, stop));
    return pointFrom(abreast, Math.atan2(b.y - a.y, b.x - a.x) - Math.PI / 2, road.halfWidthM);
  }
}

/**
 * A bus opens its doors on the right, but feeds put some stops on the centreline or across the road.
 * Moves those to the right-hand pavement, and returns how many there were.
 */
export function moveStopsToDoorSide({ stops, patterns }: ITimetable, map: IStreetMap): number {
  const buses = patterns.filter(({ vehicle }) => vehicle === "bus");
  if (buses.length === 0) return 0;
  const plane = planeAround(positionOf(map, 0));
  const roads = new BusRoads(map, plane);
  const findings = buses.flatMap((pattern) =>
    pattern.calls.flatMap((call, at): { call: ICall; doors: IPoint }[] => {
      const stop = stops[call.stop];
      const passing = stop.isInRegion && !stop.station && passingOf(pattern, at, stops, plane);
      const doors = passing && roads.doorsAt(plane.toPoint(stop), passing);
      return doors ? [{ call, doors }] : [];
    }),
  );

  let movedCount = 0;
  for (const [index, found] of groupBy(findings, ({ call }) => call.stop)) {
    const [{ doors }] = found;
    const isAgreed = found.every((other) => distance(other.doors, doors) < SAME_KERB_M);
    if (!isAgreed || distance(doors, plane.toPoint(stops[index])) === 0) continue;
    Object.assign(stops[index], plane.toPosition(doors));
    movedCount++;
  }
  return movedCount;
}
