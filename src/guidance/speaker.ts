import type { TPriority } from "@voice/announcement";

import type { ICue, IGuideSetup } from "./guideTypes";

/** In haptic mode these are felt only. The rest is spoken, because no pulse can carry it. */
const DIRECTIONS = new Set([
  "start",
  "begin",
  "reassure",
  "ahead",
  "turn",
  "crossing",
  "kerb",
  "offRoute",
  "wrongWay",
  "missedTurn",
  "wayBack",
  "nextStop",
]);

/** Called when its turn comes, and again if it is cut short. Null drops it. */
type TCompose = (nowMs: number) => ICue | null;

/** Hands cues to the announcement queue, without the words that the user's mode leaves out. */
export class Speaker {
  private era = 0;

  constructor(private readonly setup: Pick<IGuideSetup, "announce" | "settings">) {}

  say(topic: string, nowMs: number, compose: TCompose, priority: TPriority = "instruction"): void {
    const { era } = this;
    this.setup.announce(
      {
        topic: `guide.${topic}`,
        priority,
        channel: "trip",
        repeatsIfCut: priority !== "ambient",
        compose: (atMs) => (era === this.era ? this.inMode(compose(atMs)) : null),
      },
      nowMs,
    );
  }

  /** Whatever is still waiting was meant for a situation that is over. */
  retract(): void {
    this.era++;
  }

  /** Voice mode keeps its patterns, which the phone plays when it cannot speak. */
  private inMode(cue: ICue | null): ICue | null {
    if (!cue) return null;
    const mode = this.setup.settings().interactionMode;
    if (mode !== "haptic" || cue.isAlwaysSaid || !DIRECTIONS.has(cue.kind)) return cue;
    return cue.pattern ? { kind: cue.kind, pattern: cue.pattern, legs: cue.legs } : null;
  }
}
