import { ATM_STEPS, type AtmSessionEvent } from "@domain/atmEvent";
import { LANGUAGES } from "@domain/user";
import { LOCAL_ATMS } from "@services/bank/localTown";
import fc from "fast-check";

import { describeCurrent, describeHelp } from "./machinePhrases";
import { afterEvent, eventsInOrder, newMachineSession } from "./machineSession";
import { describeEnding } from "./summary";

const SEEDED = { seed: 7, numRuns: 300 };
const BASE: AtmSessionEvent = {
  reservationId: "r",
  seq: 1,
  kind: "prompt",
  step: null,
  text: "",
  at: "",
};

const visits = fc
  .array(
    fc.record({
      kind: fc.constantFrom("prompt", "step", "result", "error"),
      step: fc.constantFrom(null, ...ATM_STEPS),
      card: fc.constantFrom(undefined, "withCustomer", "inMachine", "kept"),
      code: fc.constantFrom(undefined, "pleaseWait", "wrongCard", "cashTaken", "other"),
      showsMoney: fc.boolean(),
    }),
    { maxLength: 8 },
  )
  .map((events) =>
    events.map((event, index): AtmSessionEvent => ({
      ...BASE,
      ...event,
      seq: index + 1,
      text: event.showsMoney ? "BALANCE" : "Text",
    })),
  );

describe("the machine's events", () => {
  it("come out in order and once, however they are shuffled, repeated and split", () => {
    fc.assert(
      fc.property(fc.array(fc.array(fc.integer({ min: 1, max: 6 }))), (polls) => {
        const said: number[] = [];
        for (const seqs of [...polls, [6, 5, 4, 3, 2, 1]]) {
          const events = seqs.map((seq) => ({ ...BASE, seq }));
          said.push(...eventsInOrder(events, said.length, false).ready.map(({ seq }) => seq));
        }
        expect(said).toEqual([1, 2, 3, 4, 5, 6]);
      }),
      SEEDED,
    );
  });

  it("never put text that shows money into a message or the stored session", () => {
    fc.assert(
      fc.property(visits, fc.constantFrom(...LANGUAGES), (events, language) => {
        const machine = events.reduce(afterEvent, newMachineSession());
        const visit = { atm: LOCAL_ATMS[1], cardType: "debit" } as const;
        const facts = {
          outcome: "failed",
          isConfirmed: true,
          isCorrection: false,
          machine,
        } as const;
        const all = [
          machine,
          describeCurrent(language, machine, visit),
          describeHelp(language, machine, visit),
          describeEnding(language, facts, true),
        ];
        expect(JSON.stringify(all)).not.toMatch(/BALANCE|missing|undefined/);
      }),
      SEEDED,
    );
  });

  it("count the card as returned only when the bank said so after it was last needed", () => {
    fc.assert(
      fc.property(visits, (events) => {
        const isReturned = events.reduce(afterEvent, newMachineSession()).card === "withCustomer";
        const aboutCard = events.filter(
          ({ card, kind, step }) =>
            card || (kind === "step" && (step === "enterPin" || step === "takeCard")),
        );
        expect(isReturned).toBe(aboutCard.pop()?.card === "withCustomer");
      }),
      SEEDED,
    );
  });
});
