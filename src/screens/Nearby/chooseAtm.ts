import type { NearbyAtm } from "@domain/atm";
import type { TScreenProps } from "@nav/routes";
import { OfflineError } from "@services/bank/bankApi";
import { useConnection } from "@state/connection";
import { describeFailure } from "@state/failure";
import { localize } from "@state/localize";
import type { INearbyList } from "@state/nearby/useNearby";
import { refuse } from "@state/page/feedback";
import { useSettings } from "@state/settings";
import { atmWarnings, describeAtm } from "@voice/describe/atm";
import { sentences } from "@voice/phrase";

function nextAvailable(atms: NearbyAtm[], after: NearbyAtm): NearbyAtm | undefined {
  const index = atms.indexOf(after);
  return [...atms.slice(index), ...atms.slice(0, index)].find(
    ({ status }) => status === "available",
  );
}

/** Goes on with a machine, by way of its warnings, or says why not and offers the next. */
export function chooseAtm(
  atm: NearbyAtm,
  list: INearbyList,
  navigation: TScreenProps<"Nearby">["navigation"],
): void {
  const settings = useSettings.getState();
  if (!useConnection.getState().isOnline) return refuse(describeFailure(new OfflineError()));
  if (list.isLoading) return refuse(localize("nearby.stillSearching"));
  if (atm.status === "available") {
    const hasWarnings = atmWarnings(settings, atm).length > 0;
    return navigation.navigate(hasWarnings ? "AtmWarning" : "Amount", { atm });
  }
  const next = nextAvailable(list.atms, atm);
  if (next) list.moveTo(next);
  refuse(
    sentences(
      localize(`nearby.cannotChoose.${atm.status}`),
      localize(next ? "nearby.nextAvailable" : "nearby.noneAvailable"),
      next && describeAtm(settings, next),
    ),
  );
}
