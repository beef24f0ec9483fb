import type { Language } from "@domain/user";

import { COMMANDS, type TCommand } from "../command";
import { ca } from "./lexicons/ca";
import { en } from "./lexicons/en";
import { es } from "./lexicons/es";
import { eu } from "./lexicons/eu";
import { gl } from "./lexicons/gl";
import { ROLES, type ILexicon, type TRole } from "./lexicons/lexiconTypes";
import { perLanguage } from "./perLanguage";
import { wordsOf } from "./tokens";

export const LEXICONS: Record<Language, ILexicon> = { es, ca, eu, gl, en };

export type TMeaning =
  | { kind: TRole }
  /** A phrase may have several senses. The screen decides between them. */
  | { kind: "command"; senses: TCommand[] }
  | { kind: "ordinal"; position: number | "last" };

export interface IPhraseNode {
  meaning?: TMeaning;
  next?: Map<string, IPhraseNode>;
}

export function patternsOf(list: string): string[] {
  return list.split(",").map((pattern) => pattern.trim());
}

/** Every phrase of a language, as a tree of words. */
export const phraseTree = perLanguage((language): IPhraseNode => {
  const { commands, roles, ordinals, last } = LEXICONS[language];
  const root: IPhraseNode = {};
  const ends = (list: string): IPhraseNode[] =>
    patternsOf(list).flatMap((pattern) => addPattern(root, pattern));

  for (const kind of ROLES) for (const node of ends(roles[kind])) node.meaning = { kind };
  ordinals.forEach((list, index) => {
    for (const node of ends(list)) node.meaning = { kind: "ordinal", position: index + 1 };
  });
  for (const node of ends(last)) node.meaning = { kind: "ordinal", position: "last" };
  for (const command of COMMANDS) {
    for (const node of ends(commands[command])) {
      const others = node.meaning?.kind === "command" ? node.meaning.senses : [];
      node.meaning = { kind: "command", senses: [...others, command] };
    }
  }
  return root;
});

/** Returns the nodes at which the pattern's phrases end. */
function addPattern(root: IPhraseNode, pattern: string): IPhraseNode[] {
  return pattern.split(/\s+/).reduce(
    (nodes, slot) => {
      const alternatives = slot.replace("?", "").split("|").map(wordsOf);
      const extended = nodes.flatMap((node) =>
        alternatives.map((words) => words.reduce(childOf, node)),
      );
      return slot.endsWith("?") ? [...nodes, ...extended] : extended;
    },
    [root],
  );
}

function childOf(node: IPhraseNode, word: string): IPhraseNode {
  node.next ??= new Map();
  const child = node.next.get(word) ?? {};
  node.next.set(word, child);
  return child;
}
