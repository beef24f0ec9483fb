import fc from "fast-check";
import { describe, expect, it } from "vitest";

import type { IAnnouncement, IUtterance, TPriority } from "../announcement";
import { createAnnouncementQueue } from "./announcementQueue";

const DEADLINE_MS = 5000;
const PRIORITIES: TPriority[] = ["ambient", "screen", "instruction", "urgent"];

interface INamed extends IUtterance {
  name: string;
}

function message(name: string, priority: TPriority, more: Partial<IAnnouncement<INamed>> = {}) {
  return { topic: name, priority, channel: "trip" as const, compose: () => ({ name }), ...more };
}

function recordedQueue() {
  const log: string[] = [];
  let lastId = 0;
  const queue = createAnnouncementQueue<INamed>({
    start(id, { name }) {
      lastId = id;
      log.push(name);
    },
    stop: () => log.push("(cut)"),
    deadlineMs: () => DEADLINE_MS,
  });
  return {
    queue,
    log,
    finish: (nowMs = 0) => queue.finished(lastId, nowMs),
    interrupt: () => queue.interrupted(lastId, 0),
  };
}

describe("the announcement queue", () => {
  it("says a cut instruction again with a fresh count, ahead of later ones", () => {
    const { queue, log, finish } = recordedQueue();
    const compose = (nowMs: number) => ({ name: `${40 - nowMs / 500} steps` });
    queue.add(message("turn", "instruction", { compose, repeatsIfCut: true }), 0);
    queue.add(message("later", "instruction"), 100);
    queue.add(message("warning", "urgent"), 500);
    finish(3000);
    finish(4000);
    expect(log).toEqual(["40 steps", "(cut)", "warning", "34 steps", "later"]);
  });

  it("does not repeat a cut message that is stale or has a successor", () => {
    const { queue, log, finish } = recordedQueue();
    queue.add(message("old", "screen", { topic: "title", repeatsIfCut: true }), 0);
    queue.add(message("new", "screen", { topic: "title" }), 0);
    queue.add(message("turn", "instruction", { repeatsIfCut: true, expiresAtMs: 1000 }), 0);
    queue.add(message("warning", "urgent"), 0);
    finish(2000);
    finish(2000);
    expect(log).toEqual(["old", "(cut)", "turn", "(cut)", "warning", "new"]);
  });

  it("lets a warning with nothing to say cut nothing", () => {
    const { queue, log } = recordedQueue();
    queue.add(message("turn", "instruction"), 0);
    queue.add(message("empty", "urgent", { compose: () => null }), 0);
    expect(log).toEqual(["turn"]);
  });

  it("gives up on a message that is interrupted every time", () => {
    const { queue, log, interrupt } = recordedQueue();
    queue.add(message("turn", "instruction", { repeatsIfCut: true }), 0);
    for (let time = 0; time < 5; time++) interrupt();
    expect(log).toEqual(["turn", "turn", "turn"]);
    expect(queue.isIdle()).toBe(true);
  });

  it("moves on when a callback is lost, and ignores it if it comes late", () => {
    const { queue, log } = recordedQueue();
    for (const name of ["first", "second", "third"]) queue.add(message(name, "screen"), 0);
    queue.tick(DEADLINE_MS - 1);
    expect(log).toEqual(["first"]);
    queue.tick(DEADLINE_MS);
    queue.finished(1, DEADLINE_MS + 1);
    expect(log).toEqual(["first", "(cut)", "second"]);
  });

  it("holds back only ambient messages while the user speaks", () => {
    const { queue, log, finish } = recordedQueue();
    queue.deferAmbient(true, 0);
    queue.add(message("reassurance", "ambient"), 0);
    queue.add(message("turn", "instruction"), 0);
    finish();
    expect(log).toEqual(["turn"]);
    queue.deferAmbient(false, 0);
    expect(log).toEqual(["turn", "reassurance"]);
  });

  it("can be called from inside compose and from its output", () => {
    const said: string[] = [];
    const queue = createAnnouncementQueue<INamed>({
      start(id, { name }) {
        said.push(name);
        queue.finished(id, 0);
      },
      stop: () => said.push("(cut)"),
      deadlineMs: () => DEADLINE_MS,
    });
    const compose = () => {
      queue.add(message("second", "urgent"), 0);
      return { name: "first" };
    };
    queue.add(message("first", "screen", { compose }), 0);
    expect(said).toEqual(["first", "second"]);
    expect(queue.isIdle()).toBe(true);
  });
});

const step = fc.record({
  afterMs: fc.integer({ min: 0, max: 3000 }),
  action: fc.constantFrom("add", "add", "add", "finish", "finishOld", "interrupt", "tick", "drop"),
  topic: fc.constantFrom("a", "b", "c", "d", "e"),
  priority: fc.constantFrom(...PRIORITIES),
  lifeMs: fc.option(fc.integer({ min: 0, max: 6000 }), { nil: undefined }),
  repeatsIfCut: fc.boolean(),
});
type TStep = typeof step extends fc.Arbitrary<infer TValue> ? TValue : never;

interface ITurn {
  announcement: IAnnouncement<INamed>;
  id: number;
  startMs: number;
  /** What had been added, and neither started, replaced nor dropped, when it started. */
  waiting: IAnnouncement<INamed>[];
  overlaps: boolean;
  endedBy?: "callback" | "drop" | "queue";
  endMs?: number;
}

/** Plays the steps, then lets time pass with every callback lost. */
function play(steps: TStep[]) {
  const turns: ITurn[] = [];
  const waiting = new Map<string, IAnnouncement<INamed>>();
  let dropping: string | null = null;
  let nowMs = 0;
  const end = (endedBy: ITurn["endedBy"]) => {
    const turn = turns.at(-1);
    if (turn && !turn.endedBy) Object.assign(turn, { endedBy, endMs: nowMs });
  };
  const queue = createAnnouncementQueue<INamed>({
    start(id, _content, announcement) {
      if (waiting.get(announcement.topic) === announcement) waiting.delete(announcement.topic);
      const overlaps = turns.some((turn) => !turn.endedBy);
      turns.push({ announcement, id, startMs: nowMs, waiting: [...waiting.values()], overlaps });
    },
    stop: () => end(turns.at(-1)?.announcement.topic === dropping ? "drop" : "queue"),
    deadlineMs: () => DEADLINE_MS,
  });

  for (const { afterMs, action, topic, priority, lifeMs, repeatsIfCut } of steps) {
    nowMs += afterMs;
    const id = turns.at(-1)?.id ?? 0;
    dropping = action === "drop" ? topic : null;
    if (action === "finish" || action === "interrupt") end("callback");
    if (action === "finish") queue.finished(id, nowMs);
    if (action === "interrupt") queue.interrupted(id, nowMs);
    if (action === "finishOld") queue.finished(id - 1, nowMs);
    if (action === "tick") queue.tick(nowMs);
    if (action === "drop") {
      waiting.delete(topic);
      queue.drop((announcement) => announcement.topic === topic, nowMs);
    }
    if (action === "add") {
      const expiresAtMs = lifeMs === undefined ? undefined : nowMs + lifeMs;
      const announcement = message(topic, priority, { expiresAtMs, repeatsIfCut });
      waiting.set(topic, announcement);
      queue.add(announcement, nowMs);
    }
  }
  dropping = null;
  for (let round = 0; round < 7; round++) queue.tick((nowMs += DEADLINE_MS));
  return { turns, neverSaid: [...waiting.values()], isIdle: queue.isIdle() };
}

function holdsFor(check: (played: ReturnType<typeof play>) => void) {
  const steps = fc.array(step, { maxLength: 40, size: "max" });
  fc.assert(
    fc.property(steps, (value) => void check(play(value))),
    { seed: 5, numRuns: 300 },
  );
}

const rank = ({ priority }: IAnnouncement<INamed>) => PRIORITIES.indexOf(priority);

describe("whatever is added, dropped, finished or lost", () => {
  it("two announcements never overlap", () => {
    holdsFor(({ turns }) => expect(turns.filter((turn) => turn.overlaps)).toEqual([]));
  });

  it("nothing starts while something fresh and more important waits", () => {
    holdsFor(({ turns }) => {
      for (const { announcement, waiting, startMs } of turns) {
        const fresh = waiting.filter(({ expiresAtMs = Infinity }) => expiresAtMs >= startMs);
        expect(fresh.filter((other) => rank(other) > rank(announcement))).toEqual([]);
      }
    });
  });

  it("nothing starts once it is stale or has been replaced", () => {
    holdsFor(({ turns }) => {
      for (const { announcement, waiting, startMs } of turns) {
        expect(startMs).toBeLessThanOrEqual(announcement.expiresAtMs ?? Infinity);
        expect(waiting.map(({ topic }) => topic)).not.toContain(announcement.topic);
      }
    });
  });

  it("only a warning cuts speech short, or an instruction a screen's message", () => {
    holdsFor(({ turns }) => {
      turns.forEach(({ announcement, endedBy, startMs, endMs = 0 }, index) => {
        if (endedBy !== "queue" || endMs - startMs >= DEADLINE_MS) return;
        expect(`${turns[index + 1].announcement.priority} cuts ${announcement.priority}`).toMatch(
          /^(urgent cuts (?!urgent)|instruction cuts screen)/,
        );
      });
    });
  });

  it("the watchdog empties the queue, and nothing without an expiry is lost", () => {
    holdsFor(({ isIdle, neverSaid }) => {
      expect(isIdle).toBe(true);
      expect(neverSaid.filter(({ expiresAtMs }) => expiresAtMs === undefined)).toEqual([]);
    });
  });
});
