import { stat } from "node:fs/promises";

import { InputError } from "@domain/inputError";

const BYTES_PER_MB = 1024 * 1024;

interface IInputFile {
  /** How messages name the file, such as "map file". */
  kind: string;
  path: string;
  maxMb: number;
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function isMissingFile(error: unknown): boolean {
  return (error as NodeJS.ErrnoException).code === "ENOENT";
}

/** Runs `read` on an operator's file. Whatever goes wrong becomes one message that names it. */
export async function readInputFile<T>(
  { kind, path, maxMb }: IInputFile,
  read: () => Promise<T>,
): Promise<T> {
  try {
    const stats = await stat(path);
    if (stats.isDirectory()) throw new InputError("It is a folder.");
    if (stats.isFile() && stats.size === 0) throw new InputError("It is empty.");
    if (stats.size > maxMb * BYTES_PER_MB) throw new InputError(`It is larger than ${maxMb} MB.`);
    return await read();
  } catch (error) {
    if (isMissingFile(error)) throw new InputError(`The ${kind} ${path} does not exist.`);
    const cause =
      error instanceof InputError
        ? error.message
        : `It is damaged, cut short or in another format (${messageOf(error)}).`;
    throw new InputError(`Cannot use the ${kind} ${path}. ${cause}`, { cause: error });
  }
}
