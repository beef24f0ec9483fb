import { localize } from "@state/localize";
import type { INearbyList } from "@state/nearby/useNearby";
import { usePosition } from "@state/position";
import { useSettings } from "@state/settings";
import { age, spokenAddress } from "@voice/measures";
import { sentences, type IPhrase } from "@voice/phrase";

function explainSaved({ saved }: INearbyList): IPhrase | null {
  if (!saved) return null;
  const { language } = useSettings.getState();
  return sentences(
    localize("nearby.saved", { age: age(language, Date.now() - saved.atMs) }),
    saved.isFromElsewhere && localize("nearby.savedElsewhere"),
    saved.ignoresStepFree && localize("nearby.savedWithSteps"),
  );
}

function explainOrigin(): IPhrase | null {
  const { chosenPlace, permission } = usePosition.getState();
  if (chosenPlace) {
    const place = spokenAddress(useSettings.getState().language, chosenPlace.name);
    return localize("nearby.fromPlace", { place });
  }
  return permission === "approximate" ? localize("nearby.approximate") : null;
}

/** Whatever makes the list less than fresh, exact distances from where the user stands. */
export function explainList(list: INearbyList): IPhrase | null {
  if (list.isLoading) return localize("nearby.searching");
  if (list.trouble)
    return sentences(localize(`nearby.trouble.${list.trouble}`), explainSaved(list));
  if (list.atms.length === 0) return localize("nearby.notCovered");
  return explainOrigin();
}
