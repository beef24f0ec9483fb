/** A route to an ATM that begins with an arc. */
export interface IOffer {
  arc: number;
  atm: number;
  cost: number;
  metres: number;
  seconds: number;
  crossings: number;
}

/** An offer's six numbers, and where the next offer of its list starts. */
const RECORD = 7;
const NEXT = 6;
const NONE = -1;

/**
 * Waiting offers by whole unit of cost, which is order enough and far quicker than a heap.
 * Millions pass through it, so they are lists in one typed array whose records are used again.
 */
export class OfferQueue {
  private readonly first: Int32Array;
  private readonly last: Int32Array;
  private records = new Float64Array(RECORD * 1024);
  private used = 0;
  private free = NONE;

  /** Offers that cost more than `highestCost` are dropped. */
  constructor(private readonly highestCost: number) {
    this.first = new Int32Array(highestCost + 1).fill(NONE);
    this.last = new Int32Array(highestCost + 1);
  }

  push({ arc, atm, cost, metres, seconds, crossings }: IOffer): void {
    if (cost > this.highestCost) return;
    const at = this.allocate();
    const { records, first, last } = this;
    records[at] = arc;
    records[at + 1] = atm;
    records[at + 2] = cost;
    records[at + 3] = metres;
    records[at + 4] = seconds;
    records[at + 5] = crossings;
    records[at + NEXT] = NONE;
    const unit = Math.floor(cost);
    if (first[unit] === NONE) first[unit] = at;
    else records[last[unit] + NEXT] = at;
    last[unit] = at;
  }

  /** Visits every offer, cheapest first. `visit` may push others that cost no less. */
  drain(visit: (offer: IOffer) => void): void {
    for (let unit = 0; unit < this.first.length; unit++) {
      while (this.first[unit] !== NONE) visit(this.shift(unit));
    }
  }

  private shift(unit: number): IOffer {
    const { records } = this;
    const at = this.first[unit];
    this.first[unit] = records[at + NEXT];
    records[at + NEXT] = this.free;
    this.free = at;
    return {
      arc: records[at] | 0,
      atm: records[at + 1] | 0,
      cost: records[at + 2],
      metres: records[at + 3],
      seconds: records[at + 4],
      crossings: records[at + 5] | 0,
    };
  }

  private allocate(): number {
    const { free, records } = this;
    if (free !== NONE) {
      this.free = records[free + NEXT] | 0;
      return free;
    }
    if (this.used === records.length) {
      this.records = new Float64Array(2 * records.length);
      this.records.set(records);
    }
    return (this.used += RECORD) - RECORD;
  }
}
