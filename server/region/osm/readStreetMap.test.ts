import { InputError } from "@domain/inputError";
import { scratchFiles } from "@test/regionFixtures";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { readStreetMap } from "./readStreetMap";

const files = scratchFiles();
const node = (id: number, tags = "") =>
  `<node id="${id}" lat="${id / 1000}" lon="1">${tags}</node>`;
const tag = (key: string, value: string) => `<tag k="${key}" v="${value}"/>`;
const way = (id: number, refs: number[], tags = "") =>
  `<way id="${id}">${refs.map((ref) => `<nd ref="${ref}"/>`).join("")}${tags}</way>`;
const osm = (...elements: string[]) => `<osm>${elements.join("")}</osm>`;
const STREET = tag("highway", "residential") + tag("name", "Rúa d&apos;Ourense");

/** Ways as the ids of their nodes, which these maps keep in the latitude. */
async function read(xml: string) {
  const map = await readStreetMap(files.write("map.osm", xml));
  const ids = (nodes: number[]) => nodes.map((index) => Math.round(map.lat[index] * 1000));
  return { map, ids, ways: map.ways.map(({ nodes }) => ids(nodes)) };
}

const SQUARE = osm(
  ...[1, 2, 3, 4, 5, 6].map((id) => node(id)),
  node(7, tag("amenity", "atm")),
  way(1, [1, 2, 3, 1]),
  way(2, [4, 5, 6, 4]),
  way(3, [1, 4], STREET),
  `<relation id="1"><member type="way" ref="1" role="outer"/><member type="way" ref="2" role="inner"/>
   <member type="way" ref="99" role="inner"/>${tag("type", "multipolygon")}${tag("highway", "pedestrian")}</relation>`,
);
/** SQUARE, converted with `osmium cat`. */
const SQUARE_PBF = Buffer.from(
  "AAAADQoJT1NNSGVhZGVyGDgQLBo0eJxT4vMvzg1OzkjNTdQNM9AzU+JySc0rTvXLT0ktbmLkzS/OzSzN1TfUMzTV" +
    "MwAAMKgNWAAAAAsKB09TTURhdGEYOxBNGjd4nOMS4GLgYk/MTc3LLKnkYk4syRWyFDLnYmeCACfRBXMYMZEXV8Ot" +
    "I5wMYBAEpRmZGADBSxEKAAAACwoHT1NNRGF0YRheEFYaWnic49LjYuBiz8hMzyhPrORiyUvMTeXiLkotzkxJzSvJ" +
    "TMzh4gs6vCtRIUXdv7QoNa84VUhFioOD0YmFiYmJGchicmLhALH4OJiFmBiZpJiYWZyYmNgAwFERWwAAAAsKB09T" +
    "TURhdGEYZBBZGmB4nAXBQQ5AMBAFUDNtkR8rS7FyC1tLSzeQmNCEtqmK9HpO5j2MKKBTDoLqsPvxrhnN9ZzJBn/m" +
    "3TsgyCZ3inZ1MP5JEmGscxLbfuhqapm4Y6UnZcpy1swfLYqIfm7ZFYU=",
  "base64",
);

describe("reading a map", () => {
  it("reads the same streets, squares and ATMs from XML and from PBF", async () => {
    const { map, ids, ways } = await read(SQUARE);
    expect(ways).toEqual([[1, 4]]);
    expect(map.ways[0].tags.name).toBe("Rúa d'Ourense");
    expect(map.areas[0].outerWays.map(({ nodes }) => ids(nodes))).toEqual([[1, 2, 3, 1]]);
    expect(map.areas[0].innerWays.map(({ nodes }) => ids(nodes))).toEqual([[4, 5, 6, 4]]);
    expect([...map.nodeTags.values()]).toEqual([{ amenity: "atm" }]);
    expect(await readStreetMap(files.write("map.osm.pbf", SQUARE_PBF))).toEqual(map);
  });

  it("splits a way at missing nodes instead of inventing a street across the gap", async () => {
    const nodes = [1, 2, 4, 5, 7].map((id) => node(id));
    const { map, ways } = await read(osm(...nodes, way(1, [1, 2, 3, 4, 5, 6, 7], STREET)));
    expect(ways).toEqual([
      [1, 2],
      [4, 5],
    ]);
    expect(map.incompleteWayCount).toBe(1);
  });

  it("counts a cut way once, though it also bounds a square", async () => {
    const { map } = await read(SQUARE.replace(way(1, [1, 2, 3, 1]), way(1, [1, 2, 8, 1], STREET)));
    expect(map.incompleteWayCount).toBe(1);
  });

  it("accepts an editor's file: any order, negative ids and deleted ways", async () => {
    const deleted = way(2, [9, 3], STREET).replace("<way", '<way action="delete"');
    const { ways } = await read(
      osm(way(-1, [9, -5, 3], STREET), deleted, node(9), node(-5), node(3)),
    );
    expect(ways).toEqual([[9, -5, 3]]);
  });

  it("drops what nothing uses, and keeps every tag on a street's nodes", async () => {
    const { map } = await read(
      osm(
        node(1, tag("kerb", "raised")),
        node(2),
        node(3, tag("natural", "tree")),
        node(4),
        way(1, [1, 2], STREET),
        way(2, [3, 4], tag("building", "yes")),
      ),
    );
    expect(map.lat).toHaveLength(2);
    expect([...map.nodeTags.values()]).toEqual([{ kerb: "raised" }]);
  });

  it.each([
    ["map.osm", "", /It is empty/],
    ["map.osm", SQUARE.slice(0, 200), /cut short/],
    ["map.osm", "<html></html>", /not OpenStreetMap XML/],
    ["map.osm", `<osm>${"<a>".repeat(100_000)}`, /not OpenStreetMap XML/],
    ["map.osm", osm(node(1)), /no streets/],
    ["map.osm", osm('<node id="5" lat="95" lon="0"/>'), /Node 5 has no valid position/],
    ["map.osm.pbf", SQUARE, /another format/],
    ["map.geojson", "{}", /must end in .osm.pbf or .osm/],
  ])("refuses a broken %s (case %#) with its cause", async (name, content, message) => {
    await expect(readStreetMap(files.write(name, content))).rejects.toThrow(message);
  });

  it("names a file that does not exist", async () => {
    await expect(readStreetMap(files.path("gone.osm"))).rejects.toThrow(/gone.osm does not exist/);
  });

  it.each([
    ["map.osm", Buffer.from(SQUARE)],
    ["map.osm.pbf", SQUARE_PBF],
  ])("reads or refuses any damage to %s, and never crashes", async (name, bytes) => {
    const damage = fc.tuple(fc.nat(bytes.length - 1), fc.nat(255), fc.boolean());
    await fc.assert(
      fc.asyncProperty(damage, async ([offset, byte, isCut]) => {
        const damaged = isCut
          ? bytes.subarray(0, offset)
          : Uint8Array.from(bytes).fill(byte, offset, offset + 1);
        const outcome = await readStreetMap(files.write(name, damaged)).catch((error) => error);
        expect(outcome instanceof InputError || outcome.ways.length > 0).toBe(true);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
