import { bankText } from "@domain/atm";
import { ATM_PROMPT_CODES, type AtmStep } from "@domain/atmEvent";
import type { Reservation } from "@domain/reservation";
import type { Language } from "@domain/user";
import { whatIsKnown } from "@voice/describe/atm";
import { phrase, sentences, verbatim, type IPhrase } from "@voice/phrase";

import type { TMachineReport, TMachineSession } from "./machineSession";

type TVisit = Pick<Reservation, "atm" | "cardType">;

/** The card is named by its kind alone: its digits are not for a loudspeaker in the street. */
function describeStep(language: Language, step: AtmStep, { cardType }: TVisit): IPhrase {
  return phrase(
    language,
    step === "insertCard" ? `machine.insertCard.${cardType}` : `machine.${step}`,
  );
}

function ownWords(language: Language, report: TMachineReport, visit: TVisit): IPhrase | null {
  if (report.kind === "step" && report.step) return describeStep(language, report.step, visit);
  const code = report.kind === "prompt" && ATM_PROMPT_CODES.find((known) => known === report.code);
  if (!code) return null;
  return phrase(
    language,
    code === "wrongCard" ? `machine.wrongCard.${visit.cardType}` : `machine.${code}`,
  );
}

/** Null when there is nothing to say. The summary, not the machine, reports that cash was taken. */
export function describeReport(
  language: Language,
  report: TMachineReport,
  visit: TVisit,
): IPhrase | null {
  if (report.kind === "result" && report.code === "cashTaken") return null;
  const message = sentences(
    ownWords(language, report, visit) ?? verbatim(report.text.trim()),
    report.showsMoney && phrase(language, "machine.showsMoney"),
  );
  return message.text ? message : null;
}

/** The machine's last words, and the step that it still waits for when they were about something else. */
export function describeCurrent(
  language: Language,
  { latest, step }: TMachineSession,
  visit: TVisit,
): IPhrase | null {
  if (!latest) return null;
  const isOwed = step === "takeCard" || step === "takeCash" || (step !== null && latest.showsMoney);
  const message = sentences(
    describeReport(language, latest, visit),
    isOwed && latest.kind !== "step" && describeStep(language, step, visit),
  );
  return message.text ? message : phrase(language, "machine.waiting");
}

/** Before the machine has spoken: it waits for the card, unless it is known not to work. */
export function describeIdle(language: Language, visit: TVisit): IPhrase {
  const { status } = visit.atm;
  return status === "available"
    ? describeStep(language, "insertCard", visit)
    : phrase(language, `trip.offer.${status}`);
}

/** What to do now, and where the part is as far as the bank has said. */
export function describeHelp(language: Language, session: TMachineSession, visit: TVisit): IPhrase {
  if (!session.latest && visit.atm.status !== "available") return describeIdle(language, visit);
  const step = session.step ?? (session.card === "inMachine" ? null : "insertCard");
  if (step === null || session.error) {
    return sentences(
      describeCurrent(language, session, visit),
      phrase(language, "machine.help.stay"),
    );
  }
  const whereabouts = session.help ?? bankText(visit.atm, "description", language);
  return sentences(
    describeStep(language, step, visit),
    whereabouts ? verbatim(whereabouts) : phrase(language, `machine.help.${step}`),
    step === "enterPin" &&
      phrase(language, `machine.keypad.${whatIsKnown(visit.atm, "hasPhysicalKeypad")}`),
  );
}
