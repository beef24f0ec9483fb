import { planeAround, type IPoint, type Position } from "@domain/geometry";
import type { Leg } from "@domain/route";
import type { IMapWay, IStreetMap, TTags } from "@server/region/osm/streetMap";
import { buildWalkNetwork, openWalkNetwork } from "@server/routing/walkNetwork";
import type { IWalkNetwork, TPlannedRoute } from "@server/routing/walkNetworkTypes";

/** Metres east and north. Ways that pass through the same pair share a node there. */
export type TXy = readonly [number, number];

const PLANE = planeAround({ lat: 40.4, lon: -3.7 });

export const ZEBRA = { highway: "crossing", crossing: "marked" };
export const SIGNALS = { highway: "crossing", crossing: "traffic_signals" };
export const AUDIBLE_SIGNALS = { ...SIGNALS, "traffic_signals:sound": "yes" };

export function at(x: number, y: number): Position {
  return PLANE.toPosition({ x, y });
}

export function pointsOf(legs: Leg[]): IPoint[] {
  return legs.flatMap(({ path }) => path.map(([lon, lat]) => PLANE.toPoint({ lat, lon })));
}

export function instructionsOf({ legs }: TPlannedRoute): Leg["instruction"][] {
  return legs.map(({ instruction }) => instruction);
}

export function crossingsOf({ legs }: TPlannedRoute): Leg[] {
  return legs.filter(({ crossing }) => crossing);
}

export function hazardsOf({ legs }: TPlannedRoute): Leg["hazards"] {
  return legs.flatMap(({ hazards }) => hazards);
}

/** A small map, drawn in metres. */
export class Sketch {
  private readonly nodes = new Map<string, number>();
  private readonly positions: Position[] = [];
  private readonly map: Omit<IStreetMap, "lat" | "lon"> = {
    nodeTags: new Map(),
    ways: [],
    areas: [],
  };

  way(tags: TTags, ...points: TXy[]): this {
    this.map.ways.push(this.wayThrough(points, tags));
    return this;
  }

  street(name: string, ...points: TXy[]): this {
    return this.way({ highway: "residential", name }, ...points);
  }

  footway(...points: TXy[]): this {
    return this.way({ highway: "footway" }, ...points);
  }

  node(point: TXy, tags: TTags): this {
    this.map.nodeTags.set(this.nodeAt(point), tags);
    return this;
  }

  square(outline: TXy[], ...holes: TXy[][]): this {
    const ring = (points: TXy[]): IMapWay => this.wayThrough([...points, points[0]], {});
    const tags = { highway: "pedestrian", name: "Plaza Mayor" };
    this.map.areas.push({ outerWays: [ring(outline)], innerWays: holes.map(ring), tags });
    return this;
  }

  build(atms: Position[] = []): ReturnType<typeof buildWalkNetwork> {
    const lat = Float64Array.from(this.positions, (position) => position.lat);
    const lon = Float64Array.from(this.positions, (position) => position.lon);
    return buildWalkNetwork({ ...this.map, lat, lon }, atms);
  }

  open(atms: Position[] = []): IWalkNetwork {
    return openWalkNetwork(this.build(atms).bytes);
  }

  private wayThrough(points: TXy[], tags: TTags): IMapWay {
    return { nodes: points.map((point) => this.nodeAt(point)), tags };
  }

  private nodeAt([x, y]: TXy): number {
    const key = `${x},${y}`;
    const index = this.nodes.get(key) ?? this.positions.push(at(x, y)) - 1;
    this.nodes.set(key, index);
    return index;
  }
}

/** A west to east line of points. */
export function eastwards(y: number, ...xs: number[]): TXy[] {
  return xs.map((x) => [x, y]);
}

/** A south to north line of points. */
export function northwards(x: number, ...ys: number[]): TXy[] {
  return ys.map((y) => [x, y]);
}
