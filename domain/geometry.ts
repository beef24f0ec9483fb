import { z } from "zod";

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

/** Metres east and north on a local plane. */
export interface IPoint {
  x: number;
  y: number;
}

export interface IPlane {
  toPoint(position: Position): IPoint;
  toPosition(point: IPoint): Position;
}

export const METRES_PER_DEGREE = 111_195;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** A flat map around an origin, exact enough within a town. */
export function planeAround(origin: Position): IPlane {
  const metresEast = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    toPoint: ({ lat, lon }) => ({
      x: (lon - origin.lon) * metresEast,
      y: (lat - origin.lat) * METRES_PER_DEGREE,
    }),
    toPosition: ({ x, y }) => ({
      lat: origin.lat + y / METRES_PER_DEGREE,
      lon: origin.lon + x / metresEast,
    }),
  };
}

export function metresBetween(a: Position, b: Position): number {
  const east = (b.lon - a.lon) * Math.cos(((a.lat + b.lat) / 2) * RADIANS_PER_DEGREE);
  const north = b.lat - a.lat;
  return Math.sqrt(east * east + north * north) * METRES_PER_DEGREE;
}

/** Compass bearing from one point to another: 0 is north, 90 is east. */
export function bearingDeg(from: IPoint, to: IPoint): number {
  return (Math.atan2(to.x - from.x, to.y - from.y) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The turn from one bearing to another, from -180 to 180; positive is to the right. */
export function turnBetween(fromDeg: number, toDeg: number): number {
  return ((((toDeg - fromDeg) % 360) + 540) % 360) - 180;
}
