import type { Language } from "@domain/user";

import type { IChoice, IListeningContext, TCommand, TUnderstanding } from "../command";
import { euros } from "../measures";
import { isHedgedYes, isPlainYes, isPuzzled } from "./agreement";
import { findAmount } from "./amount";
import { byExactLabel, byLabelWords } from "./labels";
import { has, isArticle, isNegative, means, segment, type TSegment } from "./segments";
import { commandWord } from "./vocabulary";

const AMBIGUOUS: TUnderstanding = { intent: "ambiguous" };
const UNKNOWN: TUnderstanding = { intent: "unknown" };
const NO_SCREEN: IListeningContext = { choices: [], acceptsAmount: true };

/** Anything longer is a conversation that the microphone overheard. */
const MAX_UTTERANCE_LENGTH = 240;
/** These do no harm when misheard, so a few unknown words may surround them. */
const HARMLESS: readonly TCommand[] = ["help", "repeat", "whereAmI", "withdraw"];
const MAX_STRAY_WORDS = 2;
/** Asked instead of stated, these are "where am I". */
const REPORTS: readonly TCommand[] = ["atMachine", "boarded", "alighted"];
/** Each gives way to any other command said with it: "yes, cancel", "choose debit". */
const WEAKEST_FIRST: readonly TCommand[] = ["yes", "choose"];

/** What the user meant. Without a context, any amount or command is reported as such. */
export function understand(
  language: Language,
  utterance: string,
  context: IListeningContext = NO_SCREEN,
): TUnderstanding {
  if (utterance.length > MAX_UTTERANCE_LENGTH) return UNKNOWN;
  const said = segment(language, utterance);
  const meaning = interpretAll(language, said, context);
  const command = commandOf(meaning, context.choices);
  const isQuestion = /[?¿]/.test(utterance);
  if (command === "yes" && (isQuestion || isHedgedYes(language, said))) return AMBIGUOUS;
  const isReport = REPORTS.some((report) => report === command);
  return isQuestion && isReport ? byCommands(["whereAmI"], context.choices) : meaning;
}

function commandOf(meaning: TUnderstanding, choices: readonly IChoice[]): string | undefined {
  if (meaning.intent !== "choice") return meaning.intent;
  return choices.find(({ id }) => id === meaning.id)?.commands?.[0];
}

/** Builds the language's tables and reads the screen's labels, so that no answer waits for that. */
export function prepareToUnderstand(language: Language, context: IListeningContext): void {
  const amount = euros(language, 12_000).speech;
  for (const sample of [amount, commandWord(language, "yes")])
    understand(language, sample, context);
}

function interpretAll(
  language: Language,
  said: readonly TSegment[],
  context: IListeningContext,
): TUnderstanding {
  const labelled = pick(byExactLabel(language, said, context.choices));
  if (labelled) return labelled;
  if (isPuzzled(language, said)) return byCommands(["repeat"], context.choices);
  if (has(said, "doubt")) return UNKNOWN;
  if (said.some(isNegative)) return interpretNegative(language, said, context.choices);
  const amount = context.acceptsAmount ? findAmount(language, said) : null;
  return amount ?? interpret(language, said, context.choices);
}

function interpret(
  language: Language,
  said: readonly TSegment[],
  choices: readonly IChoice[],
): TUnderstanding {
  // "Sí, adelante" is a yes wherever one is awaited, though "adelante" alone is "next".
  const agreed = isPlainYes(language, said) ? pick(carriers("yes", choices)) : null;
  if (agreed) return agreed;

  const commands = commandsIn(said, choices);
  const strays = said.filter(isStray).length;
  const row = strays === 0 ? byRow(said, commands, choices) : null;
  if (row) return row;

  const isHarmless = commands.every((command) => HARMLESS.includes(command));
  const isRambling = commands[0] === "yes" && !isPlainYes(language, said);
  const extras = strays + said.filter(isReference).length + Number(isRambling);
  const isCommand = commands.length > 0 && extras <= (isHarmless ? MAX_STRAY_WORDS : 0);
  const commanded = isCommand ? byCommands(commands, choices) : null;
  if (commanded?.intent === "choice" && extras === 0) return commanded;
  return pick(byLabelWords(language, said, choices)) ?? commanded ?? UNKNOWN;
}

/** A sentence with a "no" in it is never a yes, and never does what it denies. */
function interpretNegative(
  language: Language,
  said: readonly TSegment[],
  choices: readonly IChoice[],
): TUnderstanding {
  const refusals = choices.filter((choice) => !choice.commands?.includes("yes"));
  const rest = said.filter((part) => !isNegative(part));
  const commands = commandsIn(rest, choices);
  if (rest.some((part) => means(part, "yes"))) return AMBIGUOUS;

  const isPlain = !rest.some((part) => isStray(part) || isReference(part));
  if (isPlain && commands.length === 0) {
    const answer = commandsIn(said.filter(isNegative), choices)[0] ?? "no";
    return byCommands([answer], refusals);
  }
  const isAnswerFirst = said[0].kind === "command" && !said.slice(1).some(isNegative);
  const isCorrection = isAnswerFirst && said[1]?.kind === "pause";
  if (isPlain && commands.length === 1 && commands[0] === "cancel") {
    const keep = carriers("no", refusals);
    const alsoCancels = keep.some((choice) => choice.commands?.includes("cancel"));
    return alsoCancels && !isCorrection ? AMBIGUOUS : byCommands(["no"], refusals);
  }
  if (!isCorrection || commands.includes("cancel")) {
    const answers = isAnswerFirst ? carriers("no", refusals) : [];
    return (
      pick(byLabelWords(language, said, refusals)) ??
      pick(byLabelWords(language, rest, answers)) ??
      UNKNOWN
    );
  }
  // "No, the second one."
  return interpret(language, rest, refusals);
}

function isStray(part: TSegment): boolean {
  return part.kind === "unknown" || part.kind === "qualifier" || part.kind === "without";
}

function isReference(part: TSegment): boolean {
  return part.kind === "ordinal" || (part.kind === "number" && !isArticle(part));
}

/** The distinct commands that were said, each in the sense that the screen offers. */
function commandsIn(said: readonly TSegment[], choices: readonly IChoice[]): TCommand[] {
  const senses = said.flatMap((part) => {
    if (part.kind !== "command") return [];
    return part.senses.find((sense) => carriers(sense, choices).length > 0) ?? part.senses[0];
  });
  return WEAKEST_FIRST.reduce(
    (commands, weak) => (commands.length > 1 ? commands.filter((one) => one !== weak) : commands),
    [...new Set(senses)],
  );
}

/** A choice whose own command it is comes before one that merely accepts it as well. */
function carriers(command: TCommand, choices: readonly IChoice[]): IChoice[] {
  const own = choices.filter((choice) => choice.commands?.[0] === command);
  return own.length > 0 ? own : choices.filter((choice) => choice.commands?.includes(command));
}

function byCommands(commands: readonly TCommand[], choices: readonly IChoice[]): TUnderstanding {
  const [first, ...others] = commands;
  const agreeing = carriers(first, choices).filter((choice) =>
    others.every((command) => choice.commands?.includes(command)),
  );
  return pick(agreeing) ?? (others.length > 0 ? AMBIGUOUS : { intent: first });
}

/** "The second one", "number two", "the debit card ending in one two three four". */
function byRow(
  said: readonly TSegment[],
  commands: readonly TCommand[],
  choices: readonly IChoice[],
): TUnderstanding | null {
  if (has(said, "euro")) return null;
  const kinds = commands.filter((command) => !WEAKEST_FIRST.includes(command));
  const isOneARow = kinds.length === 0 && !said.some(isReference);
  const references = said.filter((part) => isReference(part) || (isOneARow && isArticle(part)));
  const rows = rowsMeant(references, choices);
  if (rows.length === 0) return null;
  const agreeing = rows.filter((row) => kinds.every((kind) => row.commands?.includes(kind)));
  return pick(agreeing) ?? AMBIGUOUS;
}

function rowsMeant(references: readonly TSegment[], choices: readonly IChoice[]): IChoice[] {
  const [first] = references;
  if (!first) return [];
  if (first.kind === "ordinal") {
    if (references.length > 1) return [];
    const last = Math.max(...choices.map((choice) => choice.position ?? 0));
    const position = first.position === "last" ? last : first.position;
    return choices.filter((choice) => choice.position === position);
  }
  const digits = references.map((part) => (part.kind === "number" ? part.digits : "?")).join("");
  const position = references.length === 1 && first.kind === "number" ? first.value : null;
  return choices.filter((choice) => choice.digits === digits || choice.position === position);
}

function pick(found: readonly IChoice[]): TUnderstanding | null {
  if (found.length === 0) return null;
  return found.length === 1 ? { intent: "choice", id: found[0].id } : AMBIGUOUS;
}
