import type { Atm, NearbyAtm } from "@domain/atm";
import type { Position } from "@domain/geometry";
import { RefusedError } from "@domain/refusal";
import { gt, sql } from "drizzle-orm";

import type { TAtmStatusReport } from "../bank/protocol";
import { ADVISORY_LOCKS, type TDrizzle } from "../db/database";
import { atmStatuses } from "../db/schema";
import type { IRegion } from "../region/region";

const MAX_DISTANCE_BY_AIR_M = 50_000;
const ROWS_PER_INSERT = 1000;
const NO_WALK = { walkingDistanceM: null, walkingTimeS: null, crossings: null };

export const LATEST_STATUS_REVISION = sql<number>`(select coalesce(max(revision), 0) from ${atmStatuses})`;

interface ILiveStatus extends Pick<Atm, "status" | "updatedAt"> {
  version: number;
}

/** The region's ATMs with the status that the bank last sent, which outlives any import. */
export class AtmDirectory {
  private readonly listed: Map<string, Atm>;
  private readonly live = new Map<string, ILiveStatus>();
  private revision = 0;

  constructor(
    private readonly drizzle: TDrizzle,
    private readonly region: IRegion,
  ) {
    this.listed = new Map(region.atms.map((atm) => [atm.id, atm]));
  }

  find(id: string): Atm | undefined {
    const atm = this.listed.get(id);
    return atm && this.withLiveStatus(atm);
  }

  requireAvailable(id: string): Atm {
    const atm = this.find(id);
    if (!atm) throw new RefusedError("atmUnknown", "There is no such ATM.");
    if (atm.status === "available") return atm;
    throw new RefusedError("atmUnavailable", "This ATM is out of service or has no cash.");
  }

  /** Today's facts about a reservation's ATM, or its own copy if the ATM is no longer listed. */
  refresh(copy: Atm): Atm {
    return this.find(copy.id) ?? this.withLiveStatus(copy);
  }

  nearby(from: Position, stepFree: boolean): NearbyAtm[] {
    const { atms, walk } = this.region;
    const onFoot = walk.nearestAtms(from, stepFree);
    if (onFoot.length > 0) {
      return onFoot.map(({ atmIndex, walkingDistanceM, walkingTimeS, crossings }) => ({
        ...this.withLiveStatus(atms[atmIndex]),
        walkingDistanceM,
        walkingTimeS,
        crossings,
      }));
    }
    const byAir = this.region.nearestAtmByAir(from, MAX_DISTANCE_BY_AIR_M);
    return byAir === undefined ? [] : [{ ...this.withLiveStatus(atms[byAir]), ...NO_WALK }];
  }

  isBehind(revision: number): boolean {
    return revision > this.revision;
  }

  /** Reads the changes that any process has stored since the last call. */
  async catchUp(): Promise<void> {
    const rows = await this.drizzle
      .select()
      .from(atmStatuses)
      .where(gt(atmStatuses.revision, this.revision));
    for (const row of rows) {
      const { atmId, status, version, updatedAt, revision } = row;
      if (this.isNews(row)) {
        this.live.set(atmId, { status, version, updatedAt: updatedAt.toISOString() });
      }
      this.revision = Math.max(this.revision, revision);
    }
  }

  /** Stores what the bank reports. A repeated or overtaken report changes nothing. */
  async record(reports: TAtmStatusReport[]): Promise<void> {
    const news = reports.filter((report) => this.isNews(report));
    if (news.length === 0) return;
    news.sort((a, b) => a.version - b.version);
    const latest = [...new Map(news.map((report) => [report.atmId, report])).values()];
    await this.drizzle.transaction(async (transaction) => {
      // Writers take turns, so that no revision appears after a higher one has been read.
      await transaction.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCKS.atmStatuses})`);
      while (latest.length > 0) await upsert(transaction, latest.splice(0, ROWS_PER_INSERT));
    });
    await this.catchUp();
  }

  private isNews({ atmId, version }: Pick<TAtmStatusReport, "atmId" | "version">): boolean {
    return version > (this.live.get(atmId)?.version ?? 0);
  }

  private withLiveStatus(atm: Atm): Atm {
    const live = this.live.get(atm.id);
    return live ? { ...atm, status: live.status, updatedAt: live.updatedAt } : atm;
  }
}

async function upsert(drizzle: TDrizzle, reports: TAtmStatusReport[]): Promise<void> {
  const revision = sql`${LATEST_STATUS_REVISION} + 1`;
  await drizzle
    .insert(atmStatuses)
    .values(reports.map(({ at, ...report }) => ({ ...report, updatedAt: new Date(at), revision })))
    .onConflictDoUpdate({
      target: atmStatuses.atmId,
      set: {
        status: sql`excluded.status`,
        version: sql`excluded.version`,
        updatedAt: sql`excluded.updated_at`,
        revision: sql`excluded.revision`,
      },
      setWhere: sql`excluded.version > ${atmStatuses.version}`,
    });
}
