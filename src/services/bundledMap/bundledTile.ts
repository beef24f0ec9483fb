import { mapTileSchema, type MapTile } from "@domain/mapTile";
import { strFromU8, unzipSync } from "fflate";

import { readArchive } from "./archive";

let archive: Promise<Uint8Array | null> | undefined;

/** Null for a tile that this build does not carry. Only the tile asked for is unpacked. */
export async function bundledTile(x: number, y: number): Promise<MapTile | null> {
  const bytes = await (archive ??= readArchive());
  const wanted = `${x}/${y}`;
  const file = bytes && unzipSync(bytes, { filter: ({ name }) => name === wanted })[wanted];
  return file ? mapTileSchema.parse(JSON.parse(strFromU8(file))) : null;
}
