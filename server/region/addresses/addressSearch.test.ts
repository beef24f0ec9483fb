import { metresBetween } from "@domain/geometry";
import { placeSchema, type Place } from "@domain/place";
import { at, drawStreet, scratchFiles } from "@test/regionFixtures";
import fc from "fast-check";
import { beforeAll, describe, expect, it } from "vitest";

import { createAddressSearch } from "./addressSearch";
import { buildGazetteer } from "./gazetteer";

const files = scratchFiles();
let search: (query: string) => Place[];

beforeAll(async () => {
  const streetMap = await files.streetMap((map) => {
    const door = (street: string, number: string, x: number, y: number) =>
      map.node({ x, y }, { "addr:street": street, "addr:housenumber": number });
    drawStreet(map, "Calle Mayor", 0, 500);
    drawStreet(map, "Calle Mayor", 500, 1000);
    drawStreet(map, "Calle Mayor", 20_000, 20_200);
    drawStreet(map, "Plaza Mayor", 0, 100, 100);
    drawStreet(map, "Avenida del Doctor Marañón", 0, 300, 200);
    drawStreet(map, "Passeig de Gràcia", 0, 300, 300);
    drawStreet(map, "Calle Dos de Mayo", 0, 300, 400);
    map.way(
      [
        { x: 0, y: 500 },
        { x: 100, y: 500 },
      ],
      { highway: "residential", name: "Posta kalea", "name:es": "Calle Correo" },
    );
    door("Calle Mayor", "4", 40, -8);
    door("C/ Mayor", "4B", 50, -8);
    door("Mayor", "21;23", 700, 8);
    door("Calle Dos de Mayo", "2", 10, 408);
    map.node({ x: 300, y: 50 }, { amenity: "hospital", name: "Hospital de Santa Ana" });
    map.node({ x: 400, y: 60 }, { place: "town", name: "Villarriba" });
    map.node({ x: 20_100, y: 60 }, { place: "village", name: "Villabajo" });
  });
  search = createAddressSearch(buildGazetteer(streetMap));
});

describe("address search", () => {
  it.each([
    ["Calle Mayor 4", "Calle Mayor 4"],
    ["c/mayor, nº 4b", "Calle Mayor 4B"],
    ["mayor 23", "Calle Mayor 23"],
    ["calle mayor 4, 2º izquierda, 28013", "Calle Mayor 4"],
    ["pza. mayor", "Plaza Mayor"],
    ["AVDA DR MARANON", "Avenida del Doctor Marañón"],
    ["paseo de gracia", "Passeig de Gràcia"],
    ["calle correo", "Posta kalea"],
    ["calle 2 de mayo", "Calle Dos de Mayo"],
    ["calle 2 de mayo 2", "Calle Dos de Mayo 2"],
    ["hospital sta ana", "Hospital de Santa Ana"],
    ...["marañom", "marañn", "marrañon", "mraañon"].map((typo) => [
      `doctor ${typo}`,
      "Avenida del Doctor Marañón",
    ]),
  ])("finds %s", (query, name) => {
    expect(search(query)[0].name).toBe(name);
  });

  it("puts an address at its door", () => {
    expect(metresBetween(search("mayor 21")[0], at(700, 8))).toBeLessThan(1);
  });

  it("gives the closest number under its own name when the map lacks the one asked for", () => {
    expect(search("calle mayor 27")[0].name).toBe("Calle Mayor 23");
  });

  it("lists a street once, and tells its namesake apart by town", () => {
    const streets = search("calle mayor").filter(({ name }) => name === "Calle Mayor");
    expect(streets.map(({ locality }) => locality).sort()).toEqual(["Villabajo", "Villarriba"]);
    expect(search("calle mayor villabajo")).toMatchObject([{ locality: "Villabajo" }]);
  });

  it.each(["", " , ", "de la", "calle inexistente", "constructor"])(
    "finds nothing for %j",
    (query) => {
      expect(search(query)).toEqual([]);
    },
  );

  it("answers any text with a short list of places", () => {
    const word = fc.oneof(
      fc.constantFrom("mayor", "calle", "4", "9".repeat(400)),
      fc.string({ unit: "binary" }),
    );
    fc.assert(
      fc.property(fc.array(word), (words) => {
        expect(
          placeSchema
            .array()
            .max(8)
            .safeParse(search(words.join(" "))).success,
        ).toBe(true);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
