import { InputError } from "@domain/inputError";

import { forEachCsvRow } from "../csvRows";
import { quoted, tidy } from "../text";
import { columnNamed, type TColumn } from "./vocabulary";

const DELIMITERS = [",", ";", "\t", "|"];
const MAX_TITLE_ROWS = 50;
const MAX_HEADER_CHARACTERS = 20_000;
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

function isHeader(cells: string[]): boolean {
  const named = new Set(cells.map(columnNamed));
  return named.has("id") && (named.has("coordinates") || (named.has("lat") && named.has("lon")));
}

/** The header is the first line that some delimiter splits into the columns that are required. */
function findHeader(text: string): { titleRows: number; at: number; delimiter: string } {
  let titleRows = 0;
  for (const { 1: line, index } of text.matchAll(/([^\r\n]*)(?:\r\n?|\n|$)/g)) {
    if (titleRows > MAX_TITLE_ROWS || line.length > MAX_HEADER_CHARACTERS) break;
    const delimiter = DELIMITERS.find((candidate) => isHeader(line.split(candidate)));
    if (delimiter) return { titleRows, at: index, delimiter };
    titleRows++;
  }
  throw new InputError(
    text.startsWith("PK\u0003\u0004")
      ? "It is a workbook. Save the sheet as CSV."
      : "No row near the top names the columns id, lat and lon. The plain header is: " +
          "id,lat,lon,address,hasPhysicalKeypad,stepFree,indoor",
  );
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
  const { titleRows, at, delimiter } = findHeader(text);
  const allRows: IAtmRow[] = [];
  // A title is free text, not CSV. It is blanked, so that the rows keep their numbers.
  forEachCsvRow("\n".repeat(titleRows) + text.slice(at), delimiter, (cells, number) => {
    if (number > MAX_ROWS) throw new InputError(`It has more than ${MAX_ROWS} rows.`);
    allRows.push({ number, cells });
  });

  const [headerRow, ...rows] = allRows;
  const headers = headerRow.cells.map(tidy);
  while (headers.at(-1) === "") headers.pop();
  const isRepeat = ({ cells }: IAtmRow): boolean =>
    headers.every((header, index) => header === tidy(cells[index] ?? ""));
  return { headers, columns: nameColumns(headers), rows: rows.filter((row) => !isRepeat(row)) };
}
