import { createReadStream } from "node:fs";

import { InputError } from "@domain/inputError";
import { SaxesParser, type SaxesTagPlain } from "saxes";

import type { TOsmElement } from "./osmElement";

/** OpenStreetMap nests three deep, and Overpass adds member geometry below that. */
const MAX_DEPTH = 8;
const ELEMENT_DEPTH = 2;

function startElement({ name, attributes }: SaxesTagPlain): TOsmElement | undefined {
  // Editors keep deleted things in the files that they save.
  if (attributes.action === "delete" || attributes.visible === "false") return undefined;
  const id = Number(attributes.id);
  if (name === "way") return { type: "way", id, refs: [] };
  if (name === "relation") return { type: "relation", members: [] };
  if (name !== "node") return undefined;
  return { type: "node", id, lat: parseFloat(attributes.lat), lon: parseFloat(attributes.lon) };
}

function addChild(element: TOsmElement, { name, attributes }: SaxesTagPlain): void {
  if (name === "tag") {
    element.tags = Object.assign(element.tags ?? {}, { [attributes.k]: attributes.v });
  } else if (name === "nd" && element.type === "way") {
    element.refs.push(Number(attributes.ref));
  } else if (name === "member" && element.type === "relation") {
    const { type, ref, role } = attributes;
    element.members.push({ type, ref: Number(ref), role });
  }
}

export async function readXml(file: string, add: (element: TOsmElement) => void): Promise<void> {
  const parser = new SaxesParser();
  let depth = 0;
  let element: TOsmElement | undefined;

  parser.on("opentag", (tag) => {
    depth++;
    if (depth > MAX_DEPTH || (depth === 1 && tag.name !== "osm")) {
      throw new InputError("It is not OpenStreetMap XML.");
    }
    if (depth === ELEMENT_DEPTH) element = startElement(tag);
    else if (element) addChild(element, tag);
  });
  parser.on("closetag", () => {
    if (depth-- === ELEMENT_DEPTH && element) add(element);
  });

  for await (const text of createReadStream(file, "utf8")) parser.write(text);
  parser.close();
}
