import { toTileSpace } from "@domain/mapTile";
import { LOCAL_START } from "@services/bank/localTown";
import { platformDevice } from "@test/fakes/platform";
import {
  bank,
  heard,
  openHome,
  say,
  showScreensInEachTest,
  tap,
  title,
  words,
} from "@test/screens";
import { metresFromStart, setOnline } from "@test/screenSteps";
import { screen } from "@testing-library/react-native";
import { strToU8, zipSync } from "fflate";

const ARCHIVE_URI = "file:///app/tiles.zip";
const BUNDLED = { mainRoads: "", streets: "M0 0l10 10", paths: "" };
const SERVED = { mainRoads: "", streets: "M5 5l20 20", paths: "" };

jest.mock("expo-asset", () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: ARCHIVE_URI }) }) },
}));

showScreensInEachTest();

/** The build carries the nine tiles around the start. */
beforeAll(() => {
  const { x, y } = toTileSpace(LOCAL_START);
  const names = [-1, 0, 1].flatMap((east) =>
    [-1, 0, 1].map((south) => `${Math.floor(x) + east}/${Math.floor(y) + south}`),
  );
  const tile = strToU8(JSON.stringify(BUNDLED));
  const archive = zipSync(Object.fromEntries(names.map((name) => [name, tile])));
  globalThis.fetch = jest.fn(async () => ({ arrayBuffer: async () => archive.buffer }));
});

const drawn = (id: string) => screen.queryAllByTestId(id, { includeHiddenElements: true });
const streets = () => new Set(drawn("map.streets").map(({ props }) => props.d));

test("offline, it draws the bundled streets, the markers and the credit", async () => {
  await openHome();
  await tap("withdraw");
  bank.setFault("all", { error: new Error("offline") });
  await setOnline(false);
  await say("map");
  expect(heard()).toContain(`Map | ${words("map.legend")}`);
  expect(streets()).toEqual(new Set([BUNDLED.streets]));
  expect([drawn("map.atm").length, drawn("map.start").length]).toEqual([3, 1]);
  expect(screen.getByText("© OpenStreetMap contributors")).toBeTruthy();
  expect(fetch.mock.calls).toEqual([[ARCHIVE_URI]]);
  expect(bank.calls).not.toContain("tile");
  await say("show the list");
  expect(title()).toBe(words("nearby.title"));
});

test("beyond the bundled area it asks the server, and says when streets are missing", async () => {
  await openHome();
  platformDevice.position = metresFromStart(9000, 0);
  bank.setFault("tile", { error: new Error("no answer") });
  await tap("withdraw", "map");
  expect(heard()).toContain(words("map.noStreets"));
  expect(streets().size).toBe(0);

  jest.spyOn(bank, "tile").mockResolvedValue(SERVED);
  await say("try again");
  expect(streets()).toEqual(new Set([SERVED.streets]));
  expect(screen.queryByText(words("map.noStreets"))).toBeNull();
});
