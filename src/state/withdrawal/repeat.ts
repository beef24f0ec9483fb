import type { NearbyAtm } from "@domain/atm";
import type { Card } from "@domain/card";
import type { Reservation } from "@domain/reservation";
import { OfflineError } from "@services/bank/bankApi";
import { findNearby } from "@state/nearby/findNearby";
import { queryClient } from "@state/queryClient";
import { useSettings } from "@state/settings";

import { eligibleCardsQuery, requireCovered } from "./cards";

export interface IWithdrawalPlan {
  atm: NearbyAtm;
  amountCents: number;
  card: Card;
}

type TObstacle = "notNearby" | "unavailable" | "noFix" | "noAnswer";

/** An earlier withdrawal checked against today's position, machine and card, or why it cannot be. */
export async function planRepeat(earlier: Reservation): Promise<IWithdrawalPlan | TObstacle> {
  const { atms, trouble } = await findNearby(useSettings.getState().stepFree);
  if (trouble === "offline") throw new OfflineError();
  if (trouble) return trouble;
  const atm = atms.find(({ id }) => id === earlier.atmId);
  if (!atm) return "notNearby";
  if (atm.status !== "available") return "unavailable";
  const cards = await queryClient.fetchQuery(eligibleCardsQuery);
  const sameCard = cards.filter(({ id }) => id === earlier.cardId);
  requireCovered(earlier.amountCents, sameCard);
  return { atm, amountCents: earlier.amountCents, card: sameCard[0] };
}
