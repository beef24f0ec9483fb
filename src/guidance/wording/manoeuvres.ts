import type { Crossing, Leg } from "@domain/route";
import type { Language } from "@domain/user";
import type { THapticPattern } from "@voice/announcement";
import { capitalised, phrase, sentences, type IPhrase } from "@voice/phrase";

import type { IGuideView, TGuideSettings } from "../guideTypes";
import { countOf } from "./counts";

type TSymbol = Exclude<IGuideView["symbol"], "turnBack">;
export type TSide = "left" | "right";
/** Where or when an action is to be done. */
export type TPlace =
  "atCorner" | "onPavement" | "afterCrossing" | "afterSecondCrossing" | "furtherOn" | "nearHere";

const SLIGHT_DEG = 55;
const SHARP_DEG = 135;
/** A crossing that bends away by less than this is straight ahead. */
const SIDE_CROSSING_DEG = 45;
const TURNS = {
  left: { slight: "slightLeft", sharp: "sharpLeft" },
  right: { slight: "slightRight", sharp: "sharpRight" },
} as const;

export function symbolOf({ instruction, turnDeg }: Leg): TSymbol {
  if (instruction !== "left" && instruction !== "right") return instruction;
  const angle = Math.abs(turnDeg);
  if (angle > SHARP_DEG) return TURNS[instruction].sharp;
  return angle > 0 && angle <= SLIGHT_DEG ? TURNS[instruction].slight : instruction;
}

export const sideOf = (rightward: number): TSide => (rightward < 0 ? "left" : "right");

export function crossingSide({ turnDeg }: Leg): TSide | null {
  return Math.abs(turnDeg) < SIDE_CROSSING_DEG ? null : sideOf(turnDeg);
}

export function patternOf({ instruction }: Leg): THapticPattern {
  if (instruction === "cross") return "kerb";
  return instruction === "left" || instruction === "right" || instruction === "straight"
    ? instruction
    : "arrival";
}

export function crossingKind(language: Language, { crossing }: Leg): IPhrase {
  return phrase(language, `guide.crossing.${crossing?.control ?? "unknown"}`);
}

/** A crossing is named and never ordered: when to cross is the user's decision alone. */
export function actionOf(language: Language, leg: Leg): IPhrase {
  const symbol = symbolOf(leg);
  if (symbol === "alight") return phrase(language, "guide.move.board");
  if (symbol !== "cross") return phrase(language, `guide.move.${symbol}`);
  const crossing = crossingKind(language, leg);
  const side = crossingSide(leg);
  if (!side) return crossing;
  const key = side === "left" ? "guide.crossing.onLeft" : "guide.crossing.onRight";
  return phrase(language, key, { crossing });
}

/** Left and right are too coarse where the ways do not meet square. */
export function clockPosition(language: Language, leg: Leg): IPhrase | null {
  const isWide = Math.abs(leg.turnDeg) >= 45;
  switch (symbolOf(leg)) {
    case "slightRight":
      return phrase(language, isWide ? "guide.clock.at2" : "guide.clock.at1");
    case "slightLeft":
      return phrase(language, isWide ? "guide.clock.at10" : "guide.clock.at11");
    case "sharpRight":
      return phrase(language, "guide.clock.at5");
    case "sharpLeft":
      return phrase(language, "guide.clock.at7");
    default:
      return null;
  }
}

/** What the map says of a crossing. Unasked, what it does not know is said only where it matters. */
export function crossingFacts(
  settings: TGuideSettings,
  { over, hasTram, kerb, tactile, toIsland, control, lengthM }: Crossing,
  isInFull: boolean,
): IPhrase {
  const { language, stepFree } = settings;
  const tellsKerb = isInFull || stepFree || kerb !== "unknown";
  const distance = countOf(settings, lengthM).phrase;
  return sentences(
    over !== "street" && phrase(language, `guide.crossing.${over}`),
    hasTram && over !== "tram" && phrase(language, "guide.crossing.tram"),
    isInFull && control === "signals" && phrase(language, "guide.crossing.noSoundMapped"),
    tellsKerb && phrase(language, `guide.crossing.${kerb === "unknown" ? "kerbUnknown" : kerb}`),
    tactile === "yes" && phrase(language, "guide.crossing.tactile"),
    capitalised(phrase(language, "guide.crossing.width", { distance })),
    toIsland && phrase(language, "guide.crossing.island"),
  );
}

/** "turn left and stop at the kerb" */
export function kerbAction(language: Language, side: TSide | null): IPhrase {
  if (!side) return phrase(language, "guide.crossing.stop");
  return phrase(language, `guide.crossing.${side === "left" ? "turnLeft" : "turnRight"}AndStop`);
}

/** How far to the right a crossing is set back, unless the user is told to turn that way anyway. */
export function asideM(leg: Leg): number {
  const rightM = leg.crossing?.asideM ?? 0;
  return crossingSide(leg) === sideOf(rightM) ? 0 : rightM;
}

/** The way to a set-back crossing that carries straight on, and the way to face at its kerb. */
export function wayToKerb(settings: TGuideSettings, leg: Leg, place: TPlace): IPhrase | null {
  const rightM = asideM(leg);
  if (rightM === 0 || crossingSide(leg)) return null;
  const { language } = settings;
  const distance = countOf(settings, Math.abs(rightM)).phrase;
  const key = rightM < 0 ? "guide.move.asideLeft" : "guide.move.asideRight";
  return sentences(
    phrase(language, `guide.call.${place}`, { action: phrase(language, key, { distance }) }),
    phrase(language, "guide.call.then", { action: kerbAction(language, sideOf(-rightM)) }),
  );
}

export function setBack(settings: TGuideSettings, leg: Leg): IPhrase | null {
  const rightM = asideM(leg);
  if (rightM === 0) return null;
  const distance = countOf(settings, Math.abs(rightM)).phrase;
  const key = rightM < 0 ? "guide.crossing.asideLeft" : "guide.crossing.asideRight";
  return phrase(settings.language, key, { distance });
}

export function sidestep(settings: TGuideSettings, sidestepM: number): IPhrase | null {
  if (sidestepM === 0) return null;
  const { language } = settings;
  const distance = countOf(settings, Math.abs(sidestepM)).phrase;
  const key = sidestepM < 0 ? "guide.move.sidestepLeft" : "guide.move.sidestepRight";
  return phrase(language, "guide.call.afterCrossing", {
    action: phrase(language, key, { distance }),
  });
}

export function trafficSide(language: Language, { roadSide }: Leg): IPhrase | null {
  return roadSide && phrase(language, `guide.traffic.${roadSide}`);
}

/** "80 steps to the corner." */
export function stretchTo(language: Language, { instruction }: Leg, distance: IPhrase): IPhrase {
  const landmarks = { cross: "kerb", board: "stop", alight: "stop", arrive: "machine" } as const;
  const isTurn = instruction === "left" || instruction === "right" || instruction === "straight";
  const landmark = isTurn ? "corner" : landmarks[instruction];
  return capitalised(phrase(language, `guide.stretch.${landmark}`, { distance }));
}

export function inDistance(language: Language, distance: IPhrase, action: IPhrase): IPhrase {
  return capitalised(phrase(language, "guide.call.in", { distance, action }));
}

/** The street, or the stop, that a leg ends at. */
export function landmarkName(leg: Leg): string {
  return leg.transit?.stopName ?? (leg.instruction === "arrive" ? "" : leg.streetName);
}
