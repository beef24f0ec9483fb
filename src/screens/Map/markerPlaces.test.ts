import { MARKER_RADIUS, spreadMarkers } from "./markerPlaces";

const SIDE = 360;
const USER = { x: 180, y: 180 };

test("a marker with room stays on its machine, as does one off the map", () => {
  const spots = [
    { x: 60, y: 60 },
    { x: 300, y: 200 },
    { x: 900, y: 20 },
  ];
  expect(spreadMarkers(USER, spots, SIDE)).toEqual(spots);
});

test.each([USER, { x: 5, y: 355 }])("ten machines at %o can all be read", (spot) => {
  const places = [USER, ...spreadMarkers(USER, Array(10).fill(spot), SIDE)];
  const gaps = places.flatMap((a, index) =>
    places.slice(index + 1).map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
  );
  const margins = places.flatMap(({ x, y }) => [x, y, SIDE - x, SIDE - y]);
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(2 * MARKER_RADIUS);
  expect(Math.min(...margins)).toBeGreaterThanOrEqual(MARKER_RADIUS);
});
