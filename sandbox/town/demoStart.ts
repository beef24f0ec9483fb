import { planeAround, type Position } from "@domain/geometry";

/** The town is laid out in metres east and north of a point in open country. */
export const TOWN_PLANE = planeAround({ lat: 39.62, lon: -3.46 });

/** On Calle del Olmo, a right turn and one audible crossing away from the nearest ATM. */
export const DEMO_START: Position = TOWN_PLANE.toPosition({ x: 205, y: 75 });
