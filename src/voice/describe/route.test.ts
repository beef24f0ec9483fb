import type { CrossingControl, TransitCall } from "@domain/route";
import { DEFAULT_PREFERENCES, type Language } from "@domain/user";
import { routeOf } from "@test/walker";
import { describe, expect, it } from "vitest";

import { describeRoute } from "./route";

function crossingsIn(language: Language, ...controls: CrossingControl[]): string {
  const crossings = controls.map((control) => ({ metres: 50, crossing: { control } }));
  return describeRoute(
    { ...DEFAULT_PREFERENCES, language },
    routeOf([...crossings, { metres: 50 }]),
  ).speech;
}

describe("a route's description", () => {
  it("counts crossings of one kind once, and lists those of several", () => {
    expect(crossingsIn("en", "sound")).toContain("One crossing, with audible traffic lights.");
    expect(crossingsIn("es", "signals", "signals")).toContain("dos cruces, todos con semáforo.");
    expect(crossingsIn("en", "marked", "unknown", "marked")).toContain(
      "3 crossings: 2 designated for pedestrians and one of unknown type.",
    );
  });

  it("gives no time or distance for a route of no length", () => {
    const preferences = { ...DEFAULT_PREFERENCES, language: "en" } as const;
    expect(describeRoute(preferences, routeOf([{ metres: 0 }])).text).toBe(
      "It is only a few metres away. The map shows no crossings.",
    );
  });

  it.each([
    [false, "Hora prevista: la una y cinco de la tarde."],
    [true, "Hora estimada: hacia la una y cinco de la tarde. La empresa no da una hora exacta."],
  ])("says whether a time is an estimate (%s)", (isEstimate, said) => {
    const transit: TransitCall = {
      line: "12",
      headsign: "Puerto",
      stopName: "Teatro",
      at: "2027-01-06T13:05:00Z",
      clockTime: "13:05",
      vehicle: "bus",
      access: "yes",
      isEstimate,
    };
    const route = routeOf([{ metres: 60, instruction: "board", transit }, { metres: 40 }]);
    expect(describeRoute({ ...DEFAULT_PREFERENCES, language: "es" }, route).speech).toContain(said);
  });
});
