import type { Language } from "@domain/user";
import {
  canInterruptReader,
  interruptReader,
  sayWithReader,
} from "@services/assistive/screenReader";
import { isInBackground } from "@services/foreground";
import { playPattern } from "@services/haptics";
import { closeMicrophone } from "@services/listening/listen";
import { LONGEST_SOUND_MS, playSound } from "@services/sounds";
import { claimLoudspeaker } from "@services/speech/loudspeaker";
import { speak, stopSpeaking } from "@services/speech/speak";
import { voiceStatus } from "@services/speech/voices";
import type {
  IAnnouncement,
  IAnnouncementOutput,
  IUtterance,
  THapticPattern,
  TSound,
} from "@voice/announcement";
import type { IPhrase } from "@voice/phrase";
import { REST_BETWEEN_PATTERNS_MS } from "@voice/queue/pulses";

import { useSettings } from "../settings";
import { useAssistive } from "./assistive";

export interface IPlayable extends IUtterance {
  /** The user asked to feel it, so it vibrates in every mode. */
  isLesson?: boolean;
}

export type TTurnEnd = "delivered" | "interrupted" | "unspoken";

interface IPlaybackListener {
  onTurnEnd(id: number, announcement: IAnnouncement, how: TTurnEnd, nowMs: number): void;
  onPhrase(phrase: IPhrase): void;
  onPattern(pattern: THapticPattern): void;
  onLoudspeaker(isTaken: boolean): void;
}

interface ITurn {
  id: number;
  startMs: number;
  announcement: IAnnouncement;
  content: IPlayable;
  voice: "preparing" | "starting" | "speaking" | "reader" | "over";
  /** When `preparing` and `starting` give up, and when `reader` and `over` end the turn. */
  untilMs: number;
  pulses: "held" | "due" | "played";
  how: TTurnEnd;
}

const WAIT_FOR_SPEECH_MS = 4000;
const PAUSE_AFTER_INTERRUPTION_MS = 800;
/** Half the pace of a slow voice, so that the watchdog never cuts real speech. */
const SLOWEST_MS_PER_CHARACTER = 140;
/** TalkBack does not say when it has finished. */
const READER_MS_PER_CHARACTER = 55;
/** A direction or a prompt waits no longer than this for a reader that cannot be stopped. */
const WAIT_FOR_READER_MS = 4000;
const LONGEST_PATTERN_MS = 6000;

/** Spanish sounds are the nearest to Basque, Catalan and Galician. The announcer says so. */
function voiceLanguage(language: Language): Language {
  return language !== "en" && voiceStatus(language) === "missing" ? "es" : language;
}

function isReaderInUse(): boolean {
  return useAssistive.getState().isScreenReaderOn && !isInBackground();
}

export function isForReader(announcement: IAnnouncement): boolean {
  return announcement.channel === "screen" && isReaderInUse();
}

/**
 * Plays one turn of the queue: pulses, cue and voice. It sets no timers, which freeze on a locked
 * Android phone, and moves on only through the engines' callbacks and `tick`.
 */
export class Playback implements IAnnouncementOutput<IPlayable> {
  private turn: ITurn | null = null;
  private pulsesEndMs = 0;
  private hasSpeechFailed = false;

  constructor(private readonly listener: IPlaybackListener) {}

  start(id: number, content: IPlayable, announcement: IAnnouncement, nowMs: number): void {
    const turn: ITurn = {
      id,
      startMs: nowMs,
      announcement,
      content,
      voice: "preparing",
      untilMs: nowMs + WAIT_FOR_SPEECH_MS,
      pulses: "held",
      how: "delivered",
    };
    this.turn = turn;
    closeMicrophone(this.during(turn, (laterMs) => this.begin(turn, laterMs)));
  }

  stop(): void {
    const voice = this.turn?.voice;
    this.turn = null;
    if (voice === "starting" || voice === "speaking") stopSpeaking();
  }

  canStop(nowMs: number): boolean {
    const turn = this.turn;
    if (turn?.voice !== "reader" || canInterruptReader()) return true;
    return nowMs - turn.startMs >= WAIT_FOR_READER_MS;
  }

  deadlineMs({ phrase }: IPlayable): number {
    const speechMs = (phrase?.speech.length ?? 0) * SLOWEST_MS_PER_CHARACTER;
    const slowness = 1 / Math.min(1, useSettings.getState().speechRate);
    return WAIT_FOR_SPEECH_MS + Math.max(speechMs * slowness, LONGEST_PATTERN_MS);
  }

  tick(nowMs: number): void {
    const turn = this.turn;
    if (!turn) return;
    if ((turn.voice === "preparing" || turn.voice === "starting") && nowMs >= turn.untilMs) {
      if (turn.voice === "starting") stopSpeaking();
      this.fail(turn, nowMs);
    }
    this.playDuePulses(turn, nowMs);
    const isVoiceDone = (turn.voice === "over" || turn.voice === "reader") && nowMs >= turn.untilMs;
    if (!isVoiceDone || turn.pulses === "due") return;
    this.turn = null;
    this.listener.onTurnEnd(turn.id, turn.announcement, turn.how, nowMs);
  }

  /** Stops waiting for the screen reader: for any message, or for the one that it has finished. */
  releaseReader(finishedText?: string): void {
    const turn = this.turn;
    if (turn?.voice !== "reader") return;
    if (finishedText === undefined || finishedText === turn.content.phrase?.speech)
      turn.untilMs = 0;
  }

  current(): IAnnouncement | null {
    return this.turn?.announcement ?? null;
  }

  hasPhrase(): boolean {
    return this.turn?.content.phrase !== undefined;
  }

  isVibrating(nowMs: number): boolean {
    const leftMs = this.pulsesEndMs - nowMs;
    // Any longer, and it is the phone's clock that has been put back.
    return leftMs > 0 && leftMs <= LONGEST_PATTERN_MS + REST_BETWEEN_PATTERNS_MS;
  }

  reset(): void {
    this.pulsesEndMs = 0;
    this.hasSpeechFailed = false;
  }

  /** A callback that does nothing once its turn is over. */
  private during<T = void>(
    turn: ITurn,
    step: (nowMs: number, value: T) => void,
  ): (value: T) => void {
    return (value: T): void => {
      if (this.turn !== turn || turn.voice === "over") return;
      step(Date.now(), value);
      this.tick(Date.now());
    };
  }

  private begin(turn: ITurn, nowMs: number): void {
    const { interactionMode } = useSettings.getState();
    const { phrase, isLesson } = turn.content;
    const sound = interactionMode === "haptic" ? undefined : turn.content.sound;
    if (interactionMode !== "voice" || isLesson || this.hasSpeechFailed) this.addPulses(turn);
    this.playDuePulses(turn, nowMs);

    if (phrase && isForReader(turn.announcement)) {
      sayWithReader(phrase.speech);
      turn.voice = "reader";
      turn.untilMs = nowMs + phrase.speech.length * READER_MS_PER_CHARACTER;
      if (sound) this.claim(turn, () => playSound(sound));
    } else if (phrase || sound) {
      this.claim(turn, (laterMs) => this.playAloud(turn, sound, laterMs));
    } else {
      this.endVoice(turn, nowMs);
    }
    if (phrase) this.listener.onPhrase(phrase);
  }

  private claim(turn: ITurn, onReady: (nowMs: number) => void): void {
    claimLoudspeaker(
      this.during(turn, (nowMs) => {
        onReady(nowMs);
        this.listener.onLoudspeaker(false);
      }),
      this.during(turn, (nowMs) => {
        this.fail(turn, nowMs);
        this.listener.onLoudspeaker(true);
      }),
    );
  }

  private playAloud(turn: ITurn, sound: TSound | undefined, nowMs: number): void {
    const { phrase } = turn.content;
    const { language, speechRate } = useSettings.getState();
    if (phrase) {
      turn.voice = "starting";
      if (isReaderInUse()) interruptReader();
      speak({
        text: phrase.speech,
        voiceLanguage: voiceLanguage(language),
        rate: speechRate,
        onStart: this.during(turn, () => {
          turn.voice = "speaking";
          this.hasSpeechFailed = false;
        }),
        onEnd: this.during(turn, (laterMs, how) => {
          if (how === "failed") return this.fail(turn, laterMs);
          if (how === "stopped") turn.how = "interrupted";
          this.endVoice(turn, laterMs + (how === "stopped" ? PAUSE_AFTER_INTERRUPTION_MS : 0));
        }),
      });
    } else {
      this.endVoice(turn, nowMs + LONGEST_SOUND_MS);
    }
    if (sound) playSound(sound);
  }

  private endVoice(turn: ITurn, untilMs: number): void {
    turn.voice = "over";
    turn.untilMs = untilMs;
  }

  /** What cannot be heard is felt, whatever the mode. */
  private fail(turn: ITurn, nowMs: number): void {
    this.hasSpeechFailed = true;
    turn.how = "unspoken";
    this.addPulses(turn);
    this.endVoice(turn, nowMs);
  }

  private addPulses(turn: ITurn): void {
    if (turn.content.pattern && turn.pulses === "held") turn.pulses = "due";
  }

  private playDuePulses(turn: ITurn, nowMs: number): void {
    const { pattern } = turn.content;
    if (!pattern || turn.pulses !== "due") return;
    if (this.isVibrating(nowMs - REST_BETWEEN_PATTERNS_MS)) return;
    turn.pulses = "played";
    this.pulsesEndMs = nowMs + playPattern(pattern, useSettings.getState().hapticStrength);
    this.listener.onPattern(pattern);
  }
}
