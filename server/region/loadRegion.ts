import { openWalkNetwork } from "@server/routing/walkNetwork";
import { rehearse } from "@server/transit/rehearsal";
import type { ITimetable } from "@server/transit/timetable";
import { createTransitPlanner } from "@server/transit/transitPlanner";

import { createAddressSearch } from "./addresses/addressSearch";
import { indexPositions } from "./positionIndex";
import type { IRegion, TRegionAtms } from "./region";
import { fromJsonPart, readRegionFile } from "./regionFile";
import { tileAt, type TTileSet } from "./tiles";

/** Lets go of the part's bytes once it is open. */
function openOnFirstUse<TPart, TOpen>(
  bytes: Uint8Array,
  open: (part: TPart) => TOpen,
): () => TOpen {
  let state: { bytes: Uint8Array } | { opened: TOpen } = { bytes };
  return () => {
    if ("bytes" in state) state = { opened: open(fromJsonPart<TPart>(state.bytes)) };
    return state.opened;
  };
}

/** ATMs and routes are ready at once. The parts that most trips never use open when first asked. */
export async function loadRegion(dir: string): Promise<IRegion> {
  const parts = await readRegionFile(dir);
  const regionAtms = fromJsonPart<TRegionAtms>(parts.atms);
  const walk = openWalkNetwork(parts.walk);
  const nearestAtms = indexPositions(regionAtms.atms);
  const timetable = fromJsonPart<ITimetable>(parts.timetable);
  const planTransit = createTransitPlanner(timetable, walk);
  rehearse(planTransit, timetable);
  const search = openOnFirstUse(parts.addresses, createAddressSearch);
  const tiles = openOnFirstUse(parts.tiles, (tileSet: TTileSet) => tileSet);

  return {
    ...regionAtms,
    walk,
    nearestAtmByAir: (from, maxM) => nearestAtms(from, maxM, 1).at(0),
    planTransit,
    searchAddresses: (query) => search()(query),
    tile: (x, y) => tileAt(tiles(), x, y),
  };
}
