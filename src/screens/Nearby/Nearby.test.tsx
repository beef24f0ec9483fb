import { LOCAL_ATMS } from "@services/bank/localTown";
import { platformDevice } from "@test/fakes/platform";
import {
  bank,
  heard,
  openHome,
  pass,
  say,
  showScreensInEachTest,
  tap,
  title,
  words,
} from "@test/screens";
import { metresFromStart, setLocationPermission, setOnline } from "@test/screenSteps";
import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

showScreensInEachTest();

const NO_ANSWER = { error: new Error("no answer") };
const rows = () => screen.queryAllByTestId(/^atm\./).map(({ props }) => props.testID);

async function gesture(id: "swipe" | "doubleTap", event = {}) {
  act(() => fireGestureHandler(getByGestureTestId(id), [event]));
  await pass(1000);
}

/** Leaves a list on the phone, and the user back on Home three minutes later. */
async function saveList() {
  await openHome();
  await tap("withdraw", "back");
  jest.setSystemTime(Date.now() + 3 * 60_000);
  heard();
}

describe("choosing", () => {
  test("swipes move along the list, and a double tap chooses", async () => {
    await openHome();
    await tap("withdraw");
    expect(heard()).toMatch(/metres\. Calle Mayor 4\. Available\. Physical keypad\. Step-free\./);
    await gesture("swipe", { translationX: 200 });
    expect(heard()).toContain(words("page.startOfList"));
    await gesture("swipe", { translationX: -200 });
    await gesture("swipe", { translationX: -200 });
    expect(heard()).toMatch(/Toledo 12.*Gran Vía 30.*Indoors, hours not known/);
    await gesture("doubleTap");
    await tap("preset.50", "card.debit");
    expect(heard()).toContain("Cash machine: Gran Vía 30");
  });

  test("a touchscreen is warned of first, and only a yes goes on", async () => {
    await openHome();
    await tap("withdraw");
    await say("Toledo");
    expect(heard()).toContain(`${words("atm.keypadWarning.no")} Use it anyway?`);
    await say("no");
    expect(title()).toBe(words("nearby.title"));
    await say("the second one");
    await say("yes");
    expect(title()).toBe(words("amount.title"));
  });

  test("a step-free user gets step-free distances, and a warning of steps", async () => {
    await openHome({ stepFree: true });
    const lookUp = jest.spyOn(bank, "nearbyAtms");
    await tap("withdraw");
    expect(lookUp).toHaveBeenCalledWith(expect.anything(), true);
    await say("next");
    expect(heard()).toContain(words("atm.stepFree.no"));
    await say("choose");
    expect(heard()).toContain(words("atm.stepFreeWarning.no"));
  });

  test("with every machine down, it says that none is available", async () => {
    for (const { id } of LOCAL_ATMS) bank.setAtmStatus(id, "noCash");
    await openHome();
    await tap("withdraw", "choose");
    expect(heard()).toContain(`has no cash. ${words("nearby.noneAvailable")}`);
    expect(title()).toBe(words("nearby.title"));
  });
});

describe("the position", () => {
  test("an approximate one is explained, and the phone's settings are offered", async () => {
    await openHome();
    await setLocationPermission("approximate");
    await tap("withdraw");
    expect(heard()).toContain(words("nearby.approximate"));
    await say("use my location");
    expect(heard()).toContain(words("nearby.allowInSettings"));
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    await setLocationPermission("granted");
    expect(heard()).toContain("Calle Mayor 4");
    expect(screen.queryByText(words("nearby.approximate"))).toBeNull();
  });

  test("with no fix it says so after 8 s, and a retry finds the list", async () => {
    await openHome();
    platformDevice.position = null;
    await tap("withdraw");
    expect(heard()).toContain(words("nearby.searching"));
    await pass(8000);
    expect(heard()).toContain(`${words("nearby.trouble.noFix")} Options: Try again or Search by`);
    platformDevice.position = metresFromStart(0, 0);
    await say("try again");
    expect(heard()).toContain("Calle Mayor 4");
  });

  test("a lapsed permission is explained before the phone asks again", async () => {
    await openHome();
    await setLocationPermission("unasked");
    await tap("withdraw");
    expect(heard()).toContain(words("setup.location.message"));
    expect(platformDevice.prompts).toEqual([]);
    await say("continue");
    expect(platformDevice.prompts).toEqual(["location"]);
    expect(heard()).toContain("Calle Mayor 4");
  });

  test("refusing that prompt leads to the address search", async () => {
    await openHome();
    await setLocationPermission("unasked");
    platformDevice.locationAnswer = "denied";
    await tap("withdraw", "continue");
    expect(heard()).toContain(`${words("nearby.noLocation")} Options: Search by address`);
  });

  test("an area that is not covered offers another address, and not the saved list", async () => {
    await saveList();
    jest.spyOn(bank, "nearbyAtms").mockResolvedValue([]);
    await tap("withdraw");
    expect(heard()).toContain(words("nearby.notCovered"));
    expect(rows()).toEqual([]);
    await say("search by address");
    expect(title()).toBe(words("address.title"));
  });
});

describe("the saved list", () => {
  test("shows at once, and is read with its age when the server takes over 8 s", async () => {
    await saveList();
    bank.setFault("nearbyAtms", { delayMs: 20_000 });
    await tap("withdraw", "choose");
    expect(rows()).toHaveLength(3);
    expect(heard()).toContain(words("nearby.stillSearching"));
    await pass(5500);
    expect(heard()).not.toContain("saved");
    await pass(1000);
    expect(heard()).toMatch(
      /not answering\. This list was saved 3 minutes ago, and may have changed\. [^.]+ metres\. Calle Mayor 4/,
    );
  });

  test("says when it was saved somewhere else, and nothing is chosen offline", async () => {
    await saveList();
    platformDevice.position = metresFromStart(900, 0);
    await setOnline(false);
    await tap("withdraw");
    expect(heard()).toContain(words("nearby.savedElsewhere"));
    await say("choose");
    expect(heard()).toContain("You cannot reserve cash");
    await setOnline(true);
    expect(heard()).toMatch(/^[^.]+ metres\. Calle Mayor 4/);
  });

  test("does not pass for a list from here when the position is not known", async () => {
    await saveList();
    platformDevice.position = null;
    await tap("withdraw");
    await pass(8000);
    expect(heard()).toContain(words("nearby.savedWithoutFix"));
  });

  test("keeps the user's row while they walk away from where it was saved", async () => {
    await saveList();
    bank.setFault("nearbyAtms", NO_ANSWER);
    await tap("withdraw", "next", "next");
    platformDevice.position = metresFromStart(900, 0);
    await pass(60_000);
    expect(heard()).toContain(words("nearby.savedElsewhere"));
    await tap("choose", "preset.50", "card.debit");
    expect(heard()).toContain("Cash machine: Gran Vía 30");
  });

  test("a refresh that fails once does not move the user's row", async () => {
    await openHome();
    await tap("withdraw", "next", "next");
    bank.setFault("nearbyAtms", NO_ANSWER);
    await pass(60_000);
    expect(heard()).toContain(words("nearby.trouble.noAnswer"));
    bank.setFault("nearbyAtms", null);
    await pass(60_000);
    expect(heard()).toMatch(/^[^.]+ metres\. Gran Vía 30/);
  });
});
