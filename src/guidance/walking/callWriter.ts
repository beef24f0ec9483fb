import type { Hazard, Leg } from "@domain/route";
import { capitalised, phrase, sentences, type IPhrase } from "@voice/phrase";

import type { ICue, TGuideSettings } from "../guideTypes";
import { countOf, placeName, stepsIn, type ICount } from "../wording/counts";
import { describeHazard } from "../wording/hazards";
import {
  actionOf,
  clockPosition,
  crossingFacts,
  crossingKind,
  crossingSide,
  inDistance,
  kerbAction,
  setBack,
  sidestep,
  landmarkName,
  patternOf,
  stretchTo,
  trafficSide,
  wayToKerb,
  type TPlace,
  type TSide,
} from "../wording/manoeuvres";
import type { CallPlanner, TCall, TRest } from "./callPlanner";
import { placeAfter } from "./farSide";
import { sideFelt } from "./jogs";
import { isEitherSide, type IMoment } from "./moment";
import { isAtFarKerb, isEndOfWalk, isObstacle, type IWaypoint } from "./waypoints";

/** Any nearer, and a count would be smaller than its own error. */
const MIN_COUNTED_M = 2.5;
const NEAR_M = 15;
const TRAFFIC_WORTH_SAYING_M = 25;

interface ILastCall {
  order: ICue;
  rest: TRest;
}

function joined({ order, rest }: ILastCall): ICue {
  const legs = [...(order.legs ?? []), ...(rest.legs ?? [])];
  return { ...order, phrase: sentences(order.phrase, rest.phrase), legs };
}

/** Puts calls into words and pulses. It leaves out the names and sides that it has just said. */
export class CallWriter {
  private lastName = "";
  private lastCrossing: Leg["crossing"];
  private lastRoadSide: Leg["roadSide"] = null;

  constructor(
    private readonly waypoints: readonly IWaypoint[],
    private readonly planner: CallPlanner,
    private readonly settings: () => TGuideSettings,
  ) {}

  /** `isInFull` is for a call that the user asked for: nothing is left out of it. */
  write(call: TCall, moment: IMoment, isInFull = false): ICue {
    if (isInFull) this.forget();
    const waypoint = this.waypoints[call.index];
    switch (call.type) {
      case "stop":
        return { kind: "kerb", pattern: "kerb", ...call.rest };
      case "jog":
        return this.jog(call.index, call.jog.side, moment);
      case "hazard":
        return this.hazard(call.hazard, moment);
      case "last":
        return joined(this.last(call.index, moment, isInFull));
      case "ahead":
        return this.ahead(waypoint, moment, isInFull);
      default:
        return this.stretch(call.type, waypoint, moment);
    }
  }

  forget(): void {
    [this.lastName, this.lastRoadSide, this.lastCrossing] = ["", null, undefined];
  }

  countTo({ atM }: Pick<IWaypoint, "atM">, { alongM, isUnsure }: IMoment): ICount | null {
    return isUnsure || atM - alongM < MIN_COUNTED_M ? null : countOf(this.settings(), atM - alongM);
  }

  newTrafficSide(leg: Leg): IPhrase | null {
    if (leg.roadSide === this.lastRoadSide) return null;
    this.lastRoadSide = leg.roadSide;
    return trafficSide(this.settings().language, leg);
  }

  /** The instruction alone, as the screen shows it. */
  headline(waypoint: IWaypoint, moment: IMoment): IPhrase {
    const { language } = this.settings();
    const action = actionOf(language, waypoint.leg);
    const count = this.countTo(waypoint, moment);
    if (count) return inDistance(language, count.phrase, action);
    const isNear = waypoint.atM - moment.alongM < NEAR_M;
    if (moment.isUnsure) {
      return phrase(language, isNear ? "guide.call.nearHere" : "guide.call.furtherOn", { action });
    }
    if (waypoint.leg.crossing || isEndOfWalk(waypoint.leg)) return sentences(capitalised(action));
    return phrase(language, "guide.call.atCorner", { action });
  }

  /** What to do, and then what is found there and what follows it. */
  last(index: number, moment: IMoment, isInFull: boolean): ILastCall {
    const waypoint = this.waypoints[index];
    const { leg } = waypoint;
    const isForetold = waypoint.atM > (moment.doubtedKerbM ?? Infinity);
    const chained = moment.isByPulses || isForetold ? null : this.planner.chainedTo(index);
    const { leadIn, place } = this.placeOf(index, moment);
    const { words, count } = leg.crossing
      ? this.atKerb(index, place, moment)
      : { words: this.atTurn(index, place ?? "atCorner"), count: null };
    const order: ICue = {
      kind: leg.instruction === "cross" ? "crossing" : "turn",
      phrase: sentences(leadIn, words),
      pattern: sideFelt(leg, moment) ?? patternOf(leg),
      legs: [waypoint.legIndex],
      steps: stepsIn(count),
    };
    const rest = sentences(
      leg.crossing && this.crossing(leg, isInFull),
      chained ? this.followedBy(index, chained) : sidestep(this.settings(), waypoint.sidestepM),
    );
    return { order, rest: { phrase: rest, legs: chained ? [chained.legIndex] : undefined } };
  }

  private stretch(kind: string, waypoint: IWaypoint, moment: IMoment): ICue {
    const settings = this.settings();
    if (moment.isUnsure) {
      return { kind: "weakSignal", phrase: phrase(settings.language, "guide.stretch.uncounted") };
    }
    const count = countOf(settings, waypoint.atM - moment.alongM, "rough");
    const distance = stretchTo(settings.language, waypoint.leg, count.phrase);
    const words = sentences(distance, this.traffic(waypoint, moment));
    return { kind, phrase: words, pattern: "straight", steps: stepsIn(count) };
  }

  private ahead(waypoint: IWaypoint, moment: IMoment, isInFull: boolean): ICue {
    const { language } = this.settings();
    const { leg } = waypoint;
    const count = this.countTo(waypoint, moment);
    this.lastName = "";
    const name = this.name(leg);
    const needsLandmark = count && !name && !leg.crossing && !isEndOfWalk(leg);
    const values = { distance: count?.phrase ?? "", action: actionOf(language, leg) };
    const words = sentences(
      // After a street's name, it would seem to be about that street.
      this.traffic(waypoint, moment),
      needsLandmark
        ? capitalised(phrase(language, "guide.call.inAtCorner", values))
        : this.headline(waypoint, moment),
      name,
      this.facts(leg, isInFull),
    );
    // Pulses are taken at once, so a turn's own come only with its last call.
    const isClear = moment.isByPulses && !moment.isUnsure;
    return {
      kind: "ahead",
      phrase: words,
      pattern: isClear ? "straight" : undefined,
      legs: moment.isByPulses ? undefined : [waypoint.legIndex],
      steps: stepsIn(count),
    };
  }

  private jog(index: number, side: TSide, moment: IMoment): ICue {
    if (!isEitherSide(moment)) return { kind: "turn", pattern: side };
    const words = sidestep(this.settings(), this.waypoints[index - 1].sidestepM);
    return { kind: "turn", phrase: sentences(words) };
  }

  private placeOf(index: number, moment: IMoment): { leadIn?: IPhrase | null; place?: TPlace } {
    const { waypoints } = this;
    const { atM, leg } = waypoints[index];
    const kerbM = moment.doubtedKerbM ?? Infinity;
    if (atM > kerbM) return placeAfter(this.settings(), waypoints, index, kerbM);
    if (moment.isUnsure) return { place: "nearHere" };
    if (!isAtFarKerb(waypoints, index)) return {};
    if (!leg.crossing) return { place: "onPavement" };
    return moment.alongM < waypoints[index - 1].clearM ? { place: "afterCrossing" } : {};
  }

  private atTurn(index: number, place: TPlace): IPhrase {
    const { language } = this.settings();
    const { leg } = this.waypoints[index];
    return sentences(
      phrase(language, `guide.call.${place}`, { action: actionOf(language, leg) }),
      clockPosition(language, leg),
      !isAtFarKerb(this.waypoints, index) && this.name(leg),
    );
  }

  private atKerb(
    index: number,
    place: TPlace | undefined,
    moment: IMoment,
  ): { words: IPhrase; count: ICount | null } {
    const settings = this.settings();
    const { language } = settings;
    const waypoint = this.waypoints[index];
    const { leg } = waypoint;
    const way = wayToKerb(settings, leg, place ?? "atCorner");
    if (way) return { words: way, count: null };
    const side = crossingSide(leg);
    const action = kerbAction(language, side);
    // A kerb ahead is found by the cane. One at the side needs a count.
    const isCounted = side && !place && !isAtFarKerb(this.waypoints, index);
    const count = isCounted ? this.countTo(waypoint, moment) : null;
    let order = capitalised(action);
    if (count) order = inDistance(language, count.phrase, action);
    else if (place) order = phrase(language, `guide.call.${place}`, { action });
    return { words: sentences(setBack(settings, leg), order), count };
  }

  private crossing(leg: Leg, isInFull: boolean): IPhrase {
    const { language } = this.settings();
    // A cane finds no edge at a flush kerb, so that is said every time.
    const flush = leg.crossing?.kerb === "flush" && phrase(language, "guide.crossing.flush");
    return sentences(
      capitalised(crossingKind(language, leg)),
      this.name(leg),
      this.facts(leg, isInFull) ?? flush,
    );
  }

  private facts({ crossing }: Leg, isInFull: boolean): IPhrase | null {
    if (!crossing || crossing === this.lastCrossing) return null;
    this.lastCrossing = crossing;
    return crossingFacts(this.settings(), crossing, isInFull);
  }

  private followedBy(index: number, next: IWaypoint): IPhrase {
    const { leg, atM } = this.waypoints[index];
    const settings = this.settings();
    const { language } = settings;
    if (leg.crossing && next.leg.crossing) {
      const action = phrase(language, "guide.crossing.another");
      return phrase(language, "guide.call.then", { action });
    }
    const action = actionOf(language, next.leg);
    if (!leg.crossing) return phrase(language, "guide.call.then", { action });
    const { leadIn, place } = placeAfter(settings, this.waypoints, index + 1, atM);
    return sentences(leadIn, phrase(language, `guide.call.${place}`, { action }));
  }

  private hazard(hazard: Hazard, moment: IMoment): ICue {
    const isCounted = this.countTo(hazard, moment) !== null;
    const aheadM = isCounted ? hazard.atM - moment.alongM : null;
    const words = describeHazard(this.settings(), hazard, aheadM);
    return { kind: "hazard", phrase: words, pattern: isObstacle(hazard.kind) ? "kerb" : undefined };
  }

  private name(leg: Leg): IPhrase | null {
    const name = landmarkName(leg);
    if (name === this.lastName) return null;
    this.lastName = name;
    return placeName(this.settings(), name);
  }

  private traffic({ leg, atM }: IWaypoint, { alongM }: IMoment): IPhrase | null {
    return atM - alongM < TRAFFIC_WORTH_SAYING_M ? null : this.newTrafficSide(leg);
  }
}
