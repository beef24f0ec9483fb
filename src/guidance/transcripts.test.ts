import { LANGUAGES } from "@domain/user";
import { GuidedWalk } from "@test/guidedWalk";
import { routeOf, standing, straying, TOWN, walking } from "@test/walker";
import { expect, test } from "vitest";

const route = routeOf([
  {
    metres: 110,
    instruction: "right",
    streetName: "C/ Mayor",
    alongName: "C/ Real",
    roadSide: "left",
  },
  {
    metres: 60,
    crossing: {
      control: "sound",
      kerb: "lowered",
      tactile: "yes",
      over: "mainRoad",
      toIsland: true,
    },
    streetName: "Avda. del Mar",
    roadSide: "left",
  },
  {
    metres: 11,
    crossing: { control: "signals", kerb: "flush", over: "mainRoad" },
    streetName: "Avda. del Mar",
  },
  { metres: 8, instruction: "left", streetName: "Avda. del Mar" },
  {
    metres: 60,
    crossing: { control: "unknown", asideM: 5 },
    streetName: "C/ Luna",
    roadSide: "left",
  },
  {
    metres: 80,
    instruction: "right",
    turnDeg: 45,
    hazards: [{ kind: "stairs", atM: 30, lengthM: 5, direction: "down", stairCount: 12 }],
  },
  { metres: 55, crossing: {}, turnDeg: -90, streetName: "C/ Sol", roadSide: "left" },
  { metres: 8, instruction: "right", turnDeg: 45, streetName: "C/ Sol" },
  { metres: 60, roadSide: "right", hazards: [{ kind: "sharedWithCycles", atM: 10, lengthM: 40 }] },
]);
const end = walking(route).at(-1)!;
Object.assign(route.legs.at(-1)!, TOWN.toPosition({ x: end.x - 3, y: end.y }));

/** The user overshoots the first turn, comes back, and follows the rest. */
function transcriptOf(options: ConstructorParameters<typeof GuidedWalk>[1]) {
  const corner = { x: 0, y: 110, alongM: 110 };
  const overshoot = straying(corner, 0, 18);
  return new GuidedWalk(route, options)
    .start()
    .go([...walking(route, 0, 110), ...overshoot, ...[...overshoot].reverse()])
    .go([...walking(route, 110), ...standing(end, 10)])
    .transcript();
}

test.each(LANGUAGES)("a whole walk in %s", async (language) => {
  await expect(transcriptOf({ language })).toMatchFileSnapshot(`transcripts/${language}.txt`);
});

test("a whole walk by pulses", async () => {
  const transcript = transcriptOf({ interactionMode: "haptic" });
  await expect(transcript).toMatchFileSnapshot("transcripts/pulses.txt");
});
