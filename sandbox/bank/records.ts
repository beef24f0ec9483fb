import { appendFileSync, existsSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { InputError } from "@domain/inputError";

/**
 * One kind of the sandbox bank's records, in memory and in a file of JSON lines. Writes are
 * synchronous, so no two of the bank's decisions interleave and each outlives a killed process.
 */
export class Records<TRecord> {
  private readonly records = new Map<string, TRecord>();
  private readonly file: string | undefined;

  constructor(dataDir: string | undefined, name: string) {
    this.file = dataDir && join(dataDir, `bank-${name}.jsonl`);
    if (this.file && existsSync(this.file)) this.load(this.file);
  }

  get(id: string): TRecord | undefined {
    return this.records.get(id);
  }

  all(): TRecord[] {
    return [...this.records.values()];
  }

  save(id: string, record: TRecord): TRecord {
    if (this.file) appendFileSync(this.file, toLine([id, record]));
    this.records.set(id, record);
    return record;
  }

  private load(file: string): void {
    // Whatever follows the last line break is a write that was cut short.
    const lines = readFileSync(file, "utf8").split("\n").slice(0, -1);
    try {
      for (const line of lines) this.records.set(...(JSON.parse(line) as [string, TRecord]));
    } catch {
      throw new InputError(`The sandbox bank's file ${file} is damaged. Set another DATA_DIR.`);
    }
    writeFileSync(`${file}.new`, [...this.records].map(toLine).join(""));
    renameSync(`${file}.new`, file);
  }
}

function toLine(entry: [string, unknown]): string {
  return `${JSON.stringify(entry)}\n`;
}
