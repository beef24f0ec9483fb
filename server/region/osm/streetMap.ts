export type TTags = Readonly<Record<string, string | undefined>>;

export const NO_TAGS: TTags = {};

export interface IMapWay {
  /** Indices into the node arrays. A way that refers to missing nodes is split at the gaps. */
  nodes: number[];
  tags: TTags;
}

/** A multipolygon relation, such as a square with a fountain in it. */
export interface IMapArea {
  outerWays: IMapWay[];
  innerWays: IMapWay[];
  tags: TTags;
}

/** An OpenStreetMap extract, read once and shared by every part of the import. */
export interface IStreetMap {
  lat: Float64Array;
  lon: Float64Array;
  /** By node index; untagged nodes are absent. */
  nodeTags: Map<number, TTags>;
  ways: IMapWay[];
  areas: IMapArea[];
  /** How many ways ran past the edge of the extract. */
  incompleteWayCount?: number;
}
