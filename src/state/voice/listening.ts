import type { Language } from "@domain/user";
import { isInBackground } from "@services/foreground";
import {
  closeMicrophone,
  listen,
  type TListeningFailure,
  type TListeningOutcome,
} from "@services/listening/listen";
import { playSound } from "@services/sounds";
import { claimLoudspeaker } from "@services/speech/loudspeaker";
import type { IAnnouncement } from "@voice/announcement";
import type { IChoice, IListeningContext } from "@voice/command";
import type { TPhraseKey } from "@voice/phrase";
import { prepareToUnderstand, understand } from "@voice/understanding/understand";
import { commandWord, vocabulary } from "@voice/understanding/vocabulary";
import { create } from "zustand";

import { isSignedIn } from "../account/sessionStore";
import { localize } from "../localize";
import { useSettings } from "../settings";
import {
  announce,
  deferAmbientAnnouncements,
  hush,
  isSilent,
  repeatUnheard,
  whenQuiet,
  whenSilent,
} from "./announcer";
import { useAssistive } from "./assistive";
import {
  askMicrophonePermission,
  checkMicrophone,
  commandRecogniser,
  markRecogniserMissing,
  useVoiceSupport,
} from "./support";

/** What the current screen can be told. */
interface IVoiceTarget {
  choices: IChoice[];
  onChoice(id: string): void;
  onAmount?(euros: number): void;
  /** Gets whatever is not a choice. */
  onDictation?(text: string): void;
}

/** `off`: the talk button can only explain why it cannot listen. */
export const useListening = create<{ status: "off" | "idle" | "listening" }>(() => ({
  status: "off",
}));

/** What opened the microphone. The less the user asked for it, the less the app says back. */
type TOpener = "button" | "prompt" | "direction";

/** A reply on this topic invites another try. One on the other ends the exchange. */
const RETRY_TOPIC = "listen.retry";
const NOTICE_TOPIC = "listen.notice";
const MAX_MISSES = 2;
/** After that, directions open no window until the user speaks again, so a walk has no beeps. */
const MAX_UNANSWERED_DIRECTIONS = 2;
const LONGEST_WAIT_FOR_QUIET_MS = 20_000;

const FRESH_CYCLE = {
  opener: null as TOpener | null,
  isButtonWaiting: false,
  isForbidden: false,
  misses: 0,
  unansweredDirections: 0,
  hasExplainedSilence: false,
  /** Prompts open no window after a failure, or each would end in the same apology. */
  hasFailed: false,
};
let cycle = { ...FRESH_CYCLE };
let target: IVoiceTarget | null = null;

/** Advice that points to Settings is no use until sign-in and setup are done. */
function inSettings(advice: TPhraseKey): TPhraseKey {
  const isReachable = isSignedIn() && useSettings.getState().isSetUp;
  return isReachable ? advice : "listen.notYet";
}

/** Why the app cannot listen, as the message that says so. */
function obstacle(): TPhraseKey | null {
  if (cycle.isForbidden) return "listen.notDuringPin";
  if (useVoiceSupport.getState().microphone === "denied") return "listen.microphoneOff";
  if (useSettings.getState().interactionMode === "haptic") return inSettings("listen.commandsOff");
  const found = commandRecogniser();
  if (found === "unknown") return "listen.failed";
  if (found === "missing") return inSettings("listen.noRecogniser");
  if (found === "needsConsent") return inSettings("listen.needsConsent");
  return null;
}

function canListen(): boolean {
  return (
    obstacle() === null && useVoiceSupport.getState().microphone === "granted" && !isInBackground()
  );
}

/** Closes the microphone if it may no longer be open, and shows where things stand. */
export function refreshListening(): void {
  if (!canListen()) closeMicrophone();
  const status = cycle.opener ? "listening" : obstacle() ? "off" : "idle";
  if (status !== useListening.getState().status) useListening.setState({ status });
}

/** The button may have cut off a direction for nothing, so that is said again first. */
function reply(topic: string, key: TPhraseKey, heardIn?: Language): void {
  repeatUnheard();
  const values = heardIn && { help: commandWord(heardIn, "help") };
  announce({
    topic,
    priority: "screen",
    channel: "screen",
    compose: () => ({ phrase: localize(key, values) }),
  });
}

function context(): IListeningContext {
  return { choices: target?.choices ?? [], acceptsAmount: target?.onAmount !== undefined };
}

function miss(opener: TOpener, key: TPhraseKey, language: Language): void {
  // After a direction it was most likely a passer-by.
  if (opener === "direction") return;
  cycle.misses += 1;
  if (cycle.misses <= MAX_MISSES) return reply(RETRY_TOPIC, key, language);
  cycle.misses = 0;
  reply(NOTICE_TOPIC, "listen.givingUp");
}

function obey(action: () => void): void {
  cycle.misses = 0;
  cycle.unansweredDirections = 0;
  closeMicrophone(() => claimLoudspeaker(() => playSound("heard")));
  action();
}

function hearWords(text: string, opener: TOpener, language: Language): void {
  if (!target) return;
  const { onChoice, onAmount, onDictation } = target;
  const meaning = understand(language, text, context());
  if (meaning.intent === "choice") return obey(() => onChoice(meaning.id));
  if (meaning.intent === "amount" && onAmount) return obey(() => onAmount(meaning.euros));
  if (onDictation) return obey(() => onDictation(text));
  if (meaning.intent === "ambiguous") return miss(opener, "listen.ambiguous", language);
  miss(opener, meaning.intent === "unknown" ? "listen.notUnderstood" : "listen.notHere", language);
}

function hearNothing(kind: "silence" | "noise", opener: TOpener, language: Language): void {
  if (opener === "button" && kind === "noise") return miss(opener, "listen.noise", language);
  cycle.misses = 0;
  if (opener === "button") {
    reply(NOTICE_TOPIC, "listen.silence");
  } else if (opener === "prompt" && !cycle.hasExplainedSilence) {
    cycle.hasExplainedSilence = true;
    reply(NOTICE_TOPIC, "listen.whenReady");
  }
}

async function explainFailure(
  kind: TListeningFailure,
  opener: TOpener,
  language: Language,
): Promise<void> {
  if (kind === "noLanguage") markRecogniserMissing(language);
  if (kind === "notAllowed") await checkMicrophone();
  if (opener === "direction") return;
  cycle.hasFailed = true;
  reply(NOTICE_TOPIC, obstacle() ?? (kind === "offline" ? "listen.offline" : "listen.failed"));
}

function onOutcome(outcome: TListeningOutcome, language: Language): void {
  const opener = cycle.opener ?? "direction";
  cycle.opener = null;
  refreshListening();
  const { kind } = outcome;
  if (kind === "words") hearWords(outcome.text, opener, language);
  else if (kind === "silence" || kind === "noise") hearNothing(kind, opener, language);
  else if (kind !== "closed") void explainFailure(kind, opener, language);
  deferAmbientAnnouncements(false);
}

function openWindow(opener: TOpener): void {
  const found = commandRecogniser();
  if (typeof found === "string" || !canListen()) return;
  const { language, recogniser } = found;
  cycle.opener = opener;
  listen({
    recogniser,
    vocabulary: vocabulary(language, context()),
    onOutcome: (outcome) => onOutcome(outcome, language),
  });
  prepareToUnderstand(language, context());
  refreshListening();
  deferAmbientAnnouncements(cycle.opener !== null);
}

/** Opens a window after a prompt. With a screen reader on, only the button does. */
export function listenAfter(delivered: IAnnouncement[]): void {
  if (cycle.opener || cycle.isButtonWaiting || cycle.hasFailed || !target) return;
  if (useAssistive.getState().isScreenReaderOn) return;
  const prompts = delivered.filter(
    ({ topic, priority }) => topic !== NOTICE_TOPIC && priority !== "ambient",
  );
  if (prompts.some(({ topic }) => !topic.startsWith("guide"))) {
    openWindow("prompt");
  } else if (prompts.length > 0 && cycle.unansweredDirections < MAX_UNANSWERED_DIRECTIONS) {
    cycle.unansweredDirections += 1;
    openWindow("direction");
  }
}

async function listenWhenQuiet(): Promise<void> {
  if (useVoiceSupport.getState().microphone === "unasked") {
    reply(NOTICE_TOPIC, "listen.askingMicrophone");
    await whenQuiet(LONGEST_WAIT_FOR_QUIET_MS);
    if (!(await askMicrophonePermission())) reply(NOTICE_TOPIC, "listen.microphoneOff");
  }
  await whenSilent(LONGEST_WAIT_FOR_QUIET_MS);
  cycle.isButtonWaiting = false;
  if (isSilent(Date.now()) && !cycle.opener) openWindow("button");
}

/** The talk button: one press interrupts speech and listens. A doubled press changes nothing. */
export function pressTalk(): void {
  cycle = { ...cycle, misses: 0, unansweredDirections: 0, hasFailed: false };
  if (cycle.opener) cycle.opener = "button";
  if (cycle.opener || cycle.isButtonWaiting) return;
  const reason = obstacle();
  // Set first, or the silence after `hush` would open a window of its own.
  cycle.isButtonWaiting = reason === null;
  hush();
  if (!reason) return void listenWhenQuiet();
  reply(NOTICE_TOPIC, reason);
}

export function setVoiceTarget(next: IVoiceTarget | null): void {
  target = next;
}

/** Nobody should be able to say their PIN into the phone. */
export function setListeningForbidden(isForbidden: boolean): void {
  cycle.isForbidden = isForbidden;
  refreshListening();
}

/** Back to how the app starts. */
export function resetListening(): void {
  closeMicrophone();
  cycle = { ...FRESH_CYCLE };
  refreshListening();
}
