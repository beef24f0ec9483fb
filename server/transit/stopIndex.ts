import { metresBetween, type Position } from "@domain/geometry";
import { groupBy } from "@server/region/groupBy";
import { indexPositions, type TNearestSearch } from "@server/region/positionIndex";

import type { IEntrance, IPattern, IStop, ITimetable } from "./timetable";

interface IStopCall {
  pattern: IPattern;
  call: number;
}

/** The stops and lines that one kind of traveller can use. */
export class StopIndex {
  private readonly callsByStop: Map<number, IStopCall[]>;
  private readonly usable: number[];
  private readonly nearest: TNearestSearch;

  constructor(
    readonly timetable: ITimetable,
    private readonly stepFree: boolean,
  ) {
    const { stops, patterns } = timetable;
    const calls = patterns
      .filter((pattern) => this.admits(pattern))
      .flatMap((pattern) => pattern.calls.map((_, call) => ({ pattern, call })));
    this.callsByStop = groupBy(calls, ({ pattern, call }) => pattern.calls[call].stop);
    this.usable = [...this.callsByStop.keys()].filter((stop) => this.isUsable(stops[stop]));
    this.nearest = indexPositions(this.usable.map((stop) => stops[stop]));
  }

  callsAt(stop: number): IStopCall[] {
    return this.callsByStop.get(stop) ?? [];
  }

  stopsNear(position: Position, maxM: number): number[] {
    return this.nearest(position, maxM, Infinity).map((index) => this.usable[index]);
  }

  /** Where a walk between the stop and `other` meets it: an entrance, or the stop itself. */
  wayIn(stop: number, other: Position): IEntrance {
    return this.entrancesOf(this.timetable.stops[stop]).reduce((best, entrance) =>
      metresBetween(entrance, other) < metresBetween(best, other) ? entrance : best,
    );
  }

  isUsable(stop: IStop): boolean {
    return stop.isInRegion && this.admits(stop) && this.entrancesOf(stop).length > 0;
  }

  private entrancesOf(stop: IStop): IEntrance[] {
    return (stop.station?.entrances ?? [stop]).filter((entrance) => this.admits(entrance));
  }

  private admits({ access }: Pick<IStop, "access">): boolean {
    return !this.stepFree || access !== "no";
  }
}
