import type { Atm } from "@domain/atm";
import type { IPoint, Position } from "@domain/geometry";
import { TILE_EXTENT, toTileSpace } from "@domain/mapTile";
import type { Leg } from "@domain/route";

import { lineOf } from "../standIn/footsteps";
import type { IStandInState } from "../standIn/standInTypes";
import { byId, sandbox } from "./page";

// In a tile's drawing units, which are about a metre each.
const MARGIN_AROUND_ROUTE = 50;
const MARGIN_AROUND_USER = 350;
const CROSS_ARM_PX = 6;

const map = byId<SVGSVGElement>("map");
const requestedTiles = new Set<string>();
let atms: Atm[] = [];
/** The tile at the drawing's origin. Browsers draw large coordinates coarsely. */
let origin: IPoint | undefined;

export async function loadAtms(): Promise<void> {
  atms = await sandbox.atms();
}

function project(position: Position): IPoint {
  const { x, y } = toTileSpace(position);
  origin ??= { x: Math.floor(x), y: Math.floor(y) };
  return { x: (x - origin.x) * TILE_EXTENT, y: (y - origin.y) * TILE_EXTENT };
}

function coordinates(position: Position): string {
  const { x, y } = project(position);
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function drawMarks(id: string, positions: Position[], shape = "h0.01"): void {
  byId(id).setAttribute("d", positions.map((at) => `M${coordinates(at)}${shape}`).join(""));
}

function drawLegs(id: string, legs: Leg[]): void {
  const lines = legs.map((leg) => `M${lineOf(leg).map(coordinates).join("L")}`);
  byId(id).setAttribute("d", lines.join(""));
}

async function loadTile(column: number, row: number): Promise<void> {
  const key = `${column} ${row}`;
  if (requestedTiles.has(key)) return;
  requestedTiles.add(key);
  const tile = await sandbox.tile(origin!.x + column, origin!.y + row);
  for (const [layer, outline] of Object.entries(tile)) {
    const path = document.createElementNS("http://www.w3.org/2000/svg", "path");
    path.setAttribute("class", layer);
    path.setAttribute("d", outline);
    path.setAttribute("transform", `translate(${column * TILE_EXTENT} ${row * TILE_EXTENT})`);
    byId("tiles").append(path);
  }
}

function span(values: number[], margin: number): { middle: number; size: number } {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return { middle: (low + high) / 2, size: high - low + 2 * margin };
}

function tilesAcross(start: number, size: number): number[] {
  const first = Math.floor(start / TILE_EXTENT);
  const count = Math.floor((start + size) / TILE_EXTENT) - first + 1;
  return Array.from({ length: count }, (_, index) => first + index);
}

/** Shows all the points with their streets, and returns the drawing units in one pixel. */
function fitTo(points: IPoint[], margin: number): number {
  const across = span(
    points.map(({ x }) => x),
    margin,
  );
  const down = span(
    points.map(({ y }) => y),
    margin,
  );
  const unitsPerPx = Math.max(across.size / map.clientWidth, down.size / map.clientHeight);
  const [width, height] = [map.clientWidth * unitsPerPx, map.clientHeight * unitsPerPx];
  const [left, top] = [across.middle - width / 2, down.middle - height / 2];
  map.setAttribute("viewBox", `${left} ${top} ${width} ${height}`);
  for (const column of tilesAcross(left, width)) {
    for (const row of tilesAcross(top, height)) void loadTile(column, row);
  }
  return unitsPerPx;
}

function crossShape(arm: number): string {
  return `m${-arm} ${-arm}l${2 * arm} ${2 * arm}m0 ${-2 * arm}l${-2 * arm} ${2 * arm}`;
}

export function drawMap({ position, route }: IStandInState): void {
  const legs = route?.legs ?? [];
  const shown = [position, ...legs.flatMap(lineOf)].map(project);
  const unitsPerPx = fitTo(shown, route ? MARGIN_AROUND_ROUTE : MARGIN_AROUND_USER);

  drawLegs(
    "walk-line",
    legs.filter(({ instruction }) => instruction !== "alight"),
  );
  drawLegs(
    "ride-line",
    legs.filter(({ instruction }) => instruction === "alight"),
  );
  drawMarks(
    "crossings",
    legs.filter(({ instruction }) => instruction === "cross"),
  );
  drawMarks(
    "working-atms",
    atms.filter(({ status }) => status === "available"),
  );
  drawMarks(
    "broken-atms",
    atms.filter(({ status }) => status !== "available"),
    crossShape(CROSS_ARM_PX * unitsPerPx),
  );
  drawMarks("user-halo", [position]);
  drawMarks("user", [position]);
}
