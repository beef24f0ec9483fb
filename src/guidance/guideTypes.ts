import type { AtmTexts } from "@domain/atm";
import type { Position } from "@domain/geometry";
import type { ReplanHints, Route } from "@domain/route";
import type { Preferences } from "@domain/user";
import type { IAnnouncement, IUtterance } from "@voice/announcement";
import type { IPhrase } from "@voice/phrase";

export interface IFix extends Position {
  atMs: number;
  accuracyM: number;
  speedMps?: number | null;
  headingDeg?: number | null;
}

export interface ICue extends IUtterance {
  kind: string;
  /** The legs whose instruction it gives. */
  legs?: number[];
  /** The count it says, to the first of those legs. */
  steps?: number;
  /** A direction that no pulse can carry, so it is spoken in haptic mode too. */
  isAlwaysSaid?: boolean;
}

export type TGuideSettings = Pick<
  Preferences,
  "language" | "interactionMode" | "stepLengthM" | "distanceUnit"
> &
  Partial<Pick<Preferences, "stepFree">>;

export type TGuideControl =
  | "pause"
  | "resume"
  | "repeat"
  | "whereAmI"
  | "otherSide"
  | "blocked"
  | "boarded"
  | "alighted"
  | "atMachine"
  /** Without location, the user steps through the legs by hand. */
  | "nextLeg"
  | "previousLeg";

/** What the Guidance screen shows. */
export interface IGuideView {
  status: "guiding" | "paused" | "offRoute" | "weakSignal" | "atStop" | "riding" | "arrived";
  legIndex: number;
  symbol:
    | "straight"
    | "slightLeft"
    | "left"
    | "sharpLeft"
    | "slightRight"
    | "right"
    | "sharpRight"
    | "turnBack"
    | "cross"
    | "board"
    | "alight"
    | "arrive";
  /** The one huge figure, or null when no count can be trusted. */
  figure: { count: number; unit: "steps" | "metres" | "stops" } | null;
  /** Such as "In 40 steps, turn right." */
  instruction: IPhrase;
  /** The street, the kind of crossing or the line. */
  detail: IPhrase | null;
  remainingM: number;
  isInCrossing: boolean;
}

/** Plain JSON, stored so that a trip survives the app being killed. */
export interface IGuideProgress {
  alongM: number;
  isPaused: boolean;
  hasArrived: boolean;
  blocked: Position[];
}

export interface IGuideSetup {
  route: Route;
  atm?: AtmTexts;
  /** No fixes will come: location is denied or only approximate. */
  isByHand?: boolean;
  progress?: IGuideProgress;
  /** Read at each use, so that a change takes effect mid-trip. */
  settings(): TGuideSettings;
  announce(announcement: IAnnouncement<ICue>, nowMs: number): void;
  /** At most once in 10 s. Answer with `followRoute` or `replanFailed`. */
  requestReplan(position: Position, hints: ReplanHints): void;
  /** Called once. */
  onArrival(): void;
}

export interface IGuide {
  /** Says which way to face, and the first instruction. */
  start(nowMs: number): void;
  fix(fix: IFix, nowMs: number): void;
  /** Which way the user faces. Give it only from a calibrated compass that is held flat. */
  compass(headingDeg: number, nowMs: number): void;
  tick(nowMs: number): void;
  control(control: TGuideControl, nowMs: number): void;
  followRoute(route: Route, nowMs: number): void;
  replanFailed(nowMs: number): void;
  view(nowMs: number): IGuideView;
  /** The user's street and next corner, for "where am I" and for when the trip ends on the way. */
  whereabouts(): IPhrase;
  progress(): IGuideProgress;
}
