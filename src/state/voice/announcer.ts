import { reportCrash } from "@services/crashReports";
import { isMicrophoneInUse } from "@services/listening/listen";
import { claimLoudspeaker, releaseLoudspeaker } from "@services/speech/loudspeaker";
import type { IAnnouncement, THapticPattern } from "@voice/announcement";
import type { IPhrase } from "@voice/phrase";
import { createAnnouncementQueue } from "@voice/queue/announcementQueue";
import { create } from "zustand";

import { isForReader, Playback, type IPlayable, type TTurnEnd } from "./playback";

interface IAnnouncer {
  isSpeaking: boolean;
  lastPhrase: IPhrase | null;
  lastPattern: THapticPattern | null;
  /** An iPhone is in a call. Meanwhile messages are only felt, and none is kept for later. */
  isLoudspeakerTaken: boolean;
}

export const useAnnouncer = create<IAnnouncer>(() => ({
  isSpeaking: false,
  lastPhrase: null,
  lastPattern: null,
  isLoudspeakerTaken: false,
}));

const HEARTBEAT_MS = 100;
const RELEASE_AFTER_QUIET_MS = 600;
const CHECK_CALL_EVERY_MS = 2000;
const LESSON_TOPIC = "patternLesson";

const playback = new Playback({
  onTurnEnd,
  onPhrase: (lastPhrase) => useAnnouncer.setState({ lastPhrase }),
  onPattern: (lastPattern) => useAnnouncer.setState({ lastPattern }),
  onLoudspeaker: (isTaken) => setFlag("isLoudspeakerTaken", isTaken),
});
const queue = createAnnouncementQueue<IPlayable>(playback);

/** Said in full since the last silence. */
let delivered: IAnnouncement[] = [];
/** A trip's message cut off by the talk button, or a screen's that could not be spoken. */
let unheard: IAnnouncement | null = null;
let waiters: { untilMs: number; isMet(nowMs: number): boolean; resolve(): void }[] = [];
let silenceListener: ((delivered: IAnnouncement[]) => void) | null = null;
let heartbeat: ReturnType<typeof setTimeout> | undefined;
let lastBusyMs = 0;
let lastCallCheckMs = 0;

function setFlag(name: "isSpeaking" | "isLoudspeakerTaken", value: boolean): void {
  if (useAnnouncer.getState()[name] !== value) useAnnouncer.setState({ [name]: value });
}

function onTurnEnd(id: number, announcement: IAnnouncement, how: TTurnEnd, nowMs: number): void {
  if (how === "delivered") delivered.push(announcement);
  unheard = how === "unspoken" && announcement.channel === "screen" ? announcement : null;
  if (how === "interrupted") queue.interrupted(id, nowMs);
  else queue.finished(id, nowMs);
  // Later, because a turn can end inside the call that started it, before the queue moves on.
  void Promise.resolve().then(() => settle(Date.now()));
}

function checkCall(nowMs: number): void {
  if (Math.abs(nowMs - lastCallCheckMs) < CHECK_CALL_EVERY_MS) return;
  lastCallCheckMs = nowMs;
  claimLoudspeaker(() => setFlag("isLoudspeakerTaken", false));
}

/** Tells everyone who waits on the queue where it stands. */
function settle(nowMs: number): void {
  const isIdle = queue.isIdle();
  setFlag("isSpeaking", playback.hasPhrase());
  const due = waiters.filter(({ untilMs, isMet }) => isMet(nowMs) || nowMs >= untilMs);
  waiters = waiters.filter((waiter) => !due.includes(waiter));
  for (const waiter of due) waiter.resolve();

  if (isSilent(nowMs) && delivered.length > 0) silenceListener?.(delivered.splice(0));
  if (!isSilent(nowMs) || isMicrophoneInUse()) lastBusyMs = nowMs;
  const { isLoudspeakerTaken } = useAnnouncer.getState();
  if (isLoudspeakerTaken && isIdle) checkCall(nowMs);

  clearTimeout(heartbeat);
  if (isLoudspeakerTaken || Math.abs(nowMs - lastBusyMs) < RELEASE_AFTER_QUIET_MS) {
    heartbeat = setTimeout(() => tickAnnouncer(Date.now()), HEARTBEAT_MS);
  } else {
    releaseLoudspeaker();
  }
}

/** Nothing is being said, waiting or vibrating. */
export function isSilent(nowMs: number): boolean {
  return queue.isIdle() && !playback.isVibrating(nowMs);
}

/** Timers freeze on a locked Android phone, so each location fix calls this too. */
export function tickAnnouncer(nowMs: number): void {
  playback.tick(nowMs);
  queue.tick(nowMs);
  settle(nowMs);
}

/** One message that cannot be composed must not silence the ones behind it. */
function guarded(announcement: IAnnouncement<IPlayable>): IAnnouncement<IPlayable> {
  return {
    ...announcement,
    compose(nowMs) {
      try {
        return announcement.compose(nowMs);
      } catch (error) {
        reportCrash(error);
        return null;
      }
    },
  };
}

export function announce(announcement: IAnnouncement<IPlayable>): void {
  const nowMs = Date.now();
  // The reader has its own queue, and the user may long since have skipped what it was saying.
  if (isForReader(announcement)) playback.releaseReader();
  queue.add(guarded(announcement), nowMs);
  tickAnnouncer(nowMs);
}

export function dropAnnouncements(matches: (announcement: IAnnouncement) => boolean): void {
  const nowMs = Date.now();
  if (unheard && matches(unheard)) unheard = null;
  delivered = delivered.filter((announcement) => !matches(announcement));
  queue.drop(matches, nowMs);
  tickAnnouncer(nowMs);
}

/** Stops what is being said. Waiting instructions and warnings are kept: a kerb is still there. */
export function hush(): void {
  const cut = playback.current();
  dropAnnouncements(
    (announcement) =>
      announcement === cut ||
      announcement.priority === "screen" ||
      announcement.priority === "ambient",
  );
  unheard = cut?.repeatsIfCut && cut.channel === "trip" ? cut : null;
}

/** Says again the message that the user has just missed, if there is one. */
export function repeatUnheard(): void {
  const missed = unheard;
  unheard = null;
  if (missed) announce(missed);
}

function waitUntil(isMet: (nowMs: number) => boolean, maxWaitMs: number): Promise<void> {
  return new Promise((resolve) => {
    const nowMs = Date.now();
    waiters.push({ untilMs: nowMs + maxWaitMs, isMet, resolve });
    tickAnnouncer(nowMs);
  });
}

/** Settles when everything has been said or handed to the vibrator, or after `maxWaitMs`. */
export function whenQuiet(maxWaitMs: number): Promise<void> {
  return waitUntil(() => queue.isIdle(), maxWaitMs);
}

/** Like `whenQuiet`, and also waits out the last pulse, which a microphone would hear. */
export function whenSilent(maxWaitMs: number): Promise<void> {
  return waitUntil(isSilent, maxWaitMs);
}

/** Names a pattern and plays it, in any mode, in place of the one being tried. */
export function tryPattern(pattern: THapticPattern, phrase: IPhrase): void {
  hush();
  announce({
    topic: LESSON_TOPIC,
    priority: "screen",
    channel: "screen",
    compose: () => ({ pattern, phrase, isLesson: true }),
  });
}

export function deferAmbientAnnouncements(isDeferred: boolean): void {
  const nowMs = Date.now();
  queue.deferAmbient(isDeferred, nowMs);
  tickAnnouncer(nowMs);
}

/** The listener gets the announcements that were given in full before each silence. */
export function onSilence(listener: (delivered: IAnnouncement[]) => void): void {
  silenceListener = listener;
}

export function readerFinished(text: string): void {
  playback.releaseReader(text);
  tickAnnouncer(Date.now());
}

/** Back to how the app starts, with no timer left running. */
export function resetAnnouncer(): void {
  useAnnouncer.setState(useAnnouncer.getInitialState());
  playback.reset();
  dropAnnouncements(() => true);
  clearTimeout(heartbeat);
}
