import type { TClock } from "@server/clock";

import { Records } from "./records";

interface IMovableClock {
  now: TClock;
  /** The clock keeps running from there, also after a restart. */
  moveTo(time: Date): void;
}

export function createMovableClock(dataDir?: string): IMovableClock {
  const records = new Records<number>(dataDir, "clock");
  return {
    now: () => new Date(Date.now() + (records.get("offsetMs") ?? 0)),
    moveTo: (time) => void records.save("offsetMs", time.getTime() - Date.now()),
  };
}
