import { LANGUAGES } from "@domain/user";
import { LOCAL_ATMS } from "@services/bank/localTown";
import { platformDevice } from "@test/fakes/platform";
import { voiceDevice } from "@test/fakes/voice";
import { bank, openHome, pass, showScreensInEachTest, tap, title, words } from "@test/screens";
import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

showScreensInEachTest();

/** Gives the screen reader time to say all of each screen. */
async function tapAndListen(...ids) {
  for (const id of ids) {
    await tap(id);
    await pass(14_000);
  }
}

test.each(LANGUAGES)(
  "with a screen reader on, each message has one voice: %s",
  async (language) => {
    voiceDevice.setScreenReader(true);
    await openHome({ language });
    await tapAndListen("withdraw", "choose", "preset.50", "card.debit", "yes", "walk", "atMachine");
    for (const step of ["insertCard", "enterPin", "takeCard", "takeCash"]) {
      bank.emitStep(step);
      await pass(6000);
    }
    bank.emit({ kind: "result", code: "cashTaken", text: "THANK YOU", card: "withCustomer" });
    await pass(15_000);

    const { spoken, readerSaid, listenings } = voiceDevice;
    expect(title()).toBe(words("outcome.completed"));
    expect(readerSaid.join(" ")).toContain(words("reserve.question"));
    expect(spoken.join(" ")).toContain(words("machine.takeCash"));
    expect(spoken.filter((text) => readerSaid.includes(text))).toEqual([]);
    expect(listenings).toEqual([]);
  },
);

test("a refresh keeps the rows in place, and speaks only of the row that the user is on", async () => {
  voiceDevice.setScreenReader(true);
  await openHome();
  await tapAndListen("withdraw");
  const rows = () => screen.getAllByTestId(/^atm\./);
  const rowIds = () => rows().map(({ props }) => props.testID);
  expect(rowIds()).toEqual(["atm.atm_1", "atm.atm_2", "atm.atm_3"]);

  voiceDevice.readerSaid.length = 0;
  platformDevice.position = LOCAL_ATMS[2];
  bank.setAtmStatus("atm_2", "noCash");
  await pass(60_000);
  expect(screen.getByRole("button", { name: /Toledo 12\. No cash/ })).toBeTruthy();
  expect(rowIds()).toEqual(["atm.atm_1", "atm.atm_2", "atm.atm_3"]);
  expect(voiceDevice.readerSaid).toEqual([]);

  bank.setAtmStatus("atm_1", "outOfService");
  await pass(60_000);
  expect(voiceDevice.readerSaid).toEqual([words("nearby.statusChanged.outOfService")]);
});

test("the screen reader is moved to the heading of each screen that comes to the front", async () => {
  await openHome();
  const moveFocus = jest.mocked(AccessibilityInfo.sendAccessibilityEvent);
  for (const id of ["withdraw", "choose", "back", "back", "settings", "language", "back"]) {
    moveFocus.mockClear();
    await tap(id);
    const focused = moveFocus.mock.calls.map(([{ props }, event]) => [props["aria-label"], event]);
    expect(focused).toEqual([[title(), "focus"]]);
  }
});
