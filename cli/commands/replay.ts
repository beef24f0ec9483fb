import { once } from "node:events";
import { open } from "node:fs/promises";

import { positionSchema } from "@domain/geometry";
import { InputError } from "@domain/inputError";
import { routeSchema } from "@domain/route";
import { DEFAULT_PREFERENCES, preferencesSchema } from "@domain/user";
import { replayWalk } from "@guidance/replay";
import { z } from "zod";

const walkSchema = z.object({
  route: routeSchema,
  settings: preferencesSchema.partial(),
  fixes: z.array(
    positionSchema.extend({
      atMs: z.number(),
      accuracyM: z.number(),
      speedMps: z.number().nullish(),
      headingDeg: z.number().nullish(),
    }),
  ),
});

/** Prints one array of cues for each line of the file. */
export async function runReplay(file: string): Promise<void> {
  const handle = await open(file).catch((error: Error) => {
    throw new InputError(`Cannot read ${file}: ${error.message}`);
  });
  if ((await handle.stat()).isDirectory()) throw new InputError(`${file} is a folder.`);
  let lineNumber = 0;
  for await (const line of handle.readLines()) {
    lineNumber++;
    if (line.trim() === "") continue;
    const { route, settings, fixes } = parseWalk(line, `${file}, line ${lineNumber}`);
    const preferences = { ...DEFAULT_PREFERENCES, ...settings };
    const cues = replayWalk({ route, settings: () => preferences }, fixes);
    if (!process.stdout.write(`${JSON.stringify(cues)}\n`)) await once(process.stdout, "drain");
  }
}

function parseWalk(line: string, place: string): z.infer<typeof walkSchema> {
  try {
    return walkSchema.parse(JSON.parse(line));
  } catch (error) {
    if (error instanceof SyntaxError) throw new InputError(`${place}: not JSON.`);
    if (!(error instanceof z.ZodError)) throw error;
    const [{ path, message }] = error.issues;
    throw new InputError(`${place}: ${path.join(".")}: ${message}`);
  }
}
