import { keepPlaces } from "./keepPlaces";

const list = (ids, status = "available") => [...ids].map((id) => ({ id, status }));
const idsOf = (rows) => rows.map(({ id }) => id).join("");

test("the pinned row keeps its place while the others are sorted afresh", () => {
  const rows = keepPlaces(list("abcd"), list("dcab"), ({ id }) => id === "b");
  expect(idsOf(rows)).toBe("dbca");
});

test("a pinned row takes its fresh status", () => {
  const rows = keepPlaces(list("ab"), list("ba", "noCash"), ({ id }) => id === "a");
  expect(rows).toEqual(list("ab", "noCash"));
});

test("with every row pinned, none moves or leaves, and new ones come last", () => {
  expect(idsOf(keepPlaces(list("abc"), list("xca"), () => true))).toBe("abcx");
});
