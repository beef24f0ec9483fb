import { CENTS_PER_EURO } from "@domain/amount";
import type { AtmStep, CardWhereabouts } from "@domain/atmEvent";
import { RefusedError } from "@domain/refusal";
import { DEFAULT_PREFERENCES } from "@domain/user";
import { MAX_EVENTS, type TBankEvent } from "@server/bank/protocol";

import { bankTexts, type TBankText } from "../bankTexts";
import { isPlaced, withEvent, withStep, type IHold, type TPlacedHold } from "./hold";
import type { Ledger } from "./ledger";

export const MACHINE_ACTIONS = [
  "wake",
  "insertCard",
  "insertOtherCard",
  "enterPin",
  "enterWrongPin",
  "keepCard",
  "showBalance",
  "takeCard",
  "takeCash",
] as const;
export type TMachineAction = (typeof MACHINE_ACTIONS)[number];

export const VISIT_OUTCOMES = ["cash", "wrongPin", "cardKept"] as const;
type TVisitOutcome = (typeof VISIT_OUTCOMES)[number];

interface IMachineView {
  screen: string;
  step: AtmStep | null;
  dispensed: boolean;
}

interface IVisit {
  ledger: Ledger;
  now: Date;
  /** The machine that the customer stands at. */
  atmId: string;
}

interface IAction {
  /** The steps during which it can be done; null is an idle machine. */
  during: (AtmStep | null)[];
  run(hold: TPlacedHold, visit: IVisit): TPlacedHold;
}

const BEFORE_CARD = [null, "insertCard"] as const;
// Room for the events that end a visit.
const MAX_EVENTS_BEFORE_ASIDE = MAX_EVENTS - 10;

const ACTIONS: Record<TMachineAction, IAction> = {
  wake: { during: [...BEFORE_CARD], run: wake },
  insertCard: { during: [...BEFORE_CARD], run: insertCard },
  insertOtherCard: {
    during: [...BEFORE_CARD],
    run: (hold, visit) => tell(wake(hold, visit), "prompt", "wrongCard", "withCustomer", visit),
  },
  enterPin: { during: ["enterPin"], run: (hold, { now }) => withStep(hold, "takeCard", now) },
  enterWrongPin: {
    during: ["enterPin"],
    run: (hold, visit) => tell(givenUp(hold), "error", "wrongPin", "withCustomer", visit),
  },
  keepCard: {
    during: ["enterPin", "takeCard"],
    run: (hold, visit) => tell(givenUp(hold), "error", "cardKept", "kept", visit),
  },
  showBalance: { during: ["enterPin", "takeCard", "takeCash"], run: showBalance },
  takeCard: { during: ["takeCard"], run: takeCard },
  takeCash: {
    during: ["takeCash"],
    run: (hold, visit) =>
      tell({ ...hold, step: null }, "result", "cashTaken", "withCustomer", visit),
  },
};

const VISITS: Record<TVisitOutcome, TMachineAction[]> = {
  cash: ["wake", "insertCard", "enterPin", "takeCard", "takeCash"],
  wrongPin: ["wake", "insertCard", "enterWrongPin"],
  cardKept: ["wake", "insertCard", "enterPin", "keepCard"],
};

function givenUp(hold: TPlacedHold): TPlacedHold {
  return { ...hold, state: "released", step: null };
}

function tell(
  hold: TPlacedHold,
  kind: TBankEvent["kind"],
  code: TBankText,
  card: CardWhereabouts,
  { now }: IVisit,
): TPlacedHold {
  return withEvent(hold, { kind, code, card, text: bankTexts(hold.terms.language)[code] }, now);
}

function wake(hold: TPlacedHold, { now }: IVisit): TPlacedHold {
  return hold.step ? hold : withStep(hold, "insertCard", now);
}

function insertCard(hold: TPlacedHold, visit: IVisit): TPlacedHold {
  const { ledger, atmId, now } = visit;
  const here =
    atmId === hold.atmId
      ? hold
      : tell({ ...hold, atmId }, "prompt", "movedHere", "inMachine", visit);
  const { enterPinHelp, enterPinOnScreenHelp } = bankTexts(hold.terms.language);
  const help = ledger.atm(atmId).hasPhysicalKeypad ? enterPinHelp : enterPinOnScreenHelp;
  return withStep(here, "enterPin", now, help);
}

function showBalance(hold: TPlacedHold, { ledger, now }: IVisit): TPlacedHold {
  const { customerId, cardId, language } = hold.terms;
  const [card] = ledger.cards(customerId).filter(({ id }) => id === cardId);
  const euros = String(Math.floor(card.availableToday / CENTS_PER_EURO));
  const text = bankTexts(language).balance.replace("%{amount}", euros);
  return withEvent(hold, { kind: "prompt", text, showsMoney: true }, now);
}

/** The cash comes out as the card is taken, unless the hold has ended meanwhile. */
function takeCard(hold: TPlacedHold, visit: IVisit): TPlacedHold {
  if (!canDispense(hold, visit.now)) {
    return tell(givenUp(hold), "prompt", "cardReturned", "withCustomer", visit);
  }
  const dispensedAt = visit.now.toISOString();
  return withStep({ ...hold, state: "dispensed", dispensedAt }, "takeCash", visit.now);
}

function canDispense(hold: TPlacedHold, now: Date): boolean {
  return hold.state === "held" && now < new Date(hold.terms.expiresAt);
}

function viewOf(hold: IHold | undefined, notice?: TBankText): IMachineView {
  const texts = bankTexts(hold?.terms?.language ?? DEFAULT_PREFERENCES.language);
  return {
    screen: notice ? texts[notice] : (hold?.events.at(-1)?.text ?? texts.idle),
    step: hold?.step ?? null,
    dispensed: hold?.state === "dispensed",
  };
}

/** Does one thing at a machine: the reservation's own, unless `atmId` names another. */
export function workMachine(
  ledger: Ledger,
  reservationId: string,
  action: TMachineAction,
  atmId?: string,
): IMachineView {
  const hold = ledger.holds.get(reservationId);
  const now = ledger.clock();
  if (!isPlaced(hold)) return viewOf(hold, "noReservation");
  const visit = { ledger, now, atmId: atmId ?? hold.atmId };
  if (hold.step === null || hold.step === "insertCard") {
    if (!canDispense(hold, now)) return viewOf(hold, "noReservation");
    if (!ledger.isWorking(visit.atmId)) return viewOf(hold, "outOfService");
  }
  const { during, run } = ACTIONS[action];
  if (!during.includes(hold.step)) {
    const awaited = hold.step ?? "insertCard";
    throw new RefusedError("badRequest", `The machine is waiting for ${awaited}, not ${action}.`);
  }
  const isAside = action === "showBalance" || action === "insertOtherCard" || action === "wake";
  if (isAside && hold.events.length >= MAX_EVENTS_BEFORE_ASIDE) {
    throw new RefusedError("tooLarge", "This visit has had too many prompts.");
  }
  return viewOf(ledger.saveHold(run(hold, visit)));
}

/** Plays what is left of a visit at once, and says whether cash came out in it. */
export function playVisit(ledger: Ledger, reservationId: string, outcome: TVisitOutcome): boolean {
  let dispensed = false;
  for (const action of VISITS[outcome]) {
    const step = ledger.holds.get(reservationId)?.step ?? null;
    if (!ACTIONS[action].during.includes(step)) continue;
    dispensed = workMachine(ledger, reservationId, action).dispensed && action === "takeCash";
  }
  return dispensed;
}
