import type { IPoint } from "@domain/geometry";

import { distance, distanceToLine, pointBetween } from "../plane";
import { LineGrid, pairsOf, type ILine } from "./lineGrid";
import { isRoad, WIDEST_HALF_ROAD_M, type IWayFacts } from "./wayTags";

export interface IDrawnWay<TNode extends IPoint> {
  line: TNode[];
  facts: IWayFacts;
}

export interface IWayPiece extends ILine {
  way: IWayFacts;
}

const SAMPLE_EVERY_M = 10;
/** A track that meets a road at a wider angle than about 30 degrees crosses it. */
const WIDEST_SINE = 0.5;

const isTram = ({ carriageway }: IWayFacts): boolean => carriageway?.over === "tram";

function runsAlong(p: ILine, q: ILine): boolean {
  const cross = (p.b.x - p.a.x) * (q.b.y - q.a.y) - (p.b.y - p.a.y) * (q.b.x - q.a.x);
  return Math.abs(cross) < WIDEST_SINE * distance(p.a, p.b) * distance(q.a, q.b);
}

function liesInRoad(roads: LineGrid<IWayPiece>, track: IWayPiece): boolean {
  const isInRoad = (point: IPoint): boolean =>
    roads
      .near(point, WIDEST_HALF_ROAD_M)
      .some(
        (road) =>
          road.way.level === track.way.level &&
          runsAlong(road, track) &&
          distanceToLine(road.a, road.b, point) < (road.way.carriageway?.halfWidthM ?? 0),
      );
  const length = Math.ceil(distance(track.a, track.b) / SAMPLE_EVERY_M);
  return Array.from({ length }, (_, i) => (i + 0.5) / length).every((share) =>
    isInRoad(pointBetween(track.a, track.b, share)),
  );
}

/**
 * Takes out the tram tracks that run along inside a road. They are crossed with that road; as
 * dividers of their own they would put kerbs between the rails.
 */
export function partStreetTrams<TNode extends IPoint>(
  drawn: IDrawnWay<TNode>[],
): { ways: IDrawnWay<TNode>[]; streetTrams: IWayPiece[] } {
  const piecesOf = (isWanted: typeof isTram): (IWayPiece & { a: TNode; b: TNode })[] =>
    drawn
      .filter(({ facts }) => isWanted(facts))
      .flatMap(({ line, facts }) => pairsOf(line).map(([a, b]) => ({ a, b, way: facts })));
  const tracks = piecesOf(isTram);
  if (tracks.length === 0) return { ways: drawn, streetTrams: [] };

  const roads = new LineGrid(piecesOf(isRoad));
  const inRoads = new Set(tracks.filter((track) => liesInRoad(roads, track)));
  const ways = drawn.filter(({ facts }) => !isTram(facts));
  for (const track of tracks) {
    if (!inRoads.has(track)) ways.push({ line: [track.a, track.b], facts: track.way });
  }

  // A path's node that only marked the rails would pass for its kerb.
  const uses = new Map([...inRoads].flatMap(({ a, b }) => [a, b]).map((node) => [node, 0]));
  for (const node of ways.flatMap(({ line }) => line)) {
    const count = uses.get(node);
    if (count !== undefined) uses.set(node, count + 1);
  }
  const withoutRailNodes = (line: TNode[]): TNode[] =>
    line.filter((node, i) => i === 0 || i === line.length - 1 || uses.get(node) !== 1);
  return {
    ways: ways.map(({ line, facts }) => ({
      line: facts.path ? withoutRailNodes(line) : line,
      facts,
    })),
    streetTrams: [...inRoads],
  };
}
