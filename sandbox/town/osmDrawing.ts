import { writeFile } from "node:fs/promises";

import type { IPlane, IPoint } from "@domain/geometry";
import type { TTags } from "@server/region/osm/streetMap";

const LINES_PER_WRITE = 5000;

function escapeXml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function tagsXml(tags: TTags = {}): string {
  return Object.entries(tags)
    .map(([key, value]) => (value ? `<tag k="${escapeXml(key)}" v="${escapeXml(value)}"/>` : ""))
    .join("");
}

/** A map drawn in metres and saved as OpenStreetMap XML. Ways that share a point are joined. */
export class OsmDrawing {
  private readonly nodes = new Map<string, { id: number; point: IPoint; tags?: TTags }>();
  private readonly ways: string[] = [];

  constructor(private readonly plane: IPlane) {}

  node(point: IPoint, tags?: TTags): number {
    const key = `${point.x.toFixed(1)} ${point.y.toFixed(1)}`;
    const node = this.nodes.get(key) ?? { id: this.nodes.size + 1, point };
    if (tags) node.tags = { ...node.tags, ...tags };
    this.nodes.set(key, node);
    return node.id;
  }

  way(points: IPoint[], tags: TTags): void {
    const refs = points.map((point) => `<nd ref="${this.node(point)}"/>`).join("");
    this.ways.push(`<way id="${this.ways.length + 1}">${refs}${tagsXml(tags)}</way>`);
  }

  save(file: string): Promise<void> {
    return writeFile(file, this.chunks());
  }

  private *chunks(): Generator<string> {
    const lines: string[] = [];
    for (const line of this.lines()) {
      if (lines.push(line) === LINES_PER_WRITE) yield lines.splice(0).join("\n");
    }
    yield lines.join("\n");
  }

  private *lines(): Generator<string> {
    yield '<?xml version="1.0" encoding="UTF-8"?>';
    yield '<osm version="0.6">';
    for (const { id, point, tags } of this.nodes.values()) {
      const { lat, lon } = this.plane.toPosition(point);
      yield `<node id="${id}" lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${tagsXml(tags)}</node>`;
    }
    yield* this.ways;
    yield "</osm>";
  }
}
