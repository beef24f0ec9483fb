import { posix } from "node:path";

import { InputError } from "@domain/inputError";
import { decodeText, quoted } from "@server/region/text";
import { CsvError, parse } from "csv-parse/sync";
import { unzipSync } from "fflate";

const MAX_TABLE_MB = 500;
const MAX_ROW_CHARACTERS = 100_000;

/** A row's cell by column name: trimmed, and empty where the column is absent. */
export type TRow = (column: string) => string;

export function badCell(row: TRow, column: string, expected: string): InputError {
  return new InputError(`${column} is ${quoted(row(column))}, which is not ${expected}.`);
}

/** The tables of a GTFS zip, unpacked one at a time. */
export class FeedTables {
  constructor(private readonly zip: Uint8Array) {}

  /** An absent table has no rows. A fault that `visit` throws is given its table and line. */
  forEachRow(table: string, requiredColumns: string[], visit: (row: TRow) => void): void {
    let columns: Map<string, number> | undefined;
    let line = 0;

    const onRecord = (cells: string[], { lines }: { lines: number }): null => {
      line = lines;
      if (columns) {
        const indexOf = columns;
        visit((column) => cells[indexOf.get(column) ?? cells.length]?.trim() ?? "");
        return null;
      }
      columns = new Map(cells.map((name, index) => [name.trim(), index]));
      const missing = requiredColumns.find((column) => !columns?.has(column));
      if (missing) throw new InputError(`the column ${missing} is missing.`);
      return null;
    };

    const text = this.textOf(table);
    try {
      parse(text, {
        relax_column_count: true,
        relax_quotes: true,
        skip_records_with_empty_values: true,
        max_record_size: MAX_ROW_CHARACTERS,
        on_record: onRecord,
      });
    } catch (error) {
      if (error instanceof CsvError) throw new InputError(`${table}: ${error.message}`);
      if (!(error instanceof InputError)) throw error;
      throw new InputError(`${table}, line ${line}: ${error.message}`);
    }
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
