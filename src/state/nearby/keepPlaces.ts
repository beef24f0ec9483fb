import type { NearbyAtm } from "@domain/atm";

/** The fresh list in its own order, except that pinned rows stay where they were shown. */
export function keepPlaces(
  shown: readonly NearbyAtm[],
  fresh: readonly NearbyAtm[],
  isPinned: (atm: NearbyAtm) => boolean,
): NearbyAtm[] {
  const pinnedIds = new Set(shown.filter(isPinned).map(({ id }) => id));
  const rows = fresh.filter(({ id }) => !pinnedIds.has(id));
  shown.forEach((atm, index) => {
    if (pinnedIds.has(atm.id)) rows.splice(index, 0, fresh.find(({ id }) => id === atm.id) ?? atm);
  });
  return rows;
}
