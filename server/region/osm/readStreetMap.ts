import { InputError } from "@domain/inputError";

import { readInputFile } from "../inputFile";
import { readPbf } from "./readPbf";
import { readXml } from "./readXml";
import type { IStreetMap } from "./streetMap";
import { StreetMapBuilder } from "./streetMapBuilder";

const FORMATS = [
  { name: /\.pbf$/i, read: readPbf, maxMb: 512 },
  { name: /\.(osm|xml)$/i, read: readXml, maxMb: 4096 },
];

export async function readStreetMap(file: string): Promise<IStreetMap> {
  const format = FORMATS.find(({ name }) => name.test(file));
  if (!format) throw new InputError(`The map file ${file} must end in .osm.pbf or .osm.`);

  return readInputFile({ kind: "map file", path: file, maxMb: format.maxMb }, async () => {
    const builder = new StreetMapBuilder();
    await format.read(file, (element) => builder.add(element));
    const map = builder.finish();
    if (!map.ways.some((way) => way.tags.highway)) throw new InputError("It has no streets.");
    return map;
  });
}
