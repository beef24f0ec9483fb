import { localize } from "@state/localize";
import { explainOrigin } from "@state/nearby/explainOrigin";
import type { INearbyList } from "@state/nearby/useNearby";
import { useSettings } from "@state/settings";
import { age } from "@voice/measures";
import { sentences, type IPhrase } from "@voice/phrase";

function explainSaved({ saved }: INearbyList): IPhrase | null {
  if (!saved) return null;
  const { language } = useSettings.getState();
  const origins = {
    here: explainOrigin(),
    elsewhere: localize("nearby.savedElsewhere"),
    unknown: localize("nearby.savedWithoutFix"),
  };
  return sentences(
    localize("nearby.saved", { age: age(language, Date.now() - saved.atMs) }),
    origins[saved.origin],
    saved.ignoresStepFree && localize("nearby.savedWithSteps"),
  );
}

/** Whatever makes the list less than fresh, exact distances from where the user stands. */
export function explainList(list: INearbyList): IPhrase | null {
  if (list.isLoading) return localize("nearby.searching");
  if (list.trouble)
    return sentences(localize(`nearby.trouble.${list.trouble}`), explainSaved(list));
  if (list.atms.length === 0) return localize("nearby.notCovered");
  return explainOrigin();
}
