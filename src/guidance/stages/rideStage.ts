import type { IPoint } from "@domain/geometry";
import type { TransitCall } from "@domain/route";
import type { THapticPattern } from "@voice/announcement";
import { phrase, sentences, type IPhrase } from "@voice/phrase";

import type { ICue, IGuideView } from "../guideTypes";
import { metresApart, RouteLine } from "../tracking/routeLine";
import type { IReading } from "../tracking/signal";
import { nameStop, stopsToGo } from "../wording/transit";
import type { ISection, IStage, IStageContext } from "./stage";
import { VEHICLE_MPS } from "./stopStage";

type TNews = "riding" | "stopNext" | "byTimetable" | "reaching" | "passed" | "offLine";

const PATTERNS: Partial<Record<TNews, THapticPattern>> = {
  stopNext: "kerb",
  byTimetable: "kerb",
  reaching: "arrival",
  passed: "offRoute",
  offLine: "offRoute",
};

/** A stop counts as left only this far beyond it: "the next stop" must never mean this one. */
const LEFT_STOP_M = 40;
const REACHING_M = 60;
const PASSED_M = 200;
/** The path may be drawn straight from stop to stop, so the road can lie well off it. */
const ON_PATH_M = 200;
/** Beyond this and half the way between two stops, for a while, the vehicle is not on this line. */
const OFF_LINE_M = 300;
const OFF_LINE_MS = 20_000;
const TOP_SPEED_MPS = 35;
const MAX_ACCURACY_M = 60;
const UNDERGROUND_MS = 30_000;
const TIMETABLE_WARNING_MS = 120_000;
/** Slow for this long after being at the stop is on foot: few vehicles wait so long. */
const ON_FOOT_MS = 25_000;
const AT_STOP_M = 25;

/** On a vehicle: stops are counted instead of steps, and nobody is off route. */
export class RideStage implements IStage {
  private readonly line: RouteLine;
  private readonly stop: IPoint;
  private readonly stopsM: number[] = [];
  private readonly told = new Set<TNews>();
  private dueAtMs = Infinity;
  private seen: IReading | null = null;
  private seenAtMs = 0;
  private offLineSinceMs: number | null = null;
  private toldStopsLeft = Infinity;
  private slowSince: IReading | null = null;

  constructor(
    private readonly section: ISection,
    private readonly calls: { board: TransitCall; alight: TransitCall },
    private readonly context: IStageContext,
    private alongM: number,
  ) {
    this.line = new RouteLine(section.paths);
    this.stop = context.plane.toPoint(section.legs[section.legs.length - 1]);
    for (const stop of calls.alight.stopsBefore ?? []) {
      const afterM = this.stopsM[this.stopsM.length - 1];
      this.stopsM.push(this.line.nearest(context.plane.toPoint(stop), afterM).alongM);
    }
  }

  begin(nowMs: number): void {
    const rideMs = Date.parse(this.calls.alight.at) - Date.parse(this.calls.board.at);
    this.dueAtMs = nowMs + rideMs * (1 - this.alongM / Math.max(1, this.line.lengthM));
    this.seenAtMs = nowMs;
    this.told.add("riding");
    this.repeat(nowMs);
  }

  read(reading: IReading): void {
    const { point, atMs, accuracyM } = reading;
    if (accuracyM > MAX_ACCURACY_M) return;
    const reachM = ON_PATH_M + (TOP_SPEED_MPS * (atMs - this.seenAtMs)) / 1000;
    const untilM = reading.isSettled ? this.line.lengthM : this.alongM + reachM;
    const nearest = this.line.nearest(point, this.alongM, untilM);
    // A jump past a stop would call the next one while the doors are open at this one.
    const isSteady = reading.isBelieved || (reading.speedMps === null && !this.seen?.isBelieved);
    if (nearest.offsetM <= ON_PATH_M && isSteady) this.alongM = nearest.alongM;
    const isOffLine = nearest.offsetM > OFF_LINE_M + this.hopM() / 2;
    this.offLineSinceMs = isOffLine ? (this.offLineSinceMs ?? atMs) : null;
    const isFast =
      reading.speedMps === null ? this.hasSpedTo(reading) : reading.speedMps >= VEHICLE_MPS;
    if (isFast) this.slowSince = null;
    else if (metresApart(point, this.stop) <= AT_STOP_M) this.slowSince ??= reading;
    [this.seen, this.seenAtMs] = [reading, atMs];
  }

  update(nowMs: number): void {
    if (this.isOnFoot()) return this.context.moveOn(nowMs);
    const news = this.news(nowMs);
    if (!this.told.has(news)) this.tell(news, nowMs);
    else if (news === "riding" && this.stopsLeft() < this.toldStopsLeft) this.tellNextStop(nowMs);
  }

  repeat(nowMs: number): void {
    this.tell(this.news(nowMs), nowMs);
  }

  view(nowMs: number): IGuideView {
    const news = this.news(nowMs);
    const isCounted = (news === "riding" || news === "stopNext") && !this.isUnderground(nowMs);
    return {
      status: "riding",
      legIndex: this.legIndex(),
      symbol: "alight",
      figure: isCounted ? { count: this.stopsLeft(), unit: "stops" } : null,
      instruction: this.wording(news, nowMs),
      detail: nameStop(this.context.settings(), "yourStop", this.calls.alight),
      remainingM: this.line.lengthM - this.alongM,
      isInCrossing: false,
    };
  }

  whereabouts(nowMs: number): IPhrase {
    const { instruction, detail } = this.view(nowMs);
    const { line } = this.calls.alight;
    const onBoard = phrase(this.context.settings().language, "guide.transit.onBoard", { line });
    return sentences(onBoard, instruction, detail);
  }

  footing(): null {
    return null;
  }

  private legIndex(): number {
    return this.section.firstLegIndex + this.section.legs.length - 1;
  }

  private stopsLeft(): number {
    const isAhead = (stopM: number): boolean =>
      this.alongM < Math.min(stopM + LEFT_STOP_M, (stopM + this.line.lengthM) / 2);
    return 1 + this.stopsM.filter(isAhead).length;
  }

  /** The length of the stretch between the stop behind and the one ahead. */
  private hopM(): number {
    const next = this.stopsM.length + 1 - this.stopsLeft();
    return (this.stopsM[next] ?? this.line.lengthM) - (this.stopsM[next - 1] ?? 0);
  }

  private isUnderground(nowMs: number): boolean {
    return nowMs - this.seenAtMs > UNDERGROUND_MS;
  }

  private hasSpedTo({ point, atMs, accuracyM }: IReading): boolean {
    const { slowSince } = this;
    if (!slowSince) return false;
    const walkableM = (VEHICLE_MPS * (atMs - slowSince.atMs)) / 1000 + accuracyM;
    return metresApart(slowSince.point, point) > walkableM;
  }

  private isOnFoot(): boolean {
    const { slowSince, seen } = this;
    if (!slowSince || !seen || !this.told.has("reaching")) return false;
    return seen.atMs - slowSince.atMs >= ON_FOOT_MS;
  }

  private news(nowMs: number): TNews {
    const awayM = this.seen ? metresApart(this.seen.point, this.stop) : Infinity;
    const isAtEnd = this.line.lengthM - this.alongM <= REACHING_M && this.stopsLeft() === 1;
    if (isAtEnd) return awayM > PASSED_M ? "passed" : "reaching";
    if (this.isUnderground(nowMs)) {
      return nowMs >= this.dueAtMs - TIMETABLE_WARNING_MS ? "byTimetable" : "riding";
    }
    if (this.seenAtMs - (this.offLineSinceMs ?? Infinity) >= OFF_LINE_MS) return "offLine";
    return this.stopsLeft() === 1 ? "stopNext" : "riding";
  }

  private wording(news: TNews, nowMs: number): IPhrase {
    const settings = this.context.settings();
    if (news !== "riding" && news !== "stopNext") {
      return phrase(settings.language, `guide.transit.${news}`);
    }
    if (this.isUnderground(nowMs)) return phrase(settings.language, "guide.signal.weak");
    return stopsToGo(settings, this.stopsLeft());
  }

  private tell(news: TNews, nowMs: number): void {
    this.told.add(news);
    this.toldStopsLeft = this.stopsLeft();
    const compose = (atMs: number): ICue => {
      const { language } = this.context.settings();
      const { instruction, detail } = this.view(atMs);
      const isOnRequest = news === "stopNext" && this.calls.alight.vehicle === "bus";
      const isLeaving = news !== "riding" && news !== "stopNext";
      const words = sentences(
        instruction,
        news !== "passed" && news !== "offLine" && detail,
        isOnRequest && phrase(language, "guide.transit.requestStop"),
        isLeaving && news !== "offLine" && phrase(language, "guide.transit.confirmOff"),
      );
      return { kind: news, phrase: words, pattern: PATTERNS[news], legs: [this.legIndex()] };
    };
    this.context.speaker.say("transit", nowMs, compose);
  }

  /** Its name can be checked against the vehicle's own announcements. */
  private tellNextStop(nowMs: number): void {
    this.toldStopsLeft = this.stopsLeft();
    const compose = (): ICue | null => {
      const settings = this.context.settings();
      const count = this.stopsLeft();
      const next = this.calls.alight.stopsBefore?.[this.stopsM.length + 1 - count];
      if (!next) return null;
      const name = nameStop(settings, "nextStop", { stopName: next.name });
      return {
        kind: "nextStop",
        phrase: sentences(name, stopsToGo(settings, count)),
        pattern: "straight",
      };
    };
    this.context.speaker.say("nextStop", nowMs, compose, "ambient");
  }
}
