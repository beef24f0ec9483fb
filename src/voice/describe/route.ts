import { CROSSING_CONTROLS, type Route, type TransitCall } from "@domain/route";
import type { Language, Preferences } from "@domain/user";

import {
  duration,
  FEW_METRES,
  listOf,
  spokenAddress,
  spokenClockTime,
  walkingDistance,
} from "../measures";
import { phrase, sentences, type IPhrase } from "../phrase";

function describeLength(language: Language, { mode, distanceM, durationS }: Route): IPhrase {
  if (distanceM < FEW_METRES) return phrase(language, "route.fewMetres");
  const distance = mode === "walk" && walkingDistance(language, distanceM);
  return sentences(duration(language, durationS), distance);
}

function describeCrossings(language: Language, { safety }: Route): IPhrase {
  const present = CROSSING_CONTROLS.filter((control) => safety.crossings[control] > 0);
  if (present.length === 0) return phrase(language, "route.noCrossings");
  const shares = present.map((control) => ({
    count: safety.crossings[control],
    kind: phrase(language, `route.kind.${control}`),
  }));
  if (shares.length === 1) return phrase(language, "route.alike", shares[0]);
  const kinds = shares.map((share) => phrase(language, "route.ofKind", share));
  return phrase(language, "route.mixed", {
    total: shares.reduce((total, { count }) => total + count, 0),
    kinds: listOf(language, kinds, "and"),
  });
}

/** A time that the operator does not publish is never called scheduled. */
export function describeDeparture(language: Language, call: TransitCall): IPhrase {
  const time = spokenClockTime(language, call.clockTime);
  return phrase(language, `guide.transit.${call.isEstimate ? "estimated" : "scheduled"}`, { time });
}

function describeRides({ language, stepFree }: Preferences, { legs }: Route): IPhrase[] {
  const calls = legs.flatMap(({ instruction, transit }) =>
    transit ? [{ instruction, ...transit }] : [],
  );
  const boardings = calls
    .filter(({ instruction }) => instruction === "board")
    .flatMap((call) => [
      phrase(language, "route.boarding", {
        line: call.line,
        stop: spokenAddress(language, call.stopName),
      }),
      describeDeparture(language, call),
    ]);
  const isAccessUnknown = stepFree && calls.some(({ access }) => access === "unknown");
  return isAccessUnknown ? [...boardings, phrase(language, "route.accessUnknown")] : boardings;
}

/** How long a route takes, and what the map shows of its risks. */
export function describeRoute(preferences: Preferences, route: Route): IPhrase {
  const { language, stepFree } = preferences;
  const { unprotectedMainRoads, stairs, unknownKerbs, noPavementM } = route.safety;
  return sentences(
    describeLength(language, route),
    ...describeRides(preferences, route),
    describeCrossings(language, route),
    unprotectedMainRoads > 0 &&
      phrase(language, "route.mainRoads", { count: unprotectedMainRoads }),
    stairs > 0 && phrase(language, "route.stairs", { count: stairs }),
    stepFree && unknownKerbs > 0 && phrase(language, "route.unknownKerbs", { count: unknownKerbs }),
    noPavementM > 0 &&
      phrase(language, "route.noPavement", { distance: walkingDistance(language, noPavementM) }),
  );
}
