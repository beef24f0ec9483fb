import type { Language } from "@domain/user";

import type { IChoice } from "../command";
import { perLanguage } from "./perLanguage";
import { isArticle, isNegative, isPolite, means, segment, type TSegment } from "./segments";

interface ILabel {
  /** The whole label, to be compared with a whole utterance. */
  exact: string;
  words: ReadonlySet<string>;
  /** "Without stairs" is not picked by "stairs". The "No," of "No, keep it" does not count. */
  isDenial: boolean;
  /** "Yes, cancel" is not picked by "cancel". */
  needsYes: boolean;
}

/** Verb forms and plurals differ only after this many letters: "cambiar", "cambia", "cambie". */
const SHORTEST_STEM = 4;
const LONGEST_ENDING = 2;
const MAX_REMEMBERED_LABELS = 500;

const remembered = perLanguage(() => new Map<string, ILabel>());

function readLabel(language: Language, name: string): ILabel {
  const labels = remembered(language);
  const known = labels.get(name);
  if (known) return known;
  const segments = segment(language, name);
  const words = wordsIn(segments);
  const startsWithAnswer = segments[1]?.kind === "pause";
  const label = {
    exact: words.join(" "),
    words: new Set(words),
    isDenial: isDenial(segments.slice(startsWithAnswer ? 2 : 0)),
    needsYes: startsWithAnswer && means(segments[0], "yes"),
  };
  if (labels.size >= MAX_REMEMBERED_LABELS) labels.clear();
  labels.set(name, label);
  return label;
}

function wordsIn(segments: readonly TSegment[]): string[] {
  return segments.flatMap((part) => (part.kind === "pause" ? [] : part.words));
}

function isDenial(segments: readonly TSegment[]): boolean {
  return segments.some((part) => isNegative(part) || part.kind === "without");
}

/** The choices whose whole label was said, with nothing around it but politeness. */
export function byExactLabel(
  language: Language,
  said: readonly TSegment[],
  choices: readonly IChoice[],
): IChoice[] {
  const isCore = (part: TSegment): boolean => !isPolite(part) && part.kind !== "pause";
  const cores = said.map(isCore);
  const [firstCore, lastCore] = [cores.indexOf(true), cores.lastIndexOf(true)];
  const labels = choices.map(({ names }) => names.map((name) => readLabel(language, name).exact));
  // A label may itself begin or end with a polite word, so the longest reading is tried first.
  for (let start = 0; start <= Math.max(firstCore, 0); start++) {
    for (let end = said.length; end > (lastCore < 0 ? said.length - 1 : lastCore); end--) {
      const text = wordsIn(said.slice(start, end)).join(" ");
      const found = choices.filter((_choice, index) => text && labels[index].includes(text));
      if (found.length > 0) return found;
    }
  }
  return [];
}

/** The choices whose label holds every telling word that was said; of those, the closest. */
export function byLabelWords(
  language: Language,
  said: readonly TSegment[],
  choices: readonly IChoice[],
): IChoice[] {
  const meant = said.filter(
    (part) =>
      part.kind !== "pause" &&
      !isPolite(part) &&
      !isArticle(part) &&
      !means(part, "yes") &&
      !means(part, "choose"),
  );
  const strong = meant.filter((part) => part.kind !== "link");
  const telling = strong.length > 0 ? strong : meant.filter(({ words }) => words[0].length > 4);
  if (telling.length === 0 || telling.every(isNegative)) return [];
  const saysYes = said.some((part) => means(part, "yes"));

  const scores = choices.map(({ names }) => {
    const labels = names
      .map((name) => readLabel(language, name))
      .filter((label) => label.isDenial === isDenial(said) && (saysYes || !label.needsYes));
    const words = labels.flatMap((label) => [...label.words]);
    if (!telling.every((part) => isAmong(part, words))) return 0;
    return 1 + wordsIn(meant).filter((word) => words.includes(word)).length;
  });
  const best = Math.max(1, ...scores);
  return choices.filter((_choice, index) => scores[index] === best);
}

function isAmong(part: TSegment, words: readonly string[]): boolean {
  if (part.kind !== "number") {
    return part.words.every((said) => words.some((word) => sharesStem(said, word)));
  }
  return words.includes(part.digits) || part.words.every((said) => words.includes(said));
}

function sharesStem(a: string, b: string): boolean {
  const stem = Math.max(SHORTEST_STEM, a.length - LONGEST_ENDING, b.length - LONGEST_ENDING);
  return a === b || (a.length >= stem && b.startsWith(a.slice(0, stem)));
}
