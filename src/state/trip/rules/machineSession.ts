import {
  ATM_STEPS,
  atmSessionEventSchema,
  cardWhereaboutsSchema,
  type AtmSessionEvent,
  type AtmStep,
} from "@domain/atmEvent";
import { z } from "zod";

const reportSchema = atmSessionEventSchema.pick({
  kind: true,
  step: true,
  text: true,
  code: true,
  showsMoney: true,
});
/** An event without any text that shows money, so that it can be said aloud and stored. */
export type TMachineReport = z.infer<typeof reportSchema>;

/** All that the bank has said about this visit to the machine. */
export const machineSessionSchema = z.object({
  lastSeq: z.int(),
  step: z.enum(ATM_STEPS).nullable(),
  latest: reportSchema.nullable(),
  error: reportSchema.nullable(),
  /** Where the part that this step needs is, in the bank's words. */
  help: z.string().nullable(),
  /** Null until the bank speaks of the card. `unknown`: it went in, and the bank has moved on without saying. */
  card: z.enum([...cardWhereaboutsSchema.options, "unknown"]).nullable(),
  wasCashOffered: z.boolean(),
});
export type TMachineSession = z.infer<typeof machineSessionSchema>;

/** Events up to `lastSeq` belong to a machine that the user has left. */
export function newMachineSession(lastSeq = 0): TMachineSession {
  return {
    lastSeq,
    step: null,
    latest: null,
    error: null,
    help: null,
    card: null,
    wasCashOffered: false,
  };
}

/** The events that follow `lastSeq`, in order and once each, up to the first one that is missing. */
export function eventsInOrder(
  events: readonly AtmSessionEvent[],
  lastSeq: number,
  skipsGaps: boolean,
): { ready: AtmSessionEvent[]; hasGap: boolean } {
  const ready: AtmSessionEvent[] = [];
  let expectedSeq = lastSeq + 1;
  for (const event of [...events].sort((a, b) => a.seq - b.seq)) {
    if (event.seq < expectedSeq) continue;
    if (event.seq > expectedSeq && !skipsGaps) return { ready, hasGap: true };
    ready.push(event);
    expectedSeq = event.seq + 1;
  }
  return { ready, hasGap: false };
}

const endsVisit = ({ kind }: AtmSessionEvent): boolean => kind === "result" || kind === "error";

function cardAfter({ card }: TMachineSession, event: AtmSessionEvent): TMachineSession["card"] {
  if (event.card) return event.card;
  if (event.code === "cardKept") return "kept";
  if (event.kind === "step" && (event.step === "enterPin" || event.step === "takeCard"))
    return "inMachine";
  const hasMovedOn = endsVisit(event) || event.step === "takeCash" || event.step === "insertCard";
  if (hasMovedOn && card === "inMachine") return "unknown";
  return event.kind === "error" ? (card ?? "unknown") : card;
}

function stepAfter({ step }: TMachineSession, event: AtmSessionEvent): AtmStep | null {
  if (endsVisit(event)) return null;
  if (event.step) return event.step;
  const hasCardLeft = event.card !== undefined && event.card !== "inMachine";
  return hasCardLeft && (step === "takeCard" || step === "enterPin") ? null : step;
}

export function toReport({ kind, step, text, code, showsMoney }: AtmSessionEvent): TMachineReport {
  return { kind, step, code, showsMoney, text: showsMoney ? "" : text };
}

export function afterEvent(session: TMachineSession, event: AtmSessionEvent): TMachineSession {
  const step = stepAfter(session, event);
  return {
    lastSeq: event.seq,
    step,
    latest: toReport(event),
    error: event.kind === "error" ? toReport(event) : session.error,
    help: event.help ?? (step === session.step ? session.help : null),
    card: cardAfter(session, event),
    wasCashOffered: session.wasCashOffered || step === "takeCash",
  };
}

/** The user must not walk away: the machine holds their card or their cash. */
export function holdsCardOrCash({ card, step }: TMachineSession): boolean {
  return card === "inMachine" || step === "takeCash" || step === "takeCard";
}
