import type { IDatabase } from "./database";

const MAX_ROWS = 10_000;

/**
 * The latest rows that this process used. An embedded database has no other writer, and a query
 * on it costs more than a route search, so reads come here first. For a shared one it stays empty.
 */
export class RowCache<TRow> {
  private readonly rows = new Map<string, TRow>();

  constructor(private readonly database: IDatabase) {}

  get(key: string): TRow | undefined {
    return this.rows.get(key);
  }

  keep(key: string, row: TRow): void {
    if (this.database.isShared) return;
    this.rows.set(key, row);
    if (this.rows.size <= MAX_ROWS) return;
    const [oldestKey] = this.rows.keys();
    this.rows.delete(oldestKey);
  }

  forget(key: string): void {
    this.rows.delete(key);
  }
}
