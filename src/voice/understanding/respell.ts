import type { Language } from "@domain/user";

type TRespelling = readonly [heard: RegExp, standard: string];

const RESPELLINGS: Partial<Record<Language, readonly TRespelling[]>> = {
  eu: [
    // Northern Basque multiplies its twenties aloud, and others say "three twenty" as one word.
    [/\bh?iru(?:r?e?tan h?|h)og[eo]i/gi, "hirurogei"],
    [/\blau(?:r?e?tan h?|h)og[eo]i/gi, "laurogei"],
    // "Berrehun" and "hirurehun" lend their r to other hundreds.
    [/(sei|zazpi|zortzi|bederatzi)r(?=eh?un)/gi, "$1"],
    // "Eta" wears down to "da" after an n.
    [/(eh?un) ?da (?=h?[ao]|be|h?iru|la)/gi, "$1 eta "],
    // "Hogeiko bat" is "a twenty".
    [/(geiko|hamarreko|\de?ko) bat\b/gi, "$1"],
    // "50eko" is "of 50", and "ehuneko" is "per cent" unless a banknote follows.
    [/(\d|\behun(?=eko billete))-?e?koa?\b/gi, "$1"],
  ],
  // Only its accent tells "I took out" from the order "saque".
  es: [[/\b(?:saqu|retir|reserv)é(?![a-z])/gi, "he sacado"]],
  // "Sent", I hear, sounds like "cent".
  ca: [[/\bsent(?= euros)/gi, "cent"]],
  en: [
    [/\btenner\b/gi, "ten euros"],
    [/(hundred) '?n'? /gi, "$1 and "],
  ],
};

/** Rewrites the forms of a number that only the words around them reveal. */
export function respell(language: Language, utterance: string): string {
  return (RESPELLINGS[language] ?? []).reduce(
    (text, [heard, standard]) => text.replace(heard, standard),
    utterance,
  );
}
