/** The app's mark on a 100 by 100 canvas: a map pin holding a euro sign, between sound waves. */
export const EMBLEM = {
  pin: "M50 22a20 20 0 0 0-20 20c0 14 14 27 20 37 6-10 20-23 20-37a20 20 0 0 0-20-20z",
  euro: "M57 35.5a9.5 9.5 0 1 0 0 14M39 40h13M39 45h13",
  waves: "M22.5 30a30 30 0 0 0 0 24M77.5 30a30 30 0 0 1 0 24",
  euroWidth: 3,
  waveWidth: 4,
};
