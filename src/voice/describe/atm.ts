import { bankText, type Atm, type AtmFact, type NearbyAtm } from "@domain/atm";
import type { Language, Preferences } from "@domain/user";

import { spokenAddress, walkingDistance } from "../measures";
import { capitalised, phrase, sentences, verbatim, type IPhrase } from "../phrase";

type TKnown = "yes" | "no" | "unknown";

export function whatIsKnown(atm: Atm, fact: AtmFact): TKnown {
  if (atm.unknown.includes(fact)) return "unknown";
  return atm[fact] ? "yes" : "no";
}

export function atmAddress(language: Language, atm: Atm): IPhrase {
  return atm.address ? spokenAddress(language, atm.address) : phrase(language, "atm.noAddress");
}

export function atmStatus(language: Language, atm: Atm): IPhrase {
  return phrase(language, `atm.status.${atm.status}`);
}

export function atmKeypad(language: Language, atm: Atm): IPhrase {
  return phrase(language, `atm.keypad.${whatIsKnown(atm, "hasPhysicalKeypad")}`);
}

export function atmEntrance(language: Language, atm: Atm): IPhrase {
  return phrase(language, `atm.stepFree.${whatIsKnown(atm, "stepFree")}`);
}

/** An indoor machine may be locked away; one in the street needs no word. */
export function atmAccess(language: Language, atm: Atm): IPhrase | null {
  const indoor = whatIsKnown(atm, "indoor");
  if (indoor === "no") return null;
  const hours = bankText(atm, "hours", language);
  if (hours) {
    const key = indoor === "yes" ? "atm.indoorWithHours" : "atm.hours";
    return phrase(language, key, { hours: verbatim(hours) });
  }
  return phrase(language, indoor === "yes" ? "atm.indoorWithoutHours" : "atm.indoorUnknown");
}

export function atmDistance({ language, stepFree }: Preferences, atm: NearbyAtm): IPhrase {
  const metres = atm.walkingDistanceM;
  if (metres !== null) return capitalised(walkingDistance(language, metres));
  return phrase(language, stepFree ? "atm.noStepFreeWalk" : "atm.noWalk");
}

/** One row of the nearby list, in the order that matters to a listener. */
export function describeAtm(preferences: Preferences, atm: NearbyAtm): IPhrase {
  const { language } = preferences;
  return sentences(
    atmDistance(preferences, atm),
    ...[atmAddress, atmStatus, atmKeypad, atmEntrance, atmAccess].map((say) => say(language, atm)),
  );
}

/** What the user must hear before choosing this machine. */
export function atmWarnings({ language, stepFree }: Preferences, atm: Atm): IPhrase[] {
  const keypad = whatIsKnown(atm, "hasPhysicalKeypad");
  const entrance = stepFree ? whatIsKnown(atm, "stepFree") : "yes";
  return [
    ...(keypad === "yes" ? [] : [phrase(language, `atm.keypadWarning.${keypad}`)]),
    ...(entrance === "yes" ? [] : [phrase(language, `atm.stepFreeWarning.${entrance}`)]),
  ];
}
