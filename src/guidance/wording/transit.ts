import type { TransitCall } from "@domain/route";
import { describeDeparture } from "@voice/describe/route";
import { spokenAddress } from "@voice/measures";
import { phrase, sentences, type IPhrase } from "@voice/phrase";

import type { TGuideSettings } from "../guideTypes";

export function whatToTake({ language }: TGuideSettings, call: TransitCall): IPhrase {
  return phrase(language, `guide.transit.take.${call.vehicle}`, { line: call.line });
}

export function serviceDetails({ language, stepFree }: TGuideSettings, call: TransitCall): IPhrase {
  const headsign = spokenAddress(language, call.headsign);
  const access = call.access === "no" ? "noAccess" : "accessUnknown";
  return sentences(
    call.headsign !== "" && phrase(language, "guide.transit.towards", { headsign }),
    describeDeparture(language, call),
    stepFree && call.access !== "yes" && phrase(language, `guide.transit.${access}`),
  );
}

export function nameStop(
  { language }: TGuideSettings,
  role: "atStop" | "nextStop" | "yourStop",
  call: Pick<TransitCall, "stopName">,
): IPhrase {
  return phrase(language, `guide.transit.${role}`, {
    stop: spokenAddress(language, call.stopName),
  });
}

export function stopsToGo({ language }: TGuideSettings, count: number): IPhrase {
  return phrase(language, "guide.transit.ride", { count });
}
