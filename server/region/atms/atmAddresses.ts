import type { Position } from "@domain/geometry";

import { addressStreet, findFeatures, hasHouseNumber } from "../osm/features";
import type { IStreetMap, TTags } from "../osm/streetMap";
import { indexPositions } from "../positionIndex";
import { fold, tidy } from "../text";

/** Any farther, and the number is likely to be a neighbour's. */
const SAME_DOOR_M = 10;

export function streetAddress(tags: TTags): string {
  const street = addressStreet(tags);
  return street ? tidy(`${street} ${tags["addr:housenumber"] ?? ""}`) : "";
}

/** The nearest street, with a house number only where a door on that street is at hand. */
export function createAddressLookup(
  map: IStreetMap,
  streetNear: (position: Position) => string,
): (position: Position) => string {
  const doors = findFeatures(map, hasHouseNumber);
  const nearestDoors = indexPositions(doors);

  return (position) => {
    const street = streetNear(position);
    const door = nearestDoors(position, SAME_DOOR_M, Infinity)
      .map((index) => doors[index].tags)
      .find((tags) => !street || fold(addressStreet(tags) ?? "") === fold(street));
    return door ? streetAddress(door) : street;
  };
}
