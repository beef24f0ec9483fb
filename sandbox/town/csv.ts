export type TCsvRow = Record<string, string | number | boolean | undefined>;

export function toCsv(rows: TCsvRow[]): string {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const cell = (value: TCsvRow[string] = ""): string => `"${String(value).replaceAll('"', '""')}"`;
  const lines = rows.map((row) => columns.map((column) => cell(row[column])).join(","));
  return [columns.join(","), ...lines, ""].join("\n");
}
