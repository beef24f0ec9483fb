import { reportCrash } from "@services/crashReports";
import { isInBackground, keepScreenAwake } from "@services/foreground";
import { watchCompass } from "@services/location/compass";
import { sentences, type IPhrase } from "@voice/phrase";
import { shallow } from "zustand/shallow";

import { canBeFollowed } from "../position";
import { setListeningForbidden } from "../voice/listening";
import { describeCurrent } from "./rules/machinePhrases";
import type { TMachineSession } from "./rules/machineSession";
import { isTracking, stopTracking } from "./tracking";
import { currentTrip, type ITrip } from "./trip";
import { saveTrip } from "./tripRecord";
import { NO_TRIP, useTrip, type IMachineView, type ITripView } from "./tripStore";
import { currentLanguage } from "./tripVoice";

const prompts = new WeakMap<TMachineSession, IMachineView["prompt"]>();

/** One function for each state of the machine, so that screens can tell when the prompt is new. */
function promptOf({ machine, reservation }: ITrip): IMachineView["prompt"] {
  if (!prompts.has(machine)) {
    const describe = (): IPhrase =>
      sentences(describeCurrent(currentLanguage(), machine, reservation));
    prompts.set(machine, machine.latest && describe);
  }
  return prompts.get(machine) ?? null;
}

function unlessSame<TValue>(next: TValue, shown: TValue): TValue {
  return JSON.stringify(next) === JSON.stringify(shown) ? shown : next;
}

function viewOf(trip: ITrip | null, shown: ITripView, nowMs: number): ITripView {
  if (!trip || (trip.ending && !trip.summary)) return NO_TRIP;
  const machine: IMachineView = {
    step: trip.machine.step,
    prompt: promptOf(trip),
    hasHiddenText: trip.hiddenText !== null,
    isCardInside: trip.machine.card === "inMachine",
    wait: trip.wait,
  };
  return {
    phase: trip.ending ? "ended" : trip.stage,
    reservation: trip.reservation,
    route: trip.route,
    isByHand: trip.isByHand,
    guide: unlessSame(trip.guide?.view(nowMs) ?? null, shown.guide),
    machine: shallow(machine, shown.machine) ? shown.machine : machine,
    offer: trip.offer,
    isCancelling: trip.isCancelling,
    summary: trip.summary,
  };
}

const isUnderWay = ({ phase }: ITripView): boolean => phase === "guiding" || phase === "atAtm";
const isEnteringPin = ({ phase, machine }: ITripView): boolean =>
  phase === "atAtm" && machine.step === "enterPin";

let stopCompass: (() => void) | null = null;

function onHeading(deg: number): void {
  const trip = currentTrip();
  if (!trip) return;
  trip.lastHeading = { deg, atMs: Date.now() };
  trip.guide?.compass(deg, Date.now());
}

/** It starts at Route choice, so that the first instruction can say which way to turn. */
function keepCompass({ phase, guide }: ITripView): void {
  if ((phase === "reserved" || guide) && canBeFollowed() && !isInBackground()) {
    stopCompass ??= watchCompass(onHeading);
  } else {
    stopCompass?.();
    stopCompass = null;
  }
}

/** Brings the screens, the stored copy and the phone's hardware into line with the trip. */
export function publish(): void {
  const trip = currentTrip();
  const shown = useTrip.getState();
  const view = viewOf(trip, shown, Date.now());
  if (isEnteringPin(view) !== isEnteringPin(shown)) setListeningForbidden(isEnteringPin(view));
  if (isUnderWay(view) !== isUnderWay(shown)) keepScreenAwake(isUnderWay(view));
  if (isTracking() && !isUnderWay(view)) void stopTracking();
  keepCompass(view);
  saveTrip(trip);
  if (!shallow(view, shown)) useTrip.setState(view);
}

/** Runs a request that nobody waits for, and publishes what it changed. It handles its own refusals. */
export function inBackground(trip: ITrip, work: Promise<void>): void {
  const settled = work.catch(reportCrash).then(() => {
    trip.work.delete(settled);
    publish();
  });
  trip.work.add(settled);
}
