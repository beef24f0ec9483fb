import "@state/trip/backgroundTask";

import { LANGUAGES } from "@domain/user";
import { createLocalBankApi } from "@services/bank/localBankApi";
import { LOCAL_ATMS } from "@services/bank/localTown";
import { connectBank } from "@state/account/bank";
import { signOut } from "@state/account/session";
import { localize } from "@state/localize";
import { changeSettings } from "@state/settings";
import { platformDevice } from "@test/fakes/platform";
import { voiceDevice } from "@test/fakes/voice";
import { act, fireEvent, render, screen } from "@testing-library/react-native";

import App from "./App";

jest.useFakeTimers();

const pass = async (ms) => {
  for (let passed = 0; passed < ms; passed += 500)
    await act(() => jest.advanceTimersByTimeAsync(500));
};
const words = (key) => localize(key).speech;

async function press(name, thenMs = 15_000) {
  fireEvent.press(screen.getByRole("button", { name }), { nativeEvent: {} });
  await pass(thenMs);
}

afterEach(async () => {
  await act(signOut);
  platformDevice.reset();
  voiceDevice.reset();
});

test.each(LANGUAGES)(
  "with a screen reader on, each message has one voice: %s",
  async (language) => {
    const bank = createLocalBankApi();
    connectBank(bank);
    voiceDevice.setScreenReader(true);
    render(<App />);
    await pass(1000);
    act(() => changeSettings({ language, isSetUp: true }));
    await pass(1000);
    voiceDevice.spoken.length = 0;

    await press(words("signIn.action"));
    await press(words("home.withdraw"));
    await press(words("nearby.choose"));
    fireEvent.press(screen.getByTestId("preset.50"), { nativeEvent: {} });
    await pass(15_000);
    fireEvent.press(screen.getByTestId("card.debit"), { nativeEvent: {} });
    await pass(15_000);
    await press(words("reserve.yes"));
    await press(new RegExp(`^${words("route.walk")}`));
    await press(words("tripControl.atMachine"));
    for (const step of ["insertCard", "enterPin", "takeCard", "takeCash"]) {
      bank.emitStep(step);
      await pass(6000);
    }
    bank.emit({ kind: "result", code: "cashTaken", text: "THANK YOU", card: "withCustomer" });
    await pass(15_000);

    const { spoken, readerSaid, faults, listenings } = voiceDevice;
    expect(screen.getByRole("heading", { name: words("outcome.completed") })).toBeTruthy();
    expect(readerSaid.join(" ")).toContain(words("reserve.question"));
    expect(spoken.join(" ")).toContain(words("machine.takeCash"));
    expect(spoken.filter((text) => readerSaid.includes(text))).toEqual([]);
    expect([faults, listenings]).toEqual([[], []]);
  },
);

test("a refresh keeps the rows in place, and speaks only of the row that the user is on", async () => {
  const bank = createLocalBankApi();
  connectBank(bank);
  voiceDevice.setScreenReader(true);
  render(<App />);
  await pass(1000);
  act(() => changeSettings({ language: "en", isSetUp: true }));
  await press(words("signIn.action"));
  await press(words("home.withdraw"));
  const rows = () => screen.getAllByRole("button", { name: /^\d+ metres\. / });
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
