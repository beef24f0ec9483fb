import type { Position } from "@domain/geometry";
import type { TransitCall } from "@domain/route";

export type TAccess = TransitCall["access"];

export interface IEntrance extends Position {
  access: TAccess;
}

export interface IStop extends IEntrance {
  name: string;
  /** Outside the region a stop is only passed through. */
  isInRegion: boolean;
  /** Set where the way in is through a station's entrances, and not straight to the platform. */
  station?: { id: string; entrances: IEntrance[] };
}

/** Days are counted from 1 January 1970, in the operator's time zone. */
export interface IService {
  /** Monday first. */
  weekdays: boolean[];
  firstDay: number;
  lastDay: number;
  addedDays: number[];
  removedDays: number[];
}

export interface ICall {
  stop: number;
  headsign: string;
  canBoard: boolean;
  canAlight: boolean;
  /** The operator publishes no exact time for it. */
  isEstimate: boolean;
  /** The stop lies between this point of the shape and the next. Absent if the shape misses it. */
  shapePoint?: number;
}

/** Seconds from the start of the trip, for each call. */
export interface ITiming {
  arrivalsS: number[];
  departuresS: number[];
}

/** `startS` is counted from the start of the service day, and may pass 24 hours. */
export type TTrip = [startS: number, service: number, timing: number];

/** The trips of one line that make the same calls. */
export interface IPattern {
  line: string;
  vehicle: TransitCall["vehicle"];
  access: TAccess;
  calls: ICall[];
  /** `[lon, lat]` pairs; empty when the feed does not draw the line. */
  shape: [number, number][];
  timings: ITiming[];
  trips: TTrip[];
  timeZone: string;
}

/** Every feed of a region, joined. Stops and services are referred to by index. */
export interface ITimetable {
  stops: IStop[];
  services: IService[];
  patterns: IPattern[];
}
