import { Asset } from "expo-asset";

import ARCHIVE from "@assets/map/tiles.zip";

/** scripts/bundleMap.ts writes it. It is an asset of the build, so reading it needs no network. */
export async function readArchive(): Promise<Uint8Array | null> {
  const { localUri, uri } = await Asset.fromModule(ARCHIVE).downloadAsync();
  return new Uint8Array(await (await fetch(localUri ?? uri)).arrayBuffer());
}
