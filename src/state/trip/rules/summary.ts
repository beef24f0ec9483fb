import type { Language } from "@domain/user";
import { phrase, sentences, verbatim, type IPhrase, type TPhraseKey } from "@voice/phrase";

import type { TOutcome } from "../tripStore";
import type { TMachineSession } from "./machineSession";

export interface IEndingFacts {
  outcome: TOutcome;
  /** False when time ran out while the server could not be reached. */
  isConfirmed: boolean;
  /** The user had been told of another ending before the bank reported the cash. */
  isCorrection: boolean;
  machine: TMachineSession;
}

function headline({ outcome, isConfirmed, isCorrection }: IEndingFacts): TPhraseKey {
  if (!isConfirmed) return "summary.unconfirmedExpiry";
  return isCorrection ? "summary.completedAfterAll" : `summary.${outcome}`;
}

function aboutMoney({ outcome, isConfirmed, machine }: IEndingFacts): TPhraseKey | null {
  if (outcome === "completed") return null;
  if (machine.wasCashOffered) return "summary.money.inDoubt";
  return isConfirmed ? "summary.money.noneReported" : "summary.money.unknown";
}

function aboutCard({ outcome, machine }: IEndingFacts): TPhraseKey | null {
  const card = machine.card ?? (outcome === "completed" ? "unknown" : null);
  return card && `summary.card.${card}`;
}

/** Two endings with the same key tell the user the same thing. */
export function endingKey(facts: IEndingFacts): string {
  return [facts.outcome, facts.isConfirmed, aboutMoney(facts), aboutCard(facts)].join();
}

export function offersBankCall({ outcome, isConfirmed, machine }: IEndingFacts): boolean {
  const isCardMissing = machine.card !== null && machine.card !== "withCustomer";
  if (outcome === "completed") return machine.card === "kept" || machine.card === "inMachine";
  return outcome === "failed" || !isConfirmed || isCardMissing || machine.wasCashOffered;
}

/** Says only what the bank has said about the card and the money, and never the amount. */
export function describeEnding(
  language: Language,
  facts: IEndingFacts,
  givesReason: boolean,
): IPhrase {
  const say = (key: TPhraseKey | null | false): IPhrase | null =>
    key ? phrase(language, key) : null;
  const reason = givesReason && facts.outcome !== "completed" && facts.machine.error?.text;
  const isBankCallOffered = offersBankCall(facts);
  return sentences(
    say(headline(facts)),
    reason ? verbatim(reason) : null,
    say(aboutCard(facts)),
    say(aboutMoney(facts)),
    say(isBankCallOffered && "summary.callBank"),
    say(!isBankCallOffered && facts.outcome === "expired" && "summary.reserveAgain"),
  );
}
