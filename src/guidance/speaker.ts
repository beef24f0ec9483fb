import type { TPriority } from "@voice/announcement";

import type { ICue, IGuideSetup } from "./guideTypes";

export interface IMessage {
  topic: string;
  priority: TPriority;
  /** Something that no pulse can carry, so it is spoken in haptic mode too. */
  isAlwaysSpoken?: boolean;
  /** `isAgain` when it was cut short and is being said once more. */
  compose(nowMs: number, isAgain: boolean): ICue | null;
}

/** Hands messages to the announcement queue, in the channels that the user's mode has. */
export class Speaker {
  private era = 0;

  constructor(private readonly setup: Pick<IGuideSetup, "announce" | "settings">) {}

  say(message: IMessage, nowMs: number): void {
    const { era } = this;
    let hasStarted = false;
    const compose = (atMs: number): ICue | null => {
      const cue = era === this.era ? message.compose(atMs, hasStarted) : null;
      hasStarted = true;
      return cue && this.inMode(cue, message.isAlwaysSpoken);
    };
    const { priority } = message;
    const repeatsIfCut = priority !== "ambient";
    const topic = `guide.${message.topic}`;
    this.setup.announce({ topic, priority, channel: "trip", repeatsIfCut, compose }, nowMs);
  }

  /** Whatever is still waiting was meant for a situation that is over. */
  retract(): void {
    this.era++;
  }

  private inMode(cue: ICue, isAlwaysSpoken = false): ICue | null {
    const mode = this.setup.settings().interactionMode;
    const kept = { ...cue };
    if (mode === "voice") delete kept.pattern;
    if (mode === "haptic" && !isAlwaysSpoken) {
      delete kept.phrase;
      delete kept.steps;
      delete kept.sound;
    }
    return kept.phrase || kept.pattern ? kept : null;
  }
}
