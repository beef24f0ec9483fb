import { localize } from "@state/localize";
import { usePosition } from "@state/position";
import { useSettings } from "@state/settings";
import { spokenAddress } from "@voice/measures";
import type { IPhrase } from "@voice/phrase";

/** Null when distances are measured from exactly where the user stands. */
export function explainOrigin(): IPhrase | null {
  const { chosenPlace, permission } = usePosition.getState();
  if (chosenPlace) {
    const place = spokenAddress(useSettings.getState().language, chosenPlace.name);
    return localize("nearby.fromPlace", { place });
  }
  return permission === "approximate" ? localize("nearby.approximate") : null;
}
