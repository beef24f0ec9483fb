import type { TCoverage } from "@server/region/coverage";
import { groupBy } from "@server/region/groupBy";
import { tidy } from "@server/region/text";

import type { IEntrance, IStop } from "../timetable";
import { accessIn, positionIn } from "./cells";
import type { FeedTables } from "./feedTables";

const PLATFORM = "0";
const STATION = "1";
const ENTRANCE = "2";

interface ILocation extends IEntrance {
  id: string;
  name: string;
  type: string;
  parentId: string;
}

function readLocations(feed: FeedTables): ILocation[] {
  const locations: ILocation[] = [];
  feed.forEachRow("stops.txt", ["stop_id", "stop_lat", "stop_lon"], (row) => {
    const type = row("location_type") || PLATFORM;
    if (![PLATFORM, STATION, ENTRANCE].includes(type)) return;
    locations.push({
      ...positionIn(row, "stop"),
      id: row("stop_id"),
      name: tidy(row("stop_name")),
      access: accessIn(row, "wheelchair_boarding"),
      type,
      parentId: row("parent_station"),
    });
  });
  return locations;
}

/** The platforms by id, each with what it inherits from its station. */
export function readStops(feed: FeedTables, covers: TCoverage): Map<string, IStop> {
  const byType = groupBy(readLocations(feed), ({ type }) => type);
  const stations = new Map(byType.get(STATION)?.map((station) => [station.id, station]));
  const entrancesByStation = groupBy(byType.get(ENTRANCE) ?? [], ({ parentId }) => parentId);

  const toEntrance = ({ lat, lon, access, parentId }: ILocation): IEntrance => ({
    lat,
    lon,
    access: access === "unknown" ? (stations.get(parentId)?.access ?? access) : access,
  });

  const toStop = (platform: ILocation): IStop => {
    const station = stations.get(platform.parentId);
    const entrances = station && entrancesByStation.get(station.id)?.map(toEntrance);
    return {
      ...toEntrance(platform),
      // An underground platform is often called only "Platform 2".
      name: tidy((entrances && station.name) || platform.name || (station?.name ?? "")),
      isInRegion: covers(platform),
      ...(entrances && { station: { id: station.id, entrances } }),
    };
  };

  return new Map(byType.get(PLATFORM)?.map((platform) => [platform.id, toStop(platform)]));
}
