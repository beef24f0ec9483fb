import type {
  IAnnouncement,
  IAnnouncementOutput,
  IAnnouncementQueue,
  IUtterance,
  TPriority,
} from "../announcement";

const RANK: Record<TPriority, number> = { urgent: 3, instruction: 2, screen: 1, ambient: 0 };

/** An engine that stops every utterance must not make one message repeat for ever. */
const MAX_REPEATS_AFTER_INTERRUPTION = 2;

interface IEntry<T extends IUtterance> {
  announcement: IAnnouncement<T>;
  interruptions: number;
}

interface ITurn<T extends IUtterance> extends IEntry<T> {
  id: number;
  dueMs: number;
}

function cutsShort(next: TPriority, current: TPriority, canStop: boolean): boolean {
  if (next === "urgent") return current !== "urgent";
  return next === "instruction" && current === "screen" && canStop;
}

/**
 * One announcement at a time. It has no clock, so it works with timers frozen: every call brings
 * the time, and every call runs the watchdog. `compose` and the output may call back into it.
 */
class AnnouncementQueue<T extends IUtterance> implements IAnnouncementQueue<T> {
  private waiting: IEntry<T>[] = [];
  private current: ITurn<T> | null = null;
  private lastId = 0;
  private isAmbientDeferred = false;
  private isAdvancing = false;

  constructor(private readonly output: IAnnouncementOutput<T>) {}

  add(announcement: IAnnouncement<T>, nowMs: number): void {
    this.waiting = this.waiting.filter((entry) => entry.announcement.topic !== announcement.topic);
    this.waiting.push({ announcement, interruptions: 0 });
    this.tick(nowMs);
  }

  finished(id: number, nowMs: number): void {
    if (this.current?.id === id) this.current = null;
    this.tick(nowMs);
  }

  interrupted(id: number, nowMs: number): void {
    const turn = this.current;
    if (turn?.id === id && turn.interruptions < MAX_REPEATS_AFTER_INTERRUPTION) {
      this.repeatLater({ ...turn, interruptions: turn.interruptions + 1 });
    }
    this.finished(id, nowMs);
  }

  deferAmbient(isDeferred: boolean, nowMs: number): void {
    this.isAmbientDeferred = isDeferred;
    this.tick(nowMs);
  }

  drop(matches: (announcement: IAnnouncement<T>) => boolean, nowMs: number): void {
    this.waiting = this.waiting.filter((entry) => !matches(entry.announcement));
    if (this.current && matches(this.current.announcement)) this.stopCurrent(nowMs);
    this.tick(nowMs);
  }

  isIdle(): boolean {
    return this.current === null && this.waiting.length === 0;
  }

  tick(nowMs: number): void {
    if (this.isAdvancing) return;
    this.isAdvancing = true;
    try {
      if (this.current && nowMs >= this.current.dueMs) this.stopCurrent(nowMs);
      for (let next = this.takeNext(nowMs); next; next = this.takeNext(nowMs)) {
        this.giveTurn(next, nowMs);
      }
    } finally {
      this.isAdvancing = false;
    }
  }

  /** The oldest of the highest priority, if it may start now. */
  private takeNext(nowMs: number): IEntry<T> | null {
    let best: IEntry<T> | null = null;
    for (const entry of this.waiting) {
      if (!best || RANK[entry.announcement.priority] > RANK[best.announcement.priority]) {
        best = entry;
      }
    }
    if (!best || !this.mayStart(best.announcement.priority, nowMs)) return null;
    this.waiting.splice(this.waiting.indexOf(best), 1);
    return best;
  }

  private mayStart(priority: TPriority, nowMs: number): boolean {
    if (!this.current) return priority !== "ambient" || !this.isAmbientDeferred;
    const canStop = this.output.canStop?.(nowMs) ?? true;
    return cutsShort(priority, this.current.announcement.priority, canStop);
  }

  /** Composes before cutting, so that an announcement with nothing to say cuts nothing. */
  private giveTurn(entry: IEntry<T>, nowMs: number): void {
    const { announcement } = entry;
    if (nowMs > (announcement.expiresAtMs ?? Infinity)) return;
    const content = announcement.compose(nowMs);
    if (!content) return;

    const cut = this.current;
    if (cut && cut.announcement.topic !== announcement.topic) this.repeatLater(cut);
    this.stopCurrent(nowMs);

    const id = ++this.lastId;
    this.current = { ...entry, id, dueMs: nowMs + this.output.deadlineMs(content) };
    this.output.start(id, content, announcement, nowMs);
  }

  private repeatLater({ announcement, interruptions }: IEntry<T>): void {
    const hasNewer = this.waiting.some((entry) => entry.announcement.topic === announcement.topic);
    if (announcement.repeatsIfCut && !hasNewer) {
      this.waiting.unshift({ announcement, interruptions });
    }
  }

  private stopCurrent(nowMs: number): void {
    const turn = this.current;
    this.current = null;
    if (turn) this.output.stop(turn.id, nowMs);
  }
}

export function createAnnouncementQueue<T extends IUtterance>(
  output: IAnnouncementOutput<T>,
): IAnnouncementQueue<T> {
  return new AnnouncementQueue(output);
}
