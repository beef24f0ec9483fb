import { LANGUAGES } from "@domain/user";
import { findMisspellings } from "@test/spelling";
import { textsOf } from "@test/translationTexts";
import { readdirSync, readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";

const SOURCE_FOLDERS = ["cli", "domain", "sandbox", "scripts", "server", "src"];
const SIDES = {
  en: { left: /\bleft\b/, right: /\bright\b/ },
  es: { left: /izquierd/, right: /derech/ },
  ca: { left: /esquerr/, right: /\bdret/ },
  eu: { left: /ezker/, right: /eskuin|eskuma/ },
  gl: { left: /esquerd/, right: /dereit/ },
};
/** English "left" and "right" that are no direction. */
const NOT_A_SIDE =
  /\bright (now|away)\b|\b(is|all) right\b|\b(\}|minutes?|time|has|have) left\b|\} left\b/g;

const english = textsOf("en");

function placeholders(text: string) {
  return [...new Set([...text.matchAll(/%\{(\w+)(?::f)?\}/g)].map((match) => match[1]))].sort();
}

function sidesIn(language: keyof typeof SIDES, text: string) {
  const plain = text
    .toLowerCase()
    .replace(NOT_A_SIDE, "")
    .replace(/%\{.*?\}/g, "");
  return plain.split(/\s+/).flatMap((word) => {
    if (SIDES[language].left.test(word)) return ["left"];
    return SIDES[language].right.test(word) ? ["right"] : [];
  });
}

function readSources() {
  const files = SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: "utf8" }).map((file) => `${folder}/${file}`),
  );
  return [...files, ...readdirSync(".")]
    .filter((file) => /\.tsx?$/.test(file) && !/\.test\./.test(file))
    .map((file) => readFileSync(file, "utf8"))
    .join("\n");
}

describe.each(LANGUAGES)("the %s texts", (language) => {
  const texts = textsOf(language);
  const keysWhere = (isFaulty: (text: string, key: string) => boolean) =>
    [...texts].filter(([key, text]) => isFaulty(text, key)).map(([key, text]) => `${key}: ${text}`);

  it("have the same keys as English", () => {
    expect([...texts.keys()].sort()).toEqual([...english.keys()].sort());
  });

  it("have the same placeholders as English", () => {
    const differs = (text: string, key: string) => {
      // A singular may spell its number out: "pauso bat".
      const names = (of: string) =>
        placeholders(of).filter((name) => name !== "count" || !key.endsWith(".one"));
      return names(text).join() !== names(english.get(key) ?? "").join();
    };
    expect(keysWhere(differs)).toEqual([]);
  });

  it("have no empty text, stray space or broken placeholder", () => {
    const isBroken = (text: string) =>
      /^$|^\s|\s$| {2}|[{}]/.test(text.replace(/%\{\w+(:f)?\}/g, "x"));
    expect(keysWhere(isBroken)).toEqual([]);
  });

  it("give every plural its singular", () => {
    const lacksOne = (_text: string, key: string) =>
      key.endsWith(".one") && !texts.has(key.replace(/one$/, "other"));
    const lacksOther = (text: string, key: string) =>
      key.endsWith(".other") &&
      text.includes("%{count") &&
      !texts.has(key.replace(/other$/, "one"));
    expect([...keysWhere(lacksOne), ...keysWhere(lacksOther)]).toEqual([]);
  });

  it("name left and right as English does, and as their keys do", () => {
    const isSwapped = (text: string, key: string) => {
      const sides = sidesIn(language, text);
      const named = /(?:\.l|L)eft/.test(key) ? "left" : /(?:\.r|R)ight/.test(key) ? "right" : null;
      const contradictsKey = named !== null && sides.length > 0 && !sides.includes(named);
      return contradictsKey || sides.join() !== sidesIn("en", english.get(key) ?? "").join();
    };
    expect(keysWhere(isSwapped)).toEqual([]);
  });

  it("are spelt correctly", async () => {
    expect(await findMisspellings(language, [...texts.values()])).toEqual([]);
  });
});

it("attaches no Basque suffix to a placeholder", () => {
  expect([...textsOf("eu").values()].filter((text) => /\}-?[a-z]/.test(text))).toEqual([]);
});

it("has no text that the code never uses", () => {
  const sources = readSources();
  // A key may also be completed at run time, as in `refusal.${code}`.
  const templates = [...sources.matchAll(/`(\w+\.(?:[\w.]|\$\{[^}]*\})*)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{[^}]*\}/g, "[\\w.]+")}$`),
  );
  // Outside the app, a group is read whole from the file, and its texts are taken by name.
  const isTakenByName = ([group, name]: string[]) =>
    ["sandboxBank", "system"].includes(group) &&
    new RegExp(`\\b(${name}|${name.replace(/Help$/, "")})\\b`).test(sources);
  const isUsed = (key: string) =>
    sources.includes(`"${key}"`) ||
    templates.some((template) => template.test(key)) ||
    isTakenByName(key.split("."));
  const unused = [...english.keys()].filter(
    (key) => !isUsed(key) && !isUsed(key.replace(/\.(zero|one|other)$/, "")),
  );
  expect(unused).toEqual([]);
});
