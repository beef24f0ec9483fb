import { positionSchema, type Position } from "@domain/geometry";

import { dayOfDate } from "../serviceDays";
import type { TAccess } from "../timetable";
import { badCell, type TRow } from "./feedTables";

const TIME = /^(\d{1,2}):([0-5]\d)(?::([0-5]\d))?$/;

/** Seconds from the start of the service day. */
export function timeIn(row: TRow, column: string): number {
  const match = TIME.exec(row(column));
  if (!match) throw badCell(row, column, "a time such as 08:30:00");
  return Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3] ?? 0);
}

export function dayIn(row: TRow, column: string): number {
  const day = dayOfDate(row(column));
  if (Number.isNaN(day)) throw badCell(row, column, "a date such as 20250131");
  return day;
}

export function numberIn(row: TRow, column: string): number {
  const value = Number(row(column) || NaN);
  if (!Number.isFinite(value)) throw badCell(row, column, "a number");
  return value;
}

export function positionIn(row: TRow, prefix: string): Position {
  const position = { lat: numberIn(row, `${prefix}_lat`), lon: numberIn(row, `${prefix}_lon`) };
  const column = positionSchema.safeParse(position).error?.issues[0].path[0];
  if (column) throw badCell(row, `${prefix}_${String(column)}`, "in degrees");
  return position;
}

export function accessIn(row: TRow, column: string): TAccess {
  if (row(column) === "1") return "yes";
  return row(column) === "2" ? "no" : "unknown";
}
