import { metresBetween } from "@domain/geometry";
import { RefusedError } from "@domain/refusal";
import type { IRegion } from "@server/region/region";
import { summariseSafety } from "@server/routing/safety";
import type { IWalkNetwork } from "@server/routing/walkNetworkTypes";

import { journeyLegs } from "./journeyLegs";
import { JourneySearch, type IJourney, type IJourneyRequest } from "./journeySearch";
import { dateOfDay, dayAt, lastDayOf } from "./serviceDays";
import { StopIndex } from "./stopIndex";
import type { ITimetable } from "./timetable";
import { WalkLink } from "./walkLink";

/** A ride is offered only if it spares at least a fifth of the walk. */
const MAX_SHARE_OF_DIRECT_WALK = 0.8;
/** From farther than this any ride does, so the direct walk is not worth routing. */
const FAR_ON_FOOT_M = 2000;
/** After this many tries the search settles for the walks that it has routed. */
const MAX_ROUNDS = 24;

function maxWalkingS({ from, to, options }: IJourneyRequest, network: IWalkNetwork): number {
  const direct = new WalkLink(from, to, options);
  if (metresBetween(from, to) < FAR_ON_FOOT_M) direct.routeOn(network);
  return direct.durationS * MAX_SHARE_OF_DIRECT_WALK;
}

/** Routes the walks of the best journey and looks again, until it rests on no guess. */
function findJourney(
  index: StopIndex,
  request: IJourneyRequest,
  network: IWalkNetwork,
): IJourney | undefined {
  const search = new JourneySearch(index, request);
  const limitS = maxWalkingS(request, network);
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const journey = search.best(limitS, () => true);
    if (!journey) return undefined;
    const walks = [...journey.rides.map((ride) => ride.walk), journey.lastWalk];
    if (walks.every((walk) => walk.isRouted)) return journey;
    for (const walk of walks) walk.routeOn(network);
  }
  return search.best(limitS, (walk) => walk.isRouted);
}

export function createTransitPlanner(
  timetable: ITimetable,
  network: IWalkNetwork,
): IRegion["planTransit"] {
  const anyStops = new StopIndex(timetable, false);
  const stepFreeStops = new StopIndex(timetable, true);
  const usedServices = new Set(
    timetable.patterns.flatMap(({ trips }) => trips.map(([, service]) => service)),
  );
  const lastDay = lastDayOf([...usedServices].map((service) => timetable.services[service]));

  const refusalAt = (instantS: number): RefusedError =>
    dayAt(instantS, timetable.patterns[0].timeZone) > lastDay
      ? new RefusedError("timetableExpired", `The timetable ended on ${dateOfDay(lastDay)}.`)
      : new RefusedError("noTransitRoute", "No public transport helps with this trip now.");

  return (from, to, leaveAt, options) => {
    if (timetable.patterns.length === 0) {
      throw new RefusedError("noTimetable", "This region has no timetable.");
    }
    const leaveAtS = leaveAt.getTime() / 1000;
    const index = options.stepFree ? stepFreeStops : anyStops;
    const journey = findJourney(index, { from, to, leaveAtS, options }, network);
    if (!journey) throw refusalAt(leaveAtS);

    const legs = journeyLegs(journey, timetable.stops);
    return {
      durationS: Math.ceil(journey.arrivesS - leaveAtS),
      distanceM: legs.reduce((sum, leg) => sum + leg.distanceM, 0),
      legs,
      safety: summariseSafety(legs),
    };
  };
}
