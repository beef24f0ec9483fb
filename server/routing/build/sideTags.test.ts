import { expect, it } from "vitest";

import { tagsOfSide } from "./sideTags";

it("takes the most particular of a pavement's own tags", () => {
  const tags = { surface: "asphalt", "sidewalk:surface": "sett", "sidewalk:left:surface": "sand" };
  expect(tagsOfSide(tags, "left", true).surface).toBe("sand");
  expect(tagsOfSide(tags, "right", true).surface).toBe("sett");
});

it("gives a mapped pavement neither the road's surface nor its cycles", () => {
  const tags = { surface: "gravel", bicycle: "yes", wheelchair: "no" };
  expect(tagsOfSide(tags, "left", true)).toEqual({ wheelchair: "no" });
  expect(tagsOfSide(tags, "left", false)).toEqual({ surface: "gravel", wheelchair: "no" });
});
