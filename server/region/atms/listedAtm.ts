import { ATM_FACTS, type Atm, type AtmFact } from "@domain/atm";

export type TListedAtm = Omit<Atm, "updatedAt">;

export interface IAtmList {
  atms: TListedAtm[];
  /** What the operator should know about how the list was read. */
  notes: string[];
}

/** A fact that nobody has stated is false, and named in `unknown`. */
export function statedFacts(
  read: (fact: AtmFact) => boolean | undefined,
): Pick<Atm, AtmFact | "unknown"> {
  return {
    hasPhysicalKeypad: read("hasPhysicalKeypad") ?? false,
    stepFree: read("stepFree") ?? false,
    indoor: read("indoor") ?? false,
    unknown: ATM_FACTS.filter((fact) => read(fact) === undefined),
  };
}
