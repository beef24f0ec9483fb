import { createHash, randomUUID } from "node:crypto";
import { mkdir, open, readdir, readFile, rename, rm } from "node:fs/promises";
import { join } from "node:path";

import { InputError } from "@domain/inputError";
import { unzipSync, zipSync } from "fflate";

import { isMissingFile, messageOf } from "./inputFile";

/** Raise it whenever a part changes its layout or its meaning. */
const FORMAT_VERSION = 1;
/** A region is one file, so that one rename replaces all of it or none. */
const REGION_FILE = "region.zip";
const UNFINISHED_PREFIX = ".unfinished-region-";
const MANIFEST = "manifest.json";
const PART_NAMES = [
  "atms.json",
  "walk.bin",
  "timetable.json",
  "addresses.json",
  "tiles.json",
] as const;

export type TRegionParts = Record<(typeof PART_NAMES)[number], Uint8Array>;

interface IManifest {
  formatVersion: number;
  checksum: string;
}

export const toJsonPart = (value: unknown): Uint8Array => Buffer.from(JSON.stringify(value));

export const fromJsonPart = <T>(part: Uint8Array): T => JSON.parse(new TextDecoder().decode(part));

function checksumOf(parts: TRegionParts): string {
  const hash = createHash("sha256");
  for (const name of PART_NAMES) hash.update(parts[name]);
  return hash.digest("hex");
}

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
  const manifest: IManifest = { formatVersion: FORMAT_VERSION, checksum: checksumOf(parts) };
  const bytes = zipSync({ [MANIFEST]: toJsonPart(manifest), ...parts }, { level: 0 });
  const unfinished = join(dir, UNFINISHED_PREFIX + randomUUID());
  try {
    await mkdir(dir, { recursive: true });
    const file = await open(unfinished, "wx");
    try {
      await file.writeFile(bytes);
      await file.sync();
      await rename(unfinished, join(dir, REGION_FILE));
    } finally {
      await file.close();
      await rm(unfinished, { force: true });
    }
  } catch (error) {
    throw cannotWrite(dir, error);
  }
  return bytes.length;
}

export async function readRegionFile(dir: string): Promise<TRegionParts> {
  const fault = (what: string): InputError =>
    new InputError(`The region in ${dir} ${what}. Import it again.`);
  try {
    const files = unzipSync(await readFile(join(dir, REGION_FILE)));
    const { formatVersion, checksum } = fromJsonPart<IManifest>(files[MANIFEST]);
    if (formatVersion !== FORMAT_VERSION) {
      throw fault(`has format ${formatVersion}, and this version reads ${FORMAT_VERSION}`);
    }
    const parts = files as TRegionParts;
    if (checksumOf(parts) !== checksum) throw fault("is damaged");
    return parts;
  } catch (error) {
    if (error instanceof InputError) throw error;
    if (isMissingFile(error)) {
      throw new InputError(`There is no region in ${dir}. Build one with the import command.`);
    }
    throw fault(`cannot be read (${messageOf(error)})`);
  }
}
