import type { IAnnouncementOutput, THapticPattern } from "@voice/announcement";
import { createAnnouncementQueue } from "@voice/queue/announcementQueue";
import { REST_BETWEEN_PATTERNS_MS, vibrationMs } from "@voice/queue/pulses";

import { createGuide } from "./guide";
import type { ICue, IFix, IGuide, IGuideSetup } from "./guideTypes";

/** What the user would have heard and felt. */
export interface IPlayedCue {
  atMs: number;
  /** Set when something urgent cut it short. */
  endMs?: number;
  kind: string;
  legs?: number[];
  steps?: number;
  speech?: string;
  pulses?: number;
  pattern?: THapticPattern;
}

const MS_PER_CHARACTER = 1000 / 15;

const TICK_MS = 1000;
const PULSES: Partial<Record<THapticPattern, number>> = { straight: 1, left: 2, right: 3 };
/** After this long with no fix, a tick has nothing more to add. */
const MAX_TICKED_MS = 3_600_000;
/** Long enough for the last fix to count as having stayed the latest. */
const AFTER_LAST_FIX_MS = 4000;

function durationMs({ phrase, pattern }: Pick<ICue, "phrase" | "pattern">): number {
  const feltMs = pattern
    ? vibrationMs(pattern, "medium").reduce((total, ms) => total + ms, REST_BETWEEN_PATTERNS_MS)
    : 0;
  return Math.max(feltMs, Math.ceil((phrase?.speech.length ?? 0) * MS_PER_CHARACTER));
}

/** The app's guide and announcement queue on a simulated clock, with a recorder for a voice. */
export class Playback {
  readonly cues: IPlayedCue[] = [];
  readonly guide: IGuide;
  private playing: { id: number; cue: IPlayedCue; untilMs: number } | null = null;
  private readonly queue = createAnnouncementQueue<ICue>(this.recorder());

  constructor(
    private readonly setup: Omit<IGuideSetup, "announce">,
    public nowMs: number,
  ) {
    const announce: IGuideSetup["announce"] = (announcement, atMs) =>
      this.queue.add(announcement, atMs);
    this.guide = createGuide({ ...setup, announce });
  }

  /** Lets time pass, with a tick each second unless timers are frozen. */
  waitUntil(untilMs: number, hasTicks = true): void {
    const lastTickMs = hasTicks ? Math.min(untilMs, this.nowMs + MAX_TICKED_MS) : -Infinity;
    for (let tickMs = this.nowMs + TICK_MS; tickMs < lastTickMs; tickMs += TICK_MS) {
      this.playUntil(tickMs);
      this.guide.tick(tickMs);
    }
    this.playUntil(Math.max(untilMs, this.nowMs));
  }

  /** Plays out whatever is still being said or waiting. */
  finish(): void {
    while (this.playing) this.playUntil(this.playing.untilMs);
  }

  /** Something outside the app, such as a screen reader, cuts short what is being said. */
  interrupt(): void {
    const id = this.cutShort(this.nowMs);
    if (id !== null) this.queue.interrupted(id, this.nowMs);
  }

  private playUntil(untilMs: number): void {
    while (this.playing && this.playing.untilMs <= untilMs) {
      const { id, untilMs: endMs } = this.playing;
      [this.playing, this.nowMs] = [null, endMs];
      this.queue.finished(id, endMs);
    }
    this.nowMs = untilMs;
  }

  private cutShort(nowMs: number): number | null {
    const { playing } = this;
    this.playing = null;
    if (playing) playing.cue.endMs = nowMs;
    return playing?.id ?? null;
  }

  private recorder(): IAnnouncementOutput<ICue> {
    return {
      start: (id, content, _announcement, atMs) => {
        const { kind, legs, steps, phrase } = content;
        const isFelt = this.setup.settings().interactionMode !== "voice";
        const pattern = isFelt ? content.pattern : undefined;
        const pulses = pattern && PULSES[pattern];
        const cue = { atMs, kind, legs, steps, speech: phrase?.speech, pulses, pattern };
        this.cues.push(cue);
        this.playing = { id, cue, untilMs: atMs + durationMs({ phrase, pattern }) };
      },
      stop: (_id, nowMs) => void this.cutShort(nowMs),
      deadlineMs: (content) => 2 * durationMs(content),
    };
  }
}

/** The cues of one recorded walk. Its route stays fixed, so every re-plan fails. */
export function replayWalk(
  { route, settings }: Pick<IGuideSetup, "route" | "settings">,
  fixes: readonly IFix[],
): IPlayedCue[] {
  const requestReplan = (): void => playback.guide.replanFailed(playback.nowMs);
  const setup = { route, settings, requestReplan, onArrival: (): void => undefined };
  const playback: Playback = new Playback(setup, fixes[0]?.atMs ?? 0);
  playback.guide.start(playback.nowMs);
  for (const fix of fixes) {
    playback.waitUntil(fix.atMs);
    playback.guide.fix(fix, playback.nowMs);
    playback.guide.tick(playback.nowMs);
  }
  playback.waitUntil(playback.nowMs + AFTER_LAST_FIX_MS);
  playback.finish();
  return playback.cues;
}
