import { InputError } from "@domain/inputError";
import { LANGUAGES, languageSchema } from "@domain/user";
import { understand } from "@voice/understanding/understand";
import { createInterface } from "node:readline";

/** Answers each `language<TAB>utterance` line of standard input with one JSON line. */
export async function runUnderstand(): Promise<void> {
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber += 1;
    if (line === "") continue;
    const [code, ...utterance] = line.split("\t");
    const language = languageSchema.safeParse(code.trim());
    if (!language.success || utterance.length === 0) {
      throw new InputError(
        `Line ${lineNumber}: expected a language (${LANGUAGES.join(", ")}), a tab and an utterance.`,
      );
    }
    console.log(JSON.stringify(understand(language.data, utterance.join(" "))));
  }
}
