import type { Position } from "@domain/geometry";

import type { IStreetMap, TTags } from "./streetMap";

/** A tagged node, or a way reduced to its centre. */
export interface IFeature extends Position {
  tags: TTags;
}

export function positionOf(map: IStreetMap, node: number): Position {
  return { lat: map.lat[node], lon: map.lon[node] };
}

function meanAt(values: Float64Array, nodes: number[]): number {
  return nodes.reduce((sum, node) => sum + values[node], 0) / nodes.length;
}

export function findFeatures(map: IStreetMap, matches: (tags: TTags) => boolean): IFeature[] {
  const features: IFeature[] = [];
  for (const [node, tags] of map.nodeTags) {
    if (matches(tags)) features.push({ lat: map.lat[node], lon: map.lon[node], tags });
  }
  for (const { nodes, tags } of map.ways) {
    if (!matches(tags)) continue;
    const corners = nodes[0] === nodes.at(-1) ? nodes.slice(1) : nodes;
    features.push({ lat: meanAt(map.lat, corners), lon: meanAt(map.lon, corners), tags });
  }
  return features;
}

/** The street of an address; villages without street names use the place's. */
export function addressStreet(tags: TTags): string | undefined {
  return tags["addr:street"] ?? tags["addr:place"];
}

export function hasHouseNumber(tags: TTags): boolean {
  return Boolean(tags["addr:housenumber"] && addressStreet(tags));
}

/** To about 10 cm, which keeps stored files small. */
export function roundPosition({ lat, lon }: Position): Position {
  return { lat: Math.round(lat * 1e6) / 1e6, lon: Math.round(lon * 1e6) / 1e6 };
}
