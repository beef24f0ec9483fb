import { InputError } from "@domain/inputError";
import Papa from "papaparse";

/** Visits the rows that are not blank, numbered as a spreadsheet would. */
export function forEachCsvRow(
  text: string,
  delimiter: string,
  visit: (cells: string[], rowNumber: number) => void,
): void {
  let rowNumber = 0;
  // Files that several people have edited mix their line endings.
  Papa.parse<string[]>(text.replace(/\r\n?/g, "\n"), {
    delimiter,
    newline: "\n",
    // The fast mode would hold every line of the file at once.
    fastMode: false,
    step: ({ data: cells, errors }) => {
      rowNumber++;
      if (errors.length > 0) {
        throw new InputError(`Row ${rowNumber}: a quotation mark is misplaced or never closed.`);
      }
      if (cells.some((cell) => cell.trim())) visit(cells, rowNumber);
    },
  });
}
