import { InputError } from "@domain/inputError";

import { NumberList } from "../numberList";
import { indexIds, NOT_FOUND } from "./idIndex";
import { isKeptFeature, isPedestrianArea } from "./keptFeatures";
import type { IOsmNode, IOsmRelation, IOsmWay, TOsmElement } from "./osmElement";
import { NO_TAGS, type IMapArea, type IMapWay, type IStreetMap, type TTags } from "./streetMap";

/** As a hash table. Plain objects in thousands of shapes make every look at a tag slow. */
function asTable(tags: TTags): TTags {
  return Object.assign(Object.create(null), tags);
}

/**
 * Gathers elements in one pass and in any order. Until `finish` it cannot tell which nodes and
 * ways will be needed, so it holds them all, as plain numbers.
 */
export class StreetMapBuilder {
  private readonly nodeIds = new NumberList();
  private readonly nodeLats = new NumberList();
  private readonly nodeLons = new NumberList();
  private readonly nodeTags = new Map<number, TTags>();
  private readonly wayIds = new NumberList();
  private readonly wayEnds = new NumberList();
  private readonly wayRefs = new NumberList();
  private readonly keptWayTags = new Map<number, TTags>();
  private readonly relations: IOsmRelation[] = [];

  add(element: TOsmElement): void {
    if (element.type === "node") this.addNode(element);
    else if (element.type === "way") this.addWay(element);
    else this.addRelation(element);
  }

  finish(): IStreetMap {
    const findNode = indexIds(this.nodeIds.view());
    const findWay = indexIds(this.wayIds.view());
    const [wayEnds, wayRefs] = [this.wayEnds.view(), this.wayRefs.view()];
    const kept = new Renumbering(this.nodeIds.length);
    const incompleteWays = new Set<number>();

    const piecesOf = (way: number): IMapWay[] => {
      const tags = this.keptWayTags.get(way) ?? NO_TAGS;
      const runs: number[][] = [[]];
      for (let at = wayEnds[way - 1] ?? 0; at < wayEnds[way]; at++) {
        const node = findNode(wayRefs[at]);
        if (node === NOT_FOUND) runs.push([]);
        else runs[runs.length - 1].push(node);
      }
      if (runs.length > 1) incompleteWays.add(way);
      return runs
        .filter((run) => run.length > 1)
        .map((run) => ({ nodes: run.map((node) => kept.keep(node)), tags }));
    };

    const toArea = ({ members, tags = NO_TAGS }: IOsmRelation): IMapArea => {
      const ringsOf = (isInner: boolean): IMapWay[] =>
        members
          .filter(({ type, role }) => type === "way" && (role === "inner") === isInner)
          .map(({ ref }) => findWay(ref))
          .flatMap((way) => (way === NOT_FOUND ? [] : piecesOf(way)));
      return { outerWays: ringsOf(false), innerWays: ringsOf(true), tags };
    };

    const ways = [...this.keptWayTags.keys()].flatMap(piecesOf);
    const areas = this.relations.map(toArea).filter((area) => area.outerWays.length > 0);
    const nodeTags = new Map<number, TTags>();
    for (const [node, tags] of this.nodeTags) {
      if (kept.has(node) || isKeptFeature(tags)) nodeTags.set(kept.keep(node), asTable(tags));
    }
    const lat = kept.pick(this.nodeLats.view());
    const lon = kept.pick(this.nodeLons.view());
    return { lat, lon, nodeTags, ways, areas, incompleteWayCount: incompleteWays.size };
  }

  private addNode({ id, lat, lon, tags }: IOsmNode): void {
    if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
      throw new InputError(`Node ${id} has no valid position.`);
    }
    if (tags) this.nodeTags.set(this.nodeIds.length, tags);
    this.nodeIds.push(id);
    this.nodeLats.push(lat);
    this.nodeLons.push(lon);
  }

  private addWay({ id, refs, tags }: IOsmWay): void {
    if (tags && isKeptFeature(tags)) this.keptWayTags.set(this.wayIds.length, asTable(tags));
    this.wayIds.push(id);
    for (const ref of refs) this.wayRefs.push(ref);
    this.wayEnds.push(this.wayRefs.length);
  }

  private addRelation(relation: IOsmRelation): void {
    const { tags } = relation;
    if (tags?.type === "multipolygon" && isPedestrianArea(tags)) this.relations.push(relation);
  }
}

/** Numbers the nodes that are kept from 0, in the order that they are first used. */
class Renumbering {
  private readonly newIndex: Int32Array;
  private readonly oldIndex = new NumberList();

  constructor(count: number) {
    this.newIndex = new Int32Array(count).fill(NOT_FOUND);
  }

  has(node: number): boolean {
    return this.newIndex[node] !== NOT_FOUND;
  }

  keep(node: number): number {
    if (!this.has(node)) {
      this.newIndex[node] = this.oldIndex.length;
      this.oldIndex.push(node);
    }
    return this.newIndex[node];
  }

  pick(values: Float64Array): Float64Array {
    const picked = this.oldIndex.view().slice();
    for (let at = 0; at < picked.length; at++) picked[at] = values[picked[at]];
    return picked;
  }
}
