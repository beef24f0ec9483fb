import { InputError } from "@domain/inputError";
import { CsvError, parse } from "csv-parse/sync";

import { quoted, tidy } from "../text";
import { columnNamed, type TColumn } from "./vocabulary";

const DELIMITERS = [",", ";", "\t", "|"];
const MAX_TITLE_ROWS = 50;
const MAX_ROW_CHARACTERS = 20_000;
const MAX_ROWS = 500_000;

export interface IAtmRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface IAtmTable {
  headers: string[];
  columns: Map<TColumn, number>;
  rows: IAtmRow[];
}

function parseRows(text: string, delimiter: string, count: number): string[][] {
  return parse(text, {
    delimiter,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    max_record_size: MAX_ROW_CHARACTERS,
    to: count,
  });
}

function isHeader(cells: string[]): boolean {
  const named = new Set(cells.map(columnNamed));
  return named.has("id") && (named.has("coordinates") || (named.has("lat") && named.has("lon")));
}

/** The delimiter is the one that turns some line near the top into a header. */
function findDelimiter(text: string): string {
  for (const line of text.split(/\r\n?|\n/, MAX_TITLE_ROWS + 1)) {
    const start = line.slice(0, MAX_ROW_CHARACTERS);
    const delimiter = DELIMITERS.find((candidate) => isHeader(start.split(candidate)));
    if (delimiter) return delimiter;
  }
  throw new InputError(
    text.startsWith("PK\u0003\u0004")
      ? "It is a workbook. Save the sheet as CSV."
      : "No row near the top names the columns id, lat and lon. The plain header is: " +
          "id,lat,lon,address,hasPhysicalKeypad,stepFree,indoor",
  );
}

function readRecords(text: string, delimiter: string): string[][] {
  try {
    return parseRows(text, delimiter, MAX_ROWS + 1);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + 1;
    throw new InputError(`Row ${row}: it is too long, or a quotation mark is never closed.`);
  }
}

function nameColumns(headers: string[]): Map<TColumn, number> {
  const columns = new Map<TColumn, number>();
  headers.forEach((header, index) => {
    const column = columnNamed(header);
    if (!column) return;
    const earlier = columns.get(column);
    if (earlier !== undefined) {
      const both = `${quoted(headers[earlier])} and ${quoted(header)}`;
      throw new InputError(`The columns ${both} both mean ${column}. Rename or remove one.`);
    }
    columns.set(column, index);
  });
  return columns;
}

/** Finds the table in a sheet, past its title, its empty rows and any repeat of its header. */
export function readAtmTable(text: string): IAtmTable {
  const records = readRecords(text, findDelimiter(text));
  if (records.length > MAX_ROWS) throw new InputError(`It has more than ${MAX_ROWS} rows.`);
  const headerAt = records.findIndex(isHeader);
  if (headerAt < 0) throw new InputError("A quotation mark in or above the header is not closed.");

  const headers = records[headerAt].map(tidy);
  const isData = ({ cells }: IAtmRow): boolean =>
    cells.some(tidy) && !headers.every((header, index) => header === tidy(cells[index] ?? ""));
  const rows = records.map((cells, index) => ({ number: index + 1, cells })).slice(headerAt + 1);
  return { headers, columns: nameColumns(headers), rows: rows.filter(isData) };
}
