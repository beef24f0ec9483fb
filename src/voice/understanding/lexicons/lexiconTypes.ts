import type { TCommand } from "../../command";

export const ROLES = [
  /** Articles, prepositions and the app's nouns. Beside one, a bare number is no amount. */
  "link",
  /** Greetings, thanks and hesitation, which change nothing. */
  "filler",
  /** "I would like", "give me", "please": these tell asking for a sum from talking about one. */
  "request",
  "euro",
  /** Makes a number something other than a plain sum of euros: cents, dollars, "at least". */
  "qualifier",
  /** No answer, number or row, whatever its words: "one second", "no idea", "los dos". */
  "doubt",
  "without",
  "negation",
] as const;
export type TRole = (typeof ROLES)[number];

/**
 * Each string is a comma-separated list of patterns. In a pattern, `a|b` is either word and a
 * closing `?` makes the slot optional. The longest phrase that fits wins.
 */
export interface ILexicon {
  /** The first pattern is the plain wording that the app tells the user to say. */
  commands: Record<TCommand, string>;
  roles: Record<TRole, string>;
  /** The only words that may stand around a bare yes. "Si puedo" and "is it okay" agree to nothing. */
  aroundYes: { before: string; after: string };
  /** Words that turn a yes and its action into a question: "okay, can I cancel". */
  hedges: string;
  /** Words that open an aside after an amount: "for the taxi", "without a receipt". */
  asides: string;
  /** Words that, said alone, ask to hear it again. */
  puzzled: string;
  /** From "first". */
  ordinals: readonly string[];
  last: string;
}
