import { expect, it } from "vitest";

import { ACTIVE_STATES, isActive, nextState, type TLifecycleEvent } from "./lifecycle";
import type { ReservationState } from "./reservation";

const ALL_BUT_CASH = ["holdPlaced", "start", "arrive", "move", "cancel", "expire", "fail"] as const;

it("leads from a draft to cash", () => {
  const events: TLifecycleEvent[] = ["holdPlaced", "start", "arrive", "cashTaken"];
  let state: ReservationState | undefined = "draft";
  const states = events.map((event) => (state = state && nextState(state, event)));
  expect(states).toEqual(["reserved", "enRoute", "atAtm", "completed"]);
});

it.each(ACTIVE_STATES)("can end from %s in each way", (state) => {
  const endings = (["cancel", "expire", "fail", "cashTaken"] as const).map((event) =>
    nextState(state, event),
  );
  expect(endings).toEqual(["cancelled", "expired", "failed", "completed"]);
});

it.each(["completed", "cancelled", "expired", "failed"] as const)("never reopens %s", (state) => {
  expect(isActive(state)).toBe(false);
  expect(ALL_BUT_CASH.filter((event) => nextState(state, event))).toEqual([]);
});

it.each(["cancelled", "expired", "failed"] as const)("lets cash overrule %s", (state) => {
  expect(nextState(state, "cashTaken")).toBe("completed");
});

it("leaves a machine only by moving to another", () => {
  expect([nextState("atAtm", "start"), nextState("atAtm", "move")]).toEqual(["atAtm", "enRoute"]);
});
