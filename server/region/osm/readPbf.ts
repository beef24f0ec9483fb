import { createReadStream } from "node:fs";
import { pipeline } from "node:stream/promises";

import { OSMTransform } from "osm-pbf-parser-node";

import type { TOsmElement } from "./osmElement";

/** About one block. With more, the parser builds elements faster than they can be thrown away. */
const CHUNK_BYTES = 64 * 1024;

export async function readPbf(file: string, add: (element: TOsmElement) => void): Promise<void> {
  await pipeline(
    // The parser throws from `write` on a damaged file. Fed by an iterator, that rejects the
    // pipeline; piped from a stream, it would be an uncaught exception.
    createReadStream(file, { highWaterMark: CHUNK_BYTES })[Symbol.asyncIterator](),
    new OSMTransform({ withTags: true }, { readableHighWaterMark: 1 }),
    async (blocks: AsyncIterable<(TOsmElement | { type?: undefined })[]>) => {
      for await (const block of blocks) {
        // The file's header is the one item without a type.
        for (const item of block) if (item.type) add(item);
      }
    },
  );
}
