import type { IService } from "./timetable";

const SECONDS_PER_DAY = 86_400;
const MS_PER_DAY = SECONDS_PER_DAY * 1000;
/** 1 January 1970 was a Thursday. */
const WEEKDAY_OF_DAY_ZERO = 3;

const formats = new Map<string, Intl.DateTimeFormat>();

/** What a wall clock in the zone shows at an instant, as seconds on a calendar without zones. */
function wallClockS(instantS: number, timeZone: string): number {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat("en", { timeZone, timeZoneName: "longOffset" });
  formats.set(timeZone, format);
  const [, sign = "+", hours = 0, minutes = 0] =
    /GMT([+-])(\d+):(\d+)/.exec(format.format(instantS * 1000)) ?? [];
  return instantS + (sign === "+" ? 1 : -1) * (Number(hours) * 3600 + Number(minutes) * 60);
}

export function dayAt(instantS: number, timeZone: string): number {
  return Math.floor(wallClockS(instantS, timeZone) / SECONDS_PER_DAY);
}

/** GTFS counts from noon less 12 hours, which is not midnight on the days that clocks change. */
export function serviceDayStartS(day: number, timeZone: string): number {
  const noonS = (day + 0.5) * SECONDS_PER_DAY;
  const offsetAt = (instantS: number): number => wallClockS(instantS, timeZone) - instantS;
  return day * SECONDS_PER_DAY - offsetAt(noonS - offsetAt(noonS));
}

/** `HH:MM`. */
export function clockTime(instantS: number, timeZone: string): string {
  return new Date(wallClockS(instantS, timeZone) * 1000).toISOString().slice(11, 16);
}

/** `YYYY-MM-DD`. */
export function dateOfDay(day: number): string {
  return new Date(day * MS_PER_DAY).toISOString().slice(0, 10);
}

/** From GTFS's `YYYYMMDD`; NaN for anything else. */
export function dayOfDate(text: string): number {
  const date = text.replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3");
  const day = /^\d{4}-\d\d-\d\d$/.test(date) ? Date.parse(date) / MS_PER_DAY : NaN;
  return Number.isInteger(day) && dateOfDay(day) === date ? day : NaN;
}

export function runsOn(service: IService, day: number): boolean {
  if (service.removedDays.includes(day)) return false;
  if (service.addedDays.includes(day)) return true;
  const weekday = (day + WEEKDAY_OF_DAY_ZERO) % 7;
  return day >= service.firstDay && day <= service.lastDay && service.weekdays[weekday];
}

/** The last day that any of the services may run. */
export function lastDayOf(services: IService[]): number {
  return services
    .flatMap(({ weekdays, lastDay, addedDays }) =>
      weekdays.includes(true) ? [lastDay, ...addedDays] : addedDays,
    )
    .reduce((latest, day) => Math.max(latest, day), 0);
}
