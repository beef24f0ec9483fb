/** Where the user is on the walk at one instant. */
export interface IMoment {
  alongM: number;
  errorM: number;
  speedMps: number;
  /** Counts cannot be trusted. */
  isUnsure: boolean;
  /** Directions are felt and not spoken. */
  isByPulses: boolean;
  /** A kerb that the user seems to have passed, but may still be at. */
  doubtedKerbM: number | null;
  /** The fixes have no speed, so standing and walking look alike over a few metres. */
  isDrifting: boolean;
}

const MOST_DOUBT_M = 15;

export function exactlyAt(alongM: number): IMoment {
  const certain = { errorM: 0, isUnsure: false, doubtedKerbM: null, isDrifting: false };
  return { ...certain, alongM, speedMps: 0, isByPulses: false };
}

/** The least progress that the user can have made, for whatever tells them to walk on. */
export function surelyReachedM({ alongM, errorM, doubtedKerbM }: IMoment): number {
  return Math.min(alongM - Math.min(1.5 * errorM, MOST_DOUBT_M), doubtedKerbM ?? Infinity);
}

/** A speed will soon show whether the user has left the kerb, and what lies beyond waits for it. */
export function isHeldAtKerb({ doubtedKerbM, isDrifting }: IMoment): boolean {
  return doubtedKerbM !== null && !isDrifting;
}

/**
 * The user may be on either side of a road, and the fixes will not tell which in time. What lies
 * beyond it is then foretold: said in every mode, in words that hold on both sides.
 */
export function isEitherSide({ doubtedKerbM, isDrifting }: IMoment): boolean {
  return doubtedKerbM !== null && isDrifting;
}
