import type { TTags } from "./streetMap";

const FEATURE_KEYS = new Set(["highway", "railway", "barrier", "amenity"]);
const LANDMARK_KEYS = ["amenity", "shop", "tourism", "leisure", "historic", "place"];
const STATIONS = new Set(["station", "halt"]);

/** A named place that someone might give as where they are. */
export function isLandmark(tags: TTags): boolean {
  if (!tags.name) return false;
  return LANDMARK_KEYS.some((key) => tags[key]) || STATIONS.has(tags.railway ?? "");
}

/** Whether routing, address search or the list of ATMs has any use for a node or way. */
export function isKeptFeature(tags: TTags): boolean {
  for (const key in tags) if (FEATURE_KEYS.has(key) || key.startsWith("addr:")) return true;
  return isLandmark(tags);
}

/** Of the tags of a closed way or a multipolygon. */
export function isPedestrianArea(tags: TTags): boolean {
  return /^(pedestrian|footway)$/.test(tags.highway ?? "");
}
