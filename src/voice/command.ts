/** Spoken commands. Each has its synonyms and verb forms in every language. */
export const COMMANDS = [
  "repeat",
  "back",
  "help",
  "yes",
  "no",
  "next",
  "previous",
  "choose",
  "pause",
  "resume",
  "cancel",
  "whereAmI",
  "otherSide",
  "blocked",
  "atMachine",
  "cannotUseAtm",
  "boarded",
  "alighted",
  "withdraw",
  "repeatLast",
  "settings",
  "history",
  "home",
  "otherAmount",
  "delete",
  "debit",
  "credit",
  "walk",
  "transit",
  "map",
  "list",
  "searchAddress",
  "retry",
  "keepWaiting",
  "readScreen",
  "callBank",
  "signIn",
  "signOut",
  "more",
  "less",
  "skip",
] as const;
export type TCommand = (typeof COMMANDS)[number];

/** Something that the current screen offers. */
export interface IChoice {
  id: string;
  commands?: readonly TCommand[];
  /** Its label, and a row's street: saying one, or enough of one to tell, picks it. */
  names: readonly string[];
  /** Its place in a list, from 1, for "the second one". */
  position?: number;
  /** A card's last four digits. */
  digits?: string;
}

export interface IListeningContext {
  choices: readonly IChoice[];
  acceptsAmount: boolean;
}

export type TUnderstanding =
  | { intent: "amount"; euros: number }
  /** One of the context's choices, by command, name, position or digits. */
  | { intent: "choice"; id: string }
  /** A command that no choice of the context carries, or any command without a context. */
  | { intent: TCommand }
  /** Two readings fit, so the user is asked again. */
  | { intent: "ambiguous" }
  | { intent: "unknown" };
