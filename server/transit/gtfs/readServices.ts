import type { IService } from "../timetable";
import { dayIn } from "./cells";
import { badCell, type FeedTables, type TRow } from "./feedTables";

const WEEKDAYS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"];
const ADDED = "1";
const REMOVED = "2";

function runsOnWeekday(row: TRow, weekday: string): boolean {
  if (!/^[01]$/.test(row(weekday))) throw badCell(row, weekday, "0 or 1");
  return row(weekday) === "1";
}

export function readServices(feed: FeedTables): Map<string, IService> {
  const services = new Map<string, IService>();

  const serviceOf = (id: string): IService => {
    const service = services.get(id) ?? {
      weekdays: WEEKDAYS.map(() => false),
      firstDay: 0,
      lastDay: 0,
      addedDays: [],
      removedDays: [],
    };
    services.set(id, service);
    return service;
  };

  feed.forEachRow("calendar.txt", ["service_id", ...WEEKDAYS, "start_date", "end_date"], (row) => {
    const service = serviceOf(row("service_id"));
    service.weekdays = WEEKDAYS.map((weekday) => runsOnWeekday(row, weekday));
    service.firstDay = dayIn(row, "start_date");
    service.lastDay = dayIn(row, "end_date");
  });

  feed.forEachRow("calendar_dates.txt", ["service_id", "date", "exception_type"], (row) => {
    const { addedDays, removedDays } = serviceOf(row("service_id"));
    const type = row("exception_type");
    if (type !== ADDED && type !== REMOVED) throw badCell(row, "exception_type", "1 or 2");
    (type === ADDED ? addedDays : removedDays).push(dayIn(row, "date"));
  });

  return services;
}
