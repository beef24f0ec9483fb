import { posix } from "node:path";

import { InputError } from "@domain/inputError";
import { forEachCsvRow } from "@server/region/csvRows";
import { decodeText, quoted } from "@server/region/text";
import { unzipSync } from "fflate";

const MAX_TABLE_MB = 500;

/** A row's cell by column name: trimmed, and empty where the column is absent. */
export type TRow = (column: string) => string;

export function badCell(row: TRow, column: string, expected: string): InputError {
  return new InputError(`${column} is ${quoted(row(column))}, which is not ${expected}.`);
}

function withPlace(place: string, read: () => void): void {
  try {
    read();
  } catch (error) {
    throw error instanceof InputError ? new InputError(place + error.message) : error;
  }
}

function readHeader(names: string[], required: string[]): Map<string, number> {
  const columns = new Map(names.map((name, index) => [name.trim().toLowerCase(), index]));
  if (names.length === 1 && /[;\t]/.test(names[0])) {
    throw new InputError("GTFS needs commas between the columns.");
  }
  const missing = required.find((column) => !columns.has(column));
  if (missing) throw new InputError(`the column ${missing} is missing.`);
  return columns;
}

function rowOf(cells: string[], columns: Map<string, number>): TRow {
  return (column) => cells[columns.get(column) ?? cells.length]?.trim() ?? "";
}

/** The tables of a GTFS zip, unpacked one at a time. */
export class FeedTables {
  constructor(private readonly zip: Uint8Array) {}

  /** An absent table has no rows. A fault that `visit` throws is given its table and row. */
  forEachRow(table: string, requiredColumns: string[], visit: (row: TRow) => void): void {
    let columns: Map<string, number> | undefined;
    const text = this.textOf(table);
    withPlace(`${table}. `, () =>
      forEachCsvRow(text, ",", (cells, rowNumber) =>
        withPlace(`Row ${rowNumber}: `, () => {
          if (columns) visit(rowOf(cells, columns));
          else columns = readHeader(cells, requiredColumns);
        }),
      ),
    );
  }

  private textOf(table: string): string {
    let isFound = false;
    const files = unzipSync(this.zip, {
      // Feeds are often zipped with their folder.
      filter: ({ name, originalSize }) => {
        if (isFound || posix.basename(name) !== table) return false;
        if (originalSize > MAX_TABLE_MB * 1024 * 1024) {
          throw new InputError(`${table} is larger than ${MAX_TABLE_MB} MB.`);
        }
        return (isFound = true);
      },
    });
    return decodeText(Object.values(files)[0] ?? new Uint8Array());
  }
}
