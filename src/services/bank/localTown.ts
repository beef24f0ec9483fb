import type { Atm, NearbyAtm } from "@domain/atm";
import type { Card } from "@domain/card";
import { metresBetween, planeAround, type IPoint, type Position } from "@domain/geometry";
import type { Place } from "@domain/place";
import type { Leg, Route, RouteRequest } from "@domain/route";

/** Where the stand-in's customer stands. The first ATM is 28 m north, then 70 m to the right. */
export const LOCAL_START: Position = { lat: 40.4168, lon: -3.7038 };

const plane = planeAround(LOCAL_START);
const WALKING_MPS = 1.1;
const SHORTEST_LEG_M = 2;

export const LOCAL_CARDS: readonly Card[] = [
  {
    id: "debit",
    type: "debit",
    last4: "4821",
    dailyLimit: 60_000,
    availableToday: 30_000,
    eligible: true,
  },
  {
    id: "credit",
    type: "credit",
    last4: "7305",
    dailyLimit: 20_000,
    availableToday: 20_000,
    eligible: true,
  },
];

export const LOCAL_PLACES: readonly Place[] = [
  { ...LOCAL_START, name: "Calle del Arenal 1", locality: "Madrid" },
];

function atmAt(id: string, point: IPoint, address: string, facts: Partial<Atm> = {}): Atm {
  return {
    ...plane.toPosition(point),
    id,
    address,
    status: "available",
    hasPhysicalKeypad: true,
    stepFree: true,
    indoor: false,
    unknown: [],
    updatedAt: "2025-01-10T09:00:00Z",
    ...facts,
  };
}

export const LOCAL_ATMS: readonly Atm[] = [
  atmAt("atm_1", { x: 70, y: 28 }, "Calle Mayor 4", {
    description: "On the wall, left of the door.",
  }),
  atmAt("atm_2", { x: -120, y: 90 }, "Calle de Toledo 12", {
    hasPhysicalKeypad: false,
    stepFree: false,
  }),
  atmAt("atm_3", { x: 200, y: 250 }, "Gran Vía 30", { indoor: true }),
];

function legBetween(
  from: IPoint,
  to: IPoint,
  facts: Pick<Leg, "index" | "instruction" | "turnDeg" | "alongName" | "streetName">,
): Leg {
  const [start, end] = [plane.toPosition(from), plane.toPosition(to)];
  return {
    ...end,
    ...facts,
    distanceM: Math.round(metresBetween(start, end)),
    path: [
      [start.lon, start.lat],
      [end.lon, end.lat],
    ],
    roadSide: "left",
    hazards: [],
  };
}

/** The town is a grid: every walk goes north or south to the ATM's street, then along it. */
function legsTo(position: Position, atm: Atm): Leg[] {
  const [from, to] = [plane.toPoint(position), plane.toPoint(atm)];
  const [eastM, northM] = [to.x - from.x, to.y - from.y];
  const street = atm.address.replace(/ \d+$/, "");
  const arrival = {
    instruction: "arrive",
    turnDeg: 0,
    alongName: street,
    streetName: street,
  } as const;
  if (Math.min(Math.abs(eastM), Math.abs(northM)) < SHORTEST_LEG_M) {
    return [legBetween(from, to, { ...arrival, index: 0 })];
  }
  const corner = { x: from.x, y: to.y };
  const isRight = eastM * northM > 0;
  return [
    legBetween(from, corner, {
      index: 0,
      instruction: isRight ? "right" : "left",
      turnDeg: isRight ? 90 : -90,
      alongName: "Calle del Arenal",
      streetName: street,
    }),
    legBetween(corner, to, { ...arrival, index: 1 }),
  ];
}

const lengthOf = (legs: Leg[]): number => legs.reduce((sum, leg) => sum + leg.distanceM, 0);

export function localRoute(id: string, request: RouteRequest, atm: Atm): Route {
  const legs = legsTo(request.position, atm);
  return {
    id,
    reservationId: request.reservationId,
    mode: "walk",
    durationS: Math.round(lengthOf(legs) / WALKING_MPS),
    distanceM: lengthOf(legs),
    legs,
    safety: {
      crossings: { sound: 0, signals: 0, marked: 0, unmarked: 0, unknown: 0 },
      unprotectedMainRoads: 0,
      unknownKerbs: 0,
      stairs: 0,
      noPavementM: 0,
    },
  };
}

export function byWalkingDistance(atms: readonly Atm[], position: Position): NearbyAtm[] {
  return atms
    .map((atm) => {
      const walkingDistanceM = lengthOf(legsTo(position, atm));
      const walkingTimeS = Math.round(walkingDistanceM / WALKING_MPS);
      return { ...atm, walkingDistanceM, walkingTimeS, crossings: 0 };
    })
    .sort((a, b) => a.walkingDistanceM - b.walkingDistanceM);
}
