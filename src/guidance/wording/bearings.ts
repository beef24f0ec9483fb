import { turnBetween } from "@domain/geometry";
import type { Language } from "@domain/user";
import type { THapticPattern } from "@voice/announcement";
import { phrase, type IPhrase } from "@voice/phrase";

type TSide = "ahead" | "left" | "right" | "behind";

interface IDirection {
  phrase: IPhrase;
  /** Left out when the way the user faces is not known. */
  pattern?: THapticPattern;
}

const COMPASS_POINTS = [
  "north",
  "northEast",
  "east",
  "southEast",
  "south",
  "southWest",
  "west",
  "northWest",
] as const;

/** The off-route pattern means "turn round and go back" wherever it is played. */
const PATTERNS: Record<TSide, THapticPattern> = {
  ahead: "straight",
  left: "left",
  right: "right",
  behind: "offRoute",
};

function sideOf(facingDeg: number, targetDeg: number): TSide {
  const turnDeg = turnBetween(facingDeg, targetDeg);
  if (Math.abs(turnDeg) <= 45) return "ahead";
  if (Math.abs(turnDeg) >= 135) return "behind";
  return turnDeg < 0 ? "left" : "right";
}

/** "on your left", or a compass point when the way the user faces is not known. */
export function whereItLies(
  language: Language,
  facingDeg: number | null,
  targetDeg: number,
): IDirection {
  if (facingDeg === null) {
    const point = COMPASS_POINTS[Math.round(targetDeg / 45) % COMPASS_POINTS.length];
    return { phrase: phrase(language, `guide.compass.${point}`) };
  }
  const side = sideOf(facingDeg, targetDeg);
  return { phrase: phrase(language, `guide.side.${side}`), pattern: PATTERNS[side] };
}

/** "Turn to your left.", or "Face north." */
export function howToFace(
  language: Language,
  facingDeg: number | null,
  targetDeg: number,
): IDirection {
  const { phrase: direction, pattern } = whereItLies(language, facingDeg, targetDeg);
  if (facingDeg === null) return { phrase: phrase(language, "guide.face.compass", { direction }) };
  return { phrase: phrase(language, `guide.face.${sideOf(facingDeg, targetDeg)}`), pattern };
}
