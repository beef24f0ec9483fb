import type { IAction } from "@components/page/script";
import { localize } from "@state/localize";
import { refuse } from "@state/page/feedback";
import { openPhoneSettings } from "@state/phoneSettings";
import { choosePlace, requestLocation, usePosition } from "@state/position";

export function searchAddressAction(navigation: {
  navigate(screen: "AddressSearch"): void;
}): IAction {
  return {
    id: "searchAddress",
    label: localize("address.title"),
    icon: "magnify",
    commands: ["searchAddress"],
    run: () => navigation.navigate("AddressSearch"),
  };
}

async function switchToOwnPosition(): Promise<void> {
  const wasAsked = usePosition.getState().permission !== "unasked";
  await requestLocation();
  if (usePosition.getState().permission === "granted") return choosePlace(null);
  refuse(localize("nearby.allowInSettings"));
  // The system asks only once; after that, only its settings can change the answer.
  if (wasAsked) await openPhoneSettings();
}

export function ownPositionAction(): IAction {
  return {
    id: "ownPosition",
    label: localize("nearby.useLocation"),
    icon: "crosshairs-gps",
    run: switchToOwnPosition,
  };
}
