import type { IPhrase } from "./phrase";

/** Only `straight`, `left` and `right` are evenly spaced pulses: one, two and three. */
export const HAPTIC_PATTERNS = [
  "straight",
  "left",
  "right",
  "kerb",
  "offRoute",
  "arrival",
  "atmStep",
] as const;
export type THapticPattern = (typeof HAPTIC_PATTERNS)[number];

export type TSound = "listening" | "heard" | "refused" | "success" | "alert";

/** What the user hears and feels in one turn of the queue. The vibration starts first. */
export interface IUtterance {
  phrase?: IPhrase;
  pattern?: THapticPattern;
  sound?: TSound;
}

/**
 * Higher priorities go first. Only `urgent` cuts short what is being said, except that an
 * `instruction` also cuts short a `screen` message. Equals never cut each other.
 */
export type TPriority = "urgent" | "instruction" | "screen" | "ambient";

export interface IAnnouncement<TContent extends IUtterance = IUtterance> {
  /** A newer announcement replaces a waiting one on the same topic. */
  topic: string;
  priority: TPriority;
  /** With a screen reader on, the reader says `screen` messages and the app says `trip` ones. */
  channel: "screen" | "trip";
  /** Called when its turn comes, so that counts and language are fresh. Null drops it. */
  compose(nowMs: number): TContent | null;
  /** Dropped if it has not started by then. */
  expiresAtMs?: number;
  /** Queued again, and composed afresh, when something cuts it short. */
  repeatsIfCut?: boolean;
}

/** The loudspeaker and vibrator, or a recorder in their place. */
export interface IAnnouncementOutput<TContent extends IUtterance = IUtterance> {
  start(id: number, content: TContent, announcement: IAnnouncement<TContent>, nowMs: number): void;
  stop(id: number, nowMs: number): void;
  /** While false, only an `urgent` announcement cuts in, because it would be talked over. */
  canStop?(nowMs: number): boolean;
  /** The queue moves on after this long if `finished` never comes. */
  deadlineMs(content: TContent): number;
}

export interface IAnnouncementQueue<TContent extends IUtterance = IUtterance> {
  add(announcement: IAnnouncement<TContent>, nowMs: number): void;
  finished(id: number, nowMs: number): void;
  /** Something outside the queue, such as a screen reader, cut it short. */
  interrupted(id: number, nowMs: number): void;
  /** While deferred, `ambient` announcements wait, so that they do not talk over the user. */
  deferAmbient(isDeferred: boolean, nowMs: number): void;
  /** Runs the watchdog. */
  tick(nowMs: number): void;
  /** Removes the matching announcements, waiting or under way. */
  drop(matches: (announcement: IAnnouncement<TContent>) => boolean, nowMs: number): void;
  isIdle(): boolean;
}
