import type { TTags } from "@server/region/osm/streetMap";

import { oppositeSide, type TSide } from "../walkway";

/** The keys that a pavement can override, each with the keys that do so, the most particular first. */
function overridesOn(side: TSide): { key: string; overrides: string[] }[] {
  const prefixes = [`sidewalk:${side}:`, "sidewalk:both:", "sidewalk:"];
  return ["surface", "smoothness", "wheelchair", "bicycle"].map((key) => ({
    key,
    overrides: prefixes.map((prefix) => prefix + key),
  }));
}

const OVERRIDES = { left: overridesOn("left"), right: overridesOn("right") };

export function pavementTag(tags: TTags, side: TSide): string | undefined {
  const own = tags[side === "left" ? "sidewalk:left" : "sidewalk:right"] ?? tags["sidewalk:both"];
  if (own) return own;
  if (tags.sidewalk === side || tags.sidewalk === "both") return "yes";
  return tags.sidewalk === oppositeSide(side) ? "no" : tags.sidewalk;
}

/** The road's tags as they hold for one side, where `sidewalk:left:surface` overrides `surface`. */
export function tagsOfSide(tags: TTags, side: TSide, hasOwnSurface: boolean): TTags {
  let own = tags;
  for (const { key, overrides } of OVERRIDES[side]) {
    const override = overrides.find((other) => tags[other] !== undefined);
    const isOnlyTheRoads = key === "bicycle" || (hasOwnSurface && key !== "wheelchair");
    if (override) own = { ...own, [key]: tags[override] };
    else if (isOnlyTheRoads && tags[key]) own = { ...own, [key]: undefined };
  }
  return own;
}
