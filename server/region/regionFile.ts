import { randomUUID } from "node:crypto";
import { mkdir, open, readdir, rename, rm, writeFile, type FileHandle } from "node:fs/promises";
import { join } from "node:path";
import { crc32 } from "node:zlib";

import { InputError } from "@domain/inputError";

import { isMissingFile, messageOf } from "./inputFile";

/** Raise it whenever a part changes its layout or its meaning. */
const FORMAT_VERSION = 2;
/** A region is one file, so that one rename replaces all of it or none. */
const REGION_FILE = "region.bin";
const UNFINISHED_PREFIX = ".unfinished-region-";
/** The file starts with its manifest, as JSON padded to this size. The parts follow in order. */
const MANIFEST_BYTES = 1024;
const PART_NAMES = ["atms", "walk", "timetable", "addresses", "tiles"] as const;

type TRegionParts = Record<(typeof PART_NAMES)[number], Uint8Array>;

interface IManifest {
  formatVersion: number;
  parts: { length: number; checksum: number }[];
}

export const toJsonPart = (value: unknown): Uint8Array => Buffer.from(JSON.stringify(value));

export const fromJsonPart = <T>(part: Uint8Array): T => JSON.parse(new TextDecoder().decode(part));

function cannotWrite(dir: string, error: unknown): InputError {
  return new InputError(`Cannot write the region to ${dir} (${messageOf(error)}).`);
}

/** The folder must be new, empty or a region already. */
export async function checkRegionFolder(dir: string): Promise<void> {
  const names = await readdir(dir).catch((error): string[] => {
    if (isMissingFile(error)) return [];
    throw cannotWrite(dir, error);
  });
  if (names.includes(REGION_FILE) || names.every((name) => name.startsWith(UNFINISHED_PREFIX))) {
    return;
  }
  throw new InputError(`${dir} holds other files and is not a region. Choose a new folder.`);
}

/** Returns the size of the file. */
export async function writeRegionFile(dir: string, parts: TRegionParts): Promise<number> {
  const bodies = PART_NAMES.map((name) => parts[name]);
  const manifest: IManifest = {
    formatVersion: FORMAT_VERSION,
    parts: bodies.map((body) => ({ length: body.length, checksum: crc32(body) })),
  };
  const head = JSON.stringify(manifest).padEnd(MANIFEST_BYTES);
  const unfinished = join(dir, UNFINISHED_PREFIX + randomUUID());
  try {
    await mkdir(dir, { recursive: true });
    const file = await open(unfinished, "wx");
    await writeFile(file, [head, ...bodies])
      .then(() => file.sync())
      .finally(() => file.close());
    await rename(unfinished, join(dir, REGION_FILE));
  } catch (error) {
    // If the folder is out of reach, there is nothing to clear up and the first error says why.
    await rm(unfinished, { force: true }).catch(() => undefined);
    throw cannotWrite(dir, error);
  }
  return bodies.reduce((sum, body) => sum + body.length, MANIFEST_BYTES);
}

/** Each part gets a buffer of its own, which typed arrays can use without a copy. */
async function readNext(file: FileHandle, length: number): Promise<Uint8Array> {
  const { buffer, bytesRead } = await file.read(Buffer.allocUnsafeSlow(length));
  return buffer.subarray(0, bytesRead);
}

export async function readRegionFile(dir: string): Promise<TRegionParts> {
  const fault = (what: string): InputError =>
    new InputError(`The region in ${dir} ${what}. Import it again.`);
  let file: FileHandle | undefined;
  try {
    file = await open(join(dir, REGION_FILE));
    const manifest = fromJsonPart<IManifest>(await readNext(file, MANIFEST_BYTES));
    if (manifest.formatVersion !== FORMAT_VERSION) {
      throw fault(`has format ${manifest.formatVersion}, and this release reads ${FORMAT_VERSION}`);
    }
    const parts: Partial<TRegionParts> = {};
    for (const [index, name] of PART_NAMES.entries()) {
      const { length, checksum } = manifest.parts[index];
      parts[name] = await readNext(file, length);
      if (crc32(parts[name]) !== checksum) throw fault("is damaged");
    }
    return parts as TRegionParts;
  } catch (error) {
    if (error instanceof InputError) throw error;
    if (isMissingFile(error)) {
      throw new InputError(`There is no region in ${dir}. Build one with the import command.`);
    }
    throw fault(
      error instanceof SyntaxError ? "is damaged" : `cannot be read (${messageOf(error)})`,
    );
  } finally {
    await file?.close();
  }
}
