import { attempt } from "@config/logger";
import type { NearbyAtm } from "@domain/atm";
import { isActive } from "@domain/lifecycle";
import type { Route } from "@domain/route";
import { isRefusal } from "@services/bank/bankApi";
import { isInBackground } from "@services/foreground";
import { atmWarnings, describeAtm } from "@voice/describe/atm";
import { sentences, type IPhrase } from "@voice/phrase";

import { bank } from "../account/bank";
import { NoPositionError } from "../failure";
import { localize } from "../localize";
import { useSettings } from "../settings";
import { requestRoute, setOff, stopGuide, warnIfTooLong, whereUserIs } from "./guiding";
import { adoptReservation, whileChanging } from "./polling";
import { inBackground } from "./publish";
import { chooseAlternative } from "./rules/alternative";
import { holdsCardOrCash } from "./rules/machineSession";
import { hasTurnsLeft, isInCrossing, isOngoing, type ITrip, type TOfferReason } from "./trip";
import { sayAside, unsay } from "./tripVoice";

const OFFER_REPEAT_MS = 45_000;
const SEARCH_RETRY_MS = 15_000;

/** Undefined when the search itself failed. */
type TSearchResult = NearbyAtm | null | undefined;

function describeOffer(reason: TOfferReason, found: TSearchResult): IPhrase {
  const settings = useSettings.getState();
  const trouble = reason !== "asked" && localize(`trip.offer.${reason}`);
  if (found === undefined) return sentences(trouble, localize("trip.offer.searchFailed"));
  if (found === null)
    return sentences(
      trouble,
      localize(settings.stepFree ? "trip.offer.noneStepFree" : "trip.offer.none"),
    );
  return sentences(
    trouble,
    localize("trip.offer.found"),
    describeAtm(settings, found),
    ...atmWarnings(settings, found),
    localize("trip.offer.question"),
  );
}

export function sayOffer(trip: ITrip): void {
  function describe(): IPhrase | null {
    if (!trip.offer) return null;
    if (!isInCrossing(trip, Date.now())) {
      return sentences(trip.offer.message(), isInBackground() && localize("trip.offer.unlock"));
    }
    trip.offerDueMs = 0;
    return null;
  }
  sayAside("trip.offer", describe, { sound: "alert", pattern: "atmStep" });
}

export function closeOffer(trip: ITrip): void {
  trip.offer = null;
  unsay("trip.offer");
}

export function postponeOffer(trip: ITrip): void {
  trip.offerDueMs = Date.now() + OFFER_REPEAT_MS;
  unsay("trip.offer");
}

const mayMove = (trip: ITrip): boolean =>
  isOngoing(trip) && isActive(trip.reservation.state) && !holdsCardOrCash(trip.machine);

export async function findAlternative(trip: ITrip): Promise<NearbyAtm | null> {
  const position = (await whereUserIs(trip)) ?? trip.lastFix;
  if (!position) throw new NoPositionError();
  const { stepFree } = useSettings.getState();
  return chooseAlternative(await bank().nearbyAtms(position, stepFree), {
    stepFree,
    excludedIds: [trip.reservation.atmId, ...trip.leftAtmIds],
    offeredId: trip.offer?.alternative?.id,
  });
}

export function makeOffer(trip: ITrip, reason: TOfferReason, found: TSearchResult): void {
  if (!mayMove(trip)) return;
  trip.offer = { reason, alternative: found ?? null, message: () => describeOffer(reason, found) };
  trip.offerDueMs = Date.now() + (found === undefined ? SEARCH_RETRY_MS : OFFER_REPEAT_MS);
  sayOffer(trip);
}

/** Searches afresh each time, since the user has walked on. */
async function renewOffer(trip: ITrip, reason: TOfferReason): Promise<void> {
  const { offer, reservation } = trip;
  trip.isSeekingOffer = true;
  const search = await attempt(
    "find another ATM",
    findAlternative(trip).then((atm) => ({ atm })),
  );
  trip.isSeekingOffer = false;
  if (
    trip.offer !== offer ||
    trip.reservation.atmId !== reservation.atmId ||
    trip.poll.changesUnderWay > 0
  )
    return;
  if (search || !offer) return makeOffer(trip, reason, search?.atm);
  if (offer.alternative) return makeOffer(trip, reason, offer.alternative);
  trip.offerDueMs = Date.now() + SEARCH_RETRY_MS;
}

/** Announces an ATM that stops or starts working, and repeats an offer that has no answer yet. */
export function watchAtm(trip: ITrip, nowMs: number): void {
  if (!mayMove(trip)) return void (trip.offer && closeOffer(trip));
  if (trip.isSeekingOffer || trip.poll.changesUnderWay > 0 || isInCrossing(trip, nowMs)) return;
  const { id, status } = trip.reservation.atm;
  if (status === "available" && trip.announcedTrouble) {
    const wasThisAtm = trip.announcedTrouble.startsWith(`${id} `);
    trip.announcedTrouble = null;
    if (trip.offer?.reason !== "asked") closeOffer(trip);
    if (wasThisAtm) sayAside("trip.atmWorks", () => localize("trip.atmWorksAgain"));
  }
  // The guide's last words would ask for the card.
  if (status !== "available" && trip.stage === "atAtm" && !hasTurnsLeft(trip, nowMs))
    stopGuide(trip);
  // Someone who declined on the way hears it once more on reaching the broken machine.
  const trouble = `${id} ${trip.stage === "atAtm"}`;
  if (status !== "available" && trouble !== trip.announcedTrouble) {
    trip.announcedTrouble = trouble;
    inBackground(trip, renewOffer(trip, status));
  } else if (trip.offer && nowMs >= trip.offerDueMs) {
    inBackground(trip, renewOffer(trip, trip.offer.reason));
  }
}

/** A route with these is not started unasked: the user hears its safety note on Route choice. */
function needsConsent({ safety }: Route): boolean {
  return safety.unprotectedMainRoads > 0 || safety.stairs > 0 || safety.noPavementM > 0;
}

/** Carries the reservation over. Someone who was walking is guided on without another question. */
export async function moveTo(trip: ITrip, atm: NearbyAtm): Promise<void> {
  const wasWalking = trip.route?.mode === "walk" && !(trip.isByHand && trip.stage === "atAtm");
  unsay("trip.offer");
  await whileChanging(trip, async () => {
    const moved = await bank()
      .move(trip.reservation.id, atm.id)
      .catch((error: unknown) => {
        if (isRefusal(error, "atmUnavailable", "atmUnknown")) trip.offerDueMs = 0;
        throw error;
      });
    const route = wasWalking
      ? await attempt("plan the new route", requestRoute(trip, "walk", await whereUserIs(trip)))
      : null;
    if (!isOngoing(trip)) return;
    adoptReservation(trip, moved);
    if (!route || needsConsent(route) || trip.stage !== "reserved") return;
    await setOff(trip, route);
    warnIfTooLong(trip, route);
  });
}
