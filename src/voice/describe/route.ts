import { CROSSING_CONTROLS, type Route } from "@domain/route";
import type { Language, Preferences } from "@domain/user";

import { duration, listOf, spokenAddress, spokenClockTime, walkingDistance } from "../measures";
import { phrase, sentences, type IPhrase } from "../phrase";

function describeCrossings(language: Language, { safety }: Route): IPhrase {
  const present = CROSSING_CONTROLS.filter((control) => safety.crossings[control] > 0);
  if (present.length === 0) return phrase(language, "route.noCrossings");
  const kinds = present.map((control) =>
    phrase(language, `route.control.${control}`, { count: safety.crossings[control] }),
  );
  return phrase(language, "route.crossings", {
    count: present.reduce((total, control) => total + safety.crossings[control], 0),
    kinds: listOf(language, kinds, "and"),
  });
}

function describeRides({ language, stepFree }: Preferences, { legs }: Route): IPhrase[] {
  const calls = legs.flatMap(({ instruction, transit }) =>
    transit ? [{ instruction, ...transit }] : [],
  );
  const boardings = calls
    .filter(({ instruction }) => instruction === "board")
    .map(({ line, stopName, clockTime }) =>
      phrase(language, "route.ride", {
        line,
        time: spokenClockTime(language, clockTime),
        stop: spokenAddress(language, stopName),
      }),
    );
  const isAccessUnknown = stepFree && calls.some(({ access }) => access === "unknown");
  return isAccessUnknown ? [...boardings, phrase(language, "route.accessUnknown")] : boardings;
}

/** How long a route takes, and what the map shows of its risks. */
export function describeRoute(preferences: Preferences, route: Route): IPhrase {
  const { language, stepFree } = preferences;
  const { unprotectedMainRoads, stairs, unknownKerbs, noPavementM } = route.safety;
  return sentences(
    duration(language, route.durationS),
    route.mode === "walk" && walkingDistance(language, route.distanceM),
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
