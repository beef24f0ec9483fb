import type { TTags } from "./streetMap";

export interface IOsmNode {
  type: "node";
  id: number;
  lat: number;
  lon: number;
  tags?: TTags;
}

export interface IOsmWay {
  type: "way";
  id: number;
  refs: number[];
  tags?: TTags;
}

export interface IOsmRelation {
  type: "relation";
  members: { type: string; ref: number; role: string }[];
  tags?: TTags;
}

export type TOsmElement = IOsmNode | IOsmWay | IOsmRelation;
