import type { NearbyAtm } from "@domain/atm";
import { whatIsKnown } from "@voice/describe/atm";

interface INeeds {
  stepFree: boolean;
  /** The reservation's ATM, and those that the user has already left. */
  excludedIds: readonly string[];
  /** The one on offer, kept while it will do, so that a "yes" means the ATM that was heard. */
  offeredId?: string;
}

/** The nearest working ATM. For a step-free user, never one with steps, and a known entrance first. */
export function chooseAlternative(
  nearestFirst: readonly NearbyAtm[],
  needs: INeeds,
): NearbyAtm | null {
  const usable = nearestFirst.filter(
    (atm) =>
      atm.status === "available" &&
      atm.walkingDistanceM !== null &&
      !needs.excludedIds.includes(atm.id) &&
      !(needs.stepFree && whatIsKnown(atm, "stepFree") === "no"),
  );
  return (
    usable.find(({ id }) => id === needs.offeredId) ??
    usable.find((atm) => !needs.stepFree || atm.stepFree) ??
    usable[0] ??
    null
  );
}
