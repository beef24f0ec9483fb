import { metresBetween, type Position } from "@domain/geometry";
import type { Place } from "@domain/place";

import { groupBy } from "../groupBy";
import {
  addressStreet,
  findFeatures,
  hasHouseNumber,
  roundPosition,
  type IFeature,
} from "../osm/features";
import { isLandmark } from "../osm/keptFeatures";
import type { IStreetMap, TTags } from "../osm/streetMap";
import { indexPositions } from "../positionIndex";
import { tidy } from "../text";
import { separateNamesakes } from "./namesakes";
import { streetKey, withDayInDigits } from "./words";

export type TDoor = [houseNumber: string, lat: number, lon: number];

export interface IGazetteerEntry extends Place {
  isStreet: boolean;
  /** Other names and languages. */
  aliases: string[];
  /** The towns that a search may name it with. */
  towns: string[];
  doors: TDoor[];
}

interface IPart extends IFeature {
  isDoor: boolean;
}

const ALIAS_KEYS = ["es", "ca", "eu", "gl", "en"]
  .map((language) => `name:${language}`)
  .concat("alt_name", "official_name", "short_name", "old_name");
const NOT_A_STREET = /^(motorway|motorway_link|proposed|construction|raceway|platform|bus_stop)$/;
const LOCALITY = { kinds: /^(city|town|village|suburb|quarter|neighbourhood|hamlet)$/, maxM: 2000 };
const TOWN = { kinds: /^(city|town|village)$/, maxM: 10_000 };

function distinct(names: (string | undefined)[]): string[] {
  return [...new Set(names.filter((name) => name !== undefined))].map(tidy).filter(Boolean);
}

function createPlaceLookup(
  map: IStreetMap,
  { kinds, maxM }: typeof TOWN,
): (position: Position) => string | undefined {
  const places = findFeatures(map, (tags) => Boolean(tags.name) && kinds.test(tags.place ?? ""));
  const nearest = indexPositions(places);
  return (position) => places[nearest(position, maxM, 1)[0]]?.tags.name;
}

/** The part nearest to the centre, which unlike the centre of a curved street is on it. */
function middleOf<T extends Position>(parts: T[]): T {
  const centre = {
    lat: parts.reduce((sum, { lat }) => sum + lat, 0) / parts.length,
    lon: parts.reduce((sum, { lon }) => sum + lon, 0) / parts.length,
  };
  return parts.reduce((best, part) =>
    metresBetween(part, centre) < metresBetween(best, centre) ? part : best,
  );
}

function findParts(map: IStreetMap, matches: (tags: TTags) => boolean, isDoor: boolean): IPart[] {
  return findFeatures(map, matches).map(({ lat, lon, tags }) => ({ lat, lon, tags, isDoor }));
}

function streetParts(map: IStreetMap): IPart[][] {
  const outlines = map.areas.flatMap(({ outerWays, tags }) =>
    outerWays.map(({ nodes }) => ({ nodes, tags })),
  );
  const stretches = [...map.ways, ...outlines]
    .filter(({ tags }) => tags.name && tags.highway && !NOT_A_STREET.test(tags.highway))
    .flatMap(({ nodes, tags }) =>
      nodes.map((node) => ({ lat: map.lat[node], lon: map.lon[node], tags, isDoor: false })),
    );
  const doors = findParts(map, hasHouseNumber, true);

  const keys = new Map<string, string>();
  const keyOf = (part: IPart): string => {
    const name = nameOf(part);
    if (!keys.has(name)) keys.set(name, streetKey(name));
    return keys.get(name) ?? name;
  };
  return [...groupBy([...stretches, ...doors], keyOf).values()].flatMap(separateNamesakes);
}

function landmarkParts(map: IStreetMap): IPart[][] {
  const isWanted = (tags: TTags): boolean => isLandmark(tags) && !tags.highway;
  return findParts(map, isWanted, false).map((part) => [part]);
}

function nameOf({ tags, isDoor }: IPart): string {
  return (isDoor ? addressStreet(tags) : tags.name) ?? "";
}

function doorsOf(parts: IPart[]): TDoor[] {
  const doors = new Map<string, TDoor>();
  for (const part of parts.filter(({ isDoor }) => isDoor)) {
    const { lat, lon } = roundPosition(part);
    for (const number of part.tags["addr:housenumber"]?.split(/[;,]/).map(tidy) ?? []) {
      if (/^\d/.test(number) && !doors.has(number)) doors.set(number, [number, lat, lon]);
    }
  }
  return [...doors.values()];
}

/** Every street with its house numbers, and every named place. */
export function buildGazetteer(map: IStreetMap): IGazetteerEntry[] {
  const localityNear = createPlaceLookup(map, LOCALITY);
  const townNear = createPlaceLookup(map, TOWN);

  const toEntry = (parts: IPart[], isStreet: boolean): IGazetteerEntry => {
    const named = parts.filter(({ isDoor }) => !isDoor);
    const middle = middleOf(named.length > 0 ? named : parts);
    const name = tidy(nameOf(middle));
    const towns = distinct([...parts.map(({ tags }) => tags["addr:city"]), townNear(middle)]);
    const localities = distinct([localityNear(middle), ...towns]);
    const tagSets = [...new Set(named.map(({ tags }) => tags))];
    const otherNames = tagSets.flatMap((tags) =>
      ALIAS_KEYS.filter((key) => tags[key]).map((key) => tags[key]),
    );
    const { lat, lon } = roundPosition(middle);
    return {
      lat,
      lon,
      name,
      locality: localities.find((locality) => locality !== name) ?? "",
      isStreet,
      aliases: distinct([...otherNames, withDayInDigits(name)]),
      towns,
      doors: doorsOf(parts),
    };
  };

  return [
    ...streetParts(map).map((parts) => toEntry(parts, true)),
    ...landmarkParts(map).map((parts) => toEntry(parts, false)),
  ];
}
