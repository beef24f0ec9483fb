import type { AtmFact } from "@domain/atm";

import { findFeatures, roundPosition, type IFeature } from "../osm/features";
import type { IStreetMap, TTags } from "../osm/streetMap";
import { tidy } from "../text";
import { streetAddress } from "./atmAddresses";
import { statedFacts, type IAtmList, type TListedAtm } from "./listedAtm";

const FACT_TAGS: Partial<Record<AtmFact, string>> = { stepFree: "wheelchair", indoor: "indoor" };

function hasAtm(tags: TTags): boolean {
  return tags.amenity === "atm" || (tags.amenity === "bank" && tags.atm === "yes");
}

function mappedFact(tags: TTags, fact: AtmFact): boolean | undefined {
  const key = FACT_TAGS[fact];
  const value = key && tags[key];
  return value === "yes" || value === "no" ? value === "yes" : undefined;
}

function toAtm(feature: IFeature): TListedAtm {
  const { tags } = feature;
  const position = roundPosition(feature);
  // A branch's hours say nothing about the machine in its wall.
  const hours = tags.amenity === "atm" && tags.opening_hours;
  return {
    id: `map_${Math.round(position.lat * 1e6)}_${Math.round(position.lon * 1e6)}`,
    ...position,
    address: streetAddress(tags),
    status: "available",
    ...statedFacts((fact) => mappedFact(tags, fact)),
    ...(hours && { hours: tidy(hours) }),
  };
}

export function findMapAtms(map: IStreetMap): IAtmList {
  const atms = findFeatures(map, hasAtm).map(toAtm);
  return {
    atms: [...new Map(atms.map((atm) => [atm.id, atm])).values()],
    notes: ["These are the map's ATMs, of any bank. Only the sandbox accepts this region."],
  };
}
