import { openWalkNetwork } from "@server/routing/walkNetwork";
import { createTransitPlanner } from "@server/transit/transitPlanner";

import { createAddressSearch } from "./addresses/addressSearch";
import { indexPositions } from "./positionIndex";
import type { IRegion, TRegionAtms } from "./region";
import { fromJsonPart, readRegionFile } from "./regionFile";
import { tileAt, type TTileSet } from "./tiles";

function onFirstUse<T>(create: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= create());
}

/** ATMs and walks are ready at once. The parts that most trips never use open when first asked. */
export async function loadRegion(dir: string): Promise<IRegion> {
  const parts = await readRegionFile(dir);
  const regionAtms = fromJsonPart<TRegionAtms>(parts.atms);
  const walk = openWalkNetwork(parts.walk);
  const nearestAtms = indexPositions(regionAtms.atms);
  const planner = onFirstUse(() => createTransitPlanner(fromJsonPart(parts.timetable), walk));
  const search = onFirstUse(() => createAddressSearch(fromJsonPart(parts.addresses)));
  const tiles = onFirstUse(() => fromJsonPart<TTileSet>(parts.tiles));

  return {
    ...regionAtms,
    walk,
    nearestAtmByAir: (from, maxM) => nearestAtms(from, maxM, 1).at(0),
    planTransit: (from, to, leaveAt, options) => planner()(from, to, leaveAt, options),
    searchAddresses: (query) => search()(query),
    tile: (x, y) => tileAt(tiles(), x, y),
  };
}
