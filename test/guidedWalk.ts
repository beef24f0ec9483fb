import type { Position } from "@domain/geometry";
import type { ReplanHints, Route } from "@domain/route";
import { DEFAULT_PREFERENCES } from "@domain/user";
import type {
  IFix,
  IGuideSetup,
  IGuideView,
  TGuideControl,
  TGuideSettings,
} from "@guidance/guideTypes";
import { Playback, type IPlayedCue } from "@guidance/replay";

import { CLEAR_SKY, fixesOf, type ISky, type ITruth } from "./walker";

type TOptions = Partial<TGuideSettings> & Pick<IGuideSetup, "atm" | "isByHand" | "progress">;
type THeard = IPlayedCue & { alongM: number };

/** The real guide and queue, with a simulated user. Re-plans wait for the test to answer them. */
export class GuidedWalk extends Playback {
  readonly settings: TGuideSettings;
  readonly replans: { atMs: number; position: Position; hints: ReplanHints }[] = [];
  arrivals = 0;
  private readonly trail: { atMs: number; place: ITruth }[] = [];

  constructor(route: Route, { atm, isByHand, progress, ...settings }: TOptions = {}) {
    super(
      {
        route,
        atm,
        isByHand,
        progress,
        settings: () => this.settings,
        requestReplan: (position, hints) =>
          this.replans.push({ atMs: this.nowMs, position, hints }),
        onArrival: () => this.arrivals++,
      },
      0,
    );
    this.settings = { ...DEFAULT_PREFERENCES, language: "en", ...settings };
  }

  start(): this {
    this.guide.start(this.nowMs);
    return this;
  }

  /** One fix a second and no ticks, as on a locked Android phone. */
  go(truth: ITruth[], sky: ISky = CLEAR_SKY, seed = 1): this {
    const last = this.trail.at(-1)?.place ?? truth[0];
    const fixes = fixesOf([last, ...truth], sky, seed, this.nowMs).slice(1);
    fixes.forEach((fix, i) => this.trail.push({ atMs: fix.atMs, place: truth[i] }));
    return this.feed(fixes);
  }

  feed(fixes: IFix[]): this {
    for (const fix of fixes) {
      this.waitUntil(fix.atMs, false);
      this.guide.fix(fix, this.nowMs);
    }
    return this;
  }

  wait(seconds: number): this {
    this.waitUntil(this.nowMs + 1000 * seconds);
    this.guide.tick(this.nowMs);
    return this;
  }

  /** Uses a control, and gives what follows it. */
  ask(control: TGuideControl): string {
    this.finish();
    const before = this.cues.length;
    this.guide.control(control, this.nowMs);
    this.finish();
    return this.said(before);
  }

  view(): IGuideView {
    return this.guide.view(this.nowMs);
  }

  /** The cues of these kinds, or all, each with where the user truly was as it began. */
  heard(...kinds: string[]): THeard[] {
    const cues = this.cues.filter(({ kind }) => kinds.length === 0 || kinds.includes(kind));
    return cues.map((cue) => ({
      ...cue,
      alongM: this.trail.findLast(({ atMs }) => atMs <= cue.atMs)?.place.alongM ?? 0,
    }));
  }

  said(fromCue = 0): string {
    return this.cues
      .slice(fromCue)
      .flatMap(({ speech }) => speech ?? [])
      .join(" ");
  }

  transcript(): string {
    const lines = this.heard().map(({ alongM, pattern, speech }) =>
      `${alongM.toFixed(0).padStart(4)} m  ${(pattern ?? "").padEnd(8)}  ${speech ?? ""}`.trimEnd(),
    );
    return `${lines.join("\n")}\n`;
  }
}
