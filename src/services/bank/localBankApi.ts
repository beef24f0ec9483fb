import type { AtmStatus } from "@domain/atm";
import type { AtmStep } from "@domain/atmEvent";
import { RefusedError } from "@domain/refusal";
import { HISTORY_PAGE_SIZE } from "@domain/reservation";
import type { ServiceInfo } from "@domain/service";
import { DEFAULT_PREFERENCES, type User } from "@domain/user";

import { boundedCall, type BankApi } from "./bankApi";
import { LocalLedger, type TLocalEvent } from "./localLedger";
import { byWalkingDistance, LOCAL_CARDS, LOCAL_PLACES, localRoute } from "./localTown";

type TCallName = Exclude<keyof BankApi, "setToken">;
export type TLocalOutcome = "cash" | "wrongPin" | "cardKept";

interface ILocalFault {
  delayMs?: number;
  /** A RefusedError, or any other error for a call that gets no answer. */
  error?: Error;
  /** The server acts, and only its answer is lost. */
  isAfterActing?: boolean;
}

/** The stand-in for tests: fixed ATMs, cards and legs, and levers for everything that can go wrong. */
export interface ILocalBankApi extends BankApi {
  /** Every call so far, in order. */
  readonly calls: readonly TCallName[];
  setAtmStatus(atmId: string, status: AtmStatus): void;
  /** The machine reports on the newest reservation; with `atmId`, a neighbouring machine does. */
  emit(event: TLocalEvent, atmId?: string): void;
  emitStep(step: AtmStep): void;
  /** A whole visit at once: the steps in order, then the result or the error. */
  playWithdrawal(outcome?: TLocalOutcome): void;
  /** Applies to one call, or to all, until it is set to null. */
  setFault(call: TCallName | "all", fault: ILocalFault | null): void;
  revokeTokens(): void;
}

const SERVICE: ServiceInfo = {
  bankName: "Banco Local",
  bankPhone: "+34900000000",
  isSandbox: true,
  isDemoTown: false,
  signIn: {
    authorizationEndpoint: "https://bank.invalid/auth",
    clientId: "app",
    scopes: ["openid"],
  },
};

/** `local-NAME-ANYTHING` signs in as the customer of that name, once. */
const CODE_PATTERN = /^local-([^-]+)-/;

const STEP_EVENTS: Record<AtmStep, TLocalEvent> = {
  insertCard: { kind: "step", step: "insertCard", text: "INSERT CARD", card: "withCustomer" },
  enterPin: { kind: "step", step: "enterPin", text: "ENTER PIN", card: "inMachine" },
  takeCard: { kind: "step", step: "takeCard", text: "TAKE CARD", card: "inMachine" },
  takeCash: { kind: "step", step: "takeCash", text: "TAKE CASH", card: "withCustomer" },
};

const AFTER_PIN: Record<TLocalOutcome, TLocalEvent[]> = {
  cash: [
    STEP_EVENTS.takeCard,
    STEP_EVENTS.takeCash,
    { kind: "result", code: "cashTaken", text: "THANK YOU", card: "withCustomer" },
  ],
  wrongPin: [{ kind: "error", code: "wrongPin", text: "Incorrect PIN.", card: "withCustomer" }],
  cardKept: [{ kind: "error", code: "cardKept", text: "Card retained.", card: "kept" }],
};

export function createLocalBankApi(): ILocalBankApi {
  const ledger = new LocalLedger();
  const users = new Map<string, User>();
  const sessions = new Map<string, User>();
  const usedCodes = new Set<string>();
  const faults = new Map<string, ILocalFault | null>();
  const calls: TCallName[] = [];
  let token: string | null = null;

  function answer<TResult>(call: TCallName, act: () => TResult): Promise<TResult> {
    calls.push(call);
    const { delayMs, error, isAfterActing } = faults.get(call) ?? faults.get("all") ?? {};
    return boundedCall(async () => {
      const early = isAfterActing ? { result: act() } : null;
      if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (error) throw error;
      return early ? early.result : act();
    });
  }

  function answerUser<TResult>(call: TCallName, act: (user: User) => TResult): Promise<TResult> {
    const sentToken = token ?? "";
    return answer(call, () => {
      const user = sessions.get(sentToken);
      if (!user) throw new RefusedError("unauthorized", "The token was refused");
      return act(user);
    });
  }

  function userFor(code: string): User {
    const name = CODE_PATTERN.exec(code)?.[1];
    if (!name || usedCodes.has(code))
      throw new RefusedError("signInRefused", "The code was refused");
    usedCodes.add(code);
    const user = users.get(name) ?? {
      ...DEFAULT_PREFERENCES,
      id: `user_${name}`,
      bankCustomerId: `customer_${name}`,
      name,
      hasSavedPreferences: false,
    };
    users.set(name, user);
    return user;
  }

  return {
    calls,
    setAtmStatus(atmId, status) {
      ledger.atm(atmId).status = status;
    },
    emit: (event, atmId) => ledger.report(event, atmId),
    emitStep: (step) => ledger.report(STEP_EVENTS[step]),
    playWithdrawal(outcome = "cash") {
      const events = [STEP_EVENTS.insertCard, STEP_EVENTS.enterPin, ...AFTER_PIN[outcome]];
      events.forEach((event) => ledger.report(event));
    },
    setFault: (call, fault) => void faults.set(call, fault),
    revokeTokens: () => sessions.clear(),

    setToken(newToken) {
      token = newToken;
    },
    serviceInfo: () => answer("serviceInfo", () => SERVICE),
    signIn: ({ code }) =>
      answer("signIn", () => {
        const user = userFor(code);
        const issued = `token_${usedCodes.size}`;
        sessions.set(issued, user);
        return { token: issued, user: { ...user } };
      }),
    signOut: (revoked) => answer("signOut", () => void sessions.delete(revoked)),
    me: () => answerUser("me", (user) => ({ ...user })),
    savePreferences: (preferences) =>
      answerUser("savePreferences", (user) => ({
        ...Object.assign(user, preferences, { hasSavedPreferences: true }),
      })),
    cards: () => answerUser("cards", () => [...LOCAL_CARDS]),
    nearbyAtms: (position) =>
      answerUser("nearbyAtms", () => byWalkingDistance(ledger.atms, position)),
    searchAddresses: (query) =>
      answerUser("searchAddresses", () =>
        LOCAL_PLACES.filter(({ name }) => name.toLowerCase().includes(query.toLowerCase())),
      ),
    tile: () => answer("tile", () => ({ mainRoads: "", streets: "", paths: "" })),
    reserve: (request, key) =>
      answerUser("reserve", (user) => ledger.reserve(user.id, request, key)),
    reservation: (id) => answerUser("reservation", (user) => ledger.reservation(user.id, id)),
    reservations: (before) =>
      answerUser("reservations", (user) => {
        const history = ledger.history(user.id);
        const first = history.findIndex(({ id }) => id === before) + 1;
        return history.slice(first, first + HISTORY_PAGE_SIZE);
      }),
    start: (id) => answerUser("start", (user) => ledger.change(user.id, id, "start")),
    arrive: (id) => answerUser("arrive", (user) => ledger.change(user.id, id, "arrive")),
    cancel: (id) => answerUser("cancel", (user) => ledger.change(user.id, id, "cancel")),
    move: (id, atmId) => answerUser("move", (user) => ledger.change(user.id, id, "move", atmId)),
    route: (request) =>
      answerUser("route", (user) => {
        const { atm } = ledger.reservation(user.id, request.reservationId);
        if (request.mode === "transit") throw new RefusedError("noTimetable", "No timetable");
        return localRoute(`route_${calls.length}`, request, atm);
      }),
    events: (id, afterSeq) =>
      answerUser("events", (user) =>
        ledger.events(user.id, id).filter(({ seq }) => seq > afterSeq),
      ),
  };
}
