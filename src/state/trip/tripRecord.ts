import { positionSchema } from "@domain/geometry";
import { placeSchema } from "@domain/place";
import { reservationSchema } from "@domain/reservation";
import { routeSchema } from "@domain/route";
import { storedValue } from "@storage/storedValue";
import { z } from "zod";

import { usePosition } from "../position";
import { machineSessionSchema } from "./rules/machineSession";
import type { ITrip } from "./trip";

const tripRecordSchema = z.object({
  reservation: reservationSchema,
  expiresAtMs: z.number(),
  stage: z.enum(["reserved", "guiding", "atAtm"]),
  route: routeSchema.nullable(),
  isByHand: z.boolean(),
  /** Without location, it is the only place that a route can start from. */
  chosenPlace: placeSchema.nullable(),
  machine: machineSessionSchema,
  leftAtmIds: z.array(z.string()),
  ending: z.object({ key: z.string(), atMs: z.number() }).nullable(),
  progress: z
    .looseObject({
      alongM: z.number(),
      isPaused: z.boolean(),
      hasArrived: z.boolean(),
      blocked: z.array(positionSchema),
    })
    .optional(),
});
export type TTripRecord = z.infer<typeof tripRecordSchema>;

const PROGRESS_SAVED_EVERY_M = 5;

const storedTrip = storedValue("trip", tripRecordSchema);
let savedSignature = "";

export function readTrip(): Promise<TTripRecord | null> {
  return storedTrip.read();
}

/** Cheap to call on every tick: it writes only when something that matters has changed. */
export function saveTrip(trip: ITrip | null): void {
  const progress = trip?.guide?.progress();
  const alongM = progress?.alongM ?? 0;
  const { chosenPlace } = usePosition.getState();
  const signature = JSON.stringify(
    trip && [
      [trip.reservation.id, trip.reservation.state, trip.reservation.atmId],
      [trip.stage, trip.route?.id, trip.machine.lastSeq, trip.ending, chosenPlace],
      { ...progress, alongM: trip.isByHand ? alongM : Math.round(alongM / PROGRESS_SAVED_EVERY_M) },
    ],
  );
  if (signature === savedSignature) return;
  savedSignature = signature;
  if (!trip) return void storedTrip.clear();
  const { reservation, expiresAtMs, stage, route, isByHand, machine, leftAtmIds, ending } = trip;
  void storedTrip.write({
    reservation,
    expiresAtMs,
    stage,
    route,
    isByHand,
    chosenPlace,
    machine,
    leftAtmIds,
    ending,
    progress: progress && { ...progress },
  });
}
