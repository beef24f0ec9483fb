import type { Language } from "@domain/user";
import { readFileSync } from "node:fs";

interface IGroup {
  [name: string]: string | IGroup;
}

function flatten(group: IGroup, prefix: string): [string, string][] {
  return Object.entries(group).flatMap(([name, value]): [string, string][] =>
    typeof value === "string" ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );
}

/** Every text of a language, by its dotted key. */
export function textsOf(language: Language): Map<string, string> {
  const file = readFileSync(`assets/translations/${language}.json`, "utf8");
  return new Map(flatten(JSON.parse(file), ""));
}
