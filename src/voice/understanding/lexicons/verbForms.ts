/** Each verb alone and with each pronoun joined to it, as one slot of a pattern: "pon|ponme". */
export function withPronouns(verbs: string, pronouns: string): string {
  const endings = ["", ...pronouns.split("|")];
  return verbs
    .split("|")
    .flatMap((verb) => endings.map((ending) => verb + ending))
    .join("|");
}
