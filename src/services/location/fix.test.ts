import { toFix } from "./fix";

test.each([
  ["Android, with neither", [0, 0], [0, 0]],
  ["Android, with no heading", [1.2, 0], [1.2, null]],
  ["an iPhone, with neither", [-1, -1], [null, null]],
  ["an iPhone at rest", [0, -1], [0, null]],
  ["a browser, with neither", [null, NaN], [null, null]],
  ["a walker", [1.2, 90], [1.2, 90]],
])("the guide gets speed and heading from %s", (_phone, [speed, heading], expected) => {
  const coords = { latitude: 40, longitude: -3, accuracy: 5, speed, heading };
  const { speedMps, headingDeg } = toFix({ coords, timestamp: 0 });
  expect([speedMps, headingDeg]).toEqual(expected);
});
