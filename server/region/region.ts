import type { Atm } from "@domain/atm";
import type { Position } from "@domain/geometry";
import type { MapTile } from "@domain/mapTile";
import type { Place } from "@domain/place";
import type { IWalkNetwork, IWalkOptions, TPlannedRoute } from "@server/routing/walkNetworkTypes";

/** An imported region: read-only, and held in memory by every server process. */
export interface IRegion {
  isDemoTown: boolean;
  /** ATMs taken from the map are not the bank's own, so only the sandbox accepts them. */
  atmSource: "bankList" | "map";
  /** As imported: `status` is the list's and `updatedAt` the time of the import. */
  atms: readonly Atm[];
  walk: IWalkNetwork;
  /** The index of the nearest ATM in a straight line, if one is within `maxM`. */
  nearestAtmByAir(from: Position, maxM: number): number | undefined;
  /** Throws a RefusedError: `noTimetable`, `timetableExpired` or `noTransitRoute`. */
  planTransit(from: Position, to: Position, leaveAt: Date, options: IWalkOptions): TPlannedRoute;
  searchAddresses(query: string): Place[];
  tile(x: number, y: number): MapTile;
}

export type TRegionAtms = Pick<IRegion, "isDemoTown" | "atmSource" | "atms">;
