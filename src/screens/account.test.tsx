import { platformDevice } from "@test/fakes/platform";
import {
  bank,
  heard,
  openApp,
  openHome,
  pass,
  say,
  showScreensInEachTest,
  tap,
  title,
  words,
} from "@test/screens";
import { setOff, withdrawOnce } from "@test/screenSteps";
import { answer, walk } from "@test/tripScreens";
import { act, screen } from "@testing-library/react-native";

showScreensInEachTest();

async function openShortcut(code: string) {
  heard();
  act(() => platformDevice.openLink(`atmfinder://shortcut?code=${code}`));
  await pass(1000);
}

describe("the banking app's shortcut, while the app runs", () => {
  test("signs in and lands on Home", async () => {
    await openApp();
    await openShortcut(platformDevice.newCode("Ana"));
    expect(heard()).toMatch(/Signed in as Ana\..*Home/);
    expect(title()).toBe(words("home.title"));
  });

  test("brings the same customer back to Home from any screen", async () => {
    await openHome();
    await tap("settings", "history");
    await openShortcut(platformDevice.newCode("Ana"));
    expect(title()).toBe(words("home.title"));
  });

  test("explains a refused code, and the bank's page still signs in", async () => {
    await openApp();
    await openShortcut("used");
    expect(heard()).toContain(words("account.shortcutRefused"));
    await say("sign in");
    expect(title()).toBe(words("home.title"));
  });
});

describe("a shortcut for another customer", () => {
  test("shows nothing of the first customer after a yes", async () => {
    await openHome();
    await withdrawOnce();
    await openShortcut(platformDevice.newCode("Berta"));
    const question = heard();
    expect(question).toContain(words("switchAccount.toNamed", { name: "Berta" }));
    expect(question).not.toContain(words("switchAccount.endsGuidance"));
    await say("yes");
    expect(heard()).toMatch(/Signed in as Berta\..*Options: Withdraw cash or Settings/);
    expect(screen.queryByText(/Ana|Calle Mayor/)).toBeNull();
  });

  test("lets the directions go on while it asks, and after a no", async () => {
    await openHome();
    await setOff();
    await openShortcut(platformDevice.newCode("Berta"));
    expect(heard()).toContain(words("switchAccount.endsGuidance"));
    await walk(26, 0);
    expect(heard()).toMatch(/turn right/i);
    expect(title()).toBe(words("switchAccount.title"));
    await answer("no");
    await pass(3000);
    expect(title()).toBe(words("guidance.title"));
    expect(heard()).toMatch(/turn right/i);
    await tap("back");
    expect(screen.getByText("Hello, Ana")).toBeTruthy();
  });

  test("after a no, still tells a customer whose session had ended to sign in", async () => {
    await openHome();
    await setOff();
    bank.revokeTokens();
    await pass(5000);
    await openShortcut(platformDevice.newCode("Berta"));
    await tap("no");
    expect(heard()).toContain(words("account.directionsGoOn"));
  });

  test("stops the guidance and the location on a yes", async () => {
    await openHome();
    await setOff();
    await openShortcut(platformDevice.newCode("Berta"));
    await tap("yes");
    heard();
    await walk(26, 0);
    expect(heard()).not.toMatch(/turn right/i);
    expect([title(), platformDevice.tracking]).toEqual([words("home.title"), null]);
  });
});

test("signing out asks first, and the trip is found again at the next sign-in", async () => {
  await openHome();
  await setOff();
  await tap("back", "settings");
  await say("sign out");
  expect(heard()).toContain(words("signOut.endsGuidance"));
  await say("no");
  expect(platformDevice.tracking).not.toBeNull();

  await say("sign out");
  await say("yes");
  expect(heard()).toContain(words("account.signedOut"));
  expect([platformDevice.tracking, platformDevice.secureStorage.size]).toEqual([null, 0]);
  await tap("signIn");
  expect(heard()).toContain(words("trip.found"));
  expect(title()).toBe(words("route.title"));
});

test("Repeat on Sign-in gives the direction too, when the session ends on the way", async () => {
  await openHome();
  await setOff();
  bank.revokeTokens();
  await pass(5000);
  heard();
  await tap("repeat");
  await pass(3000);
  expect(heard()).toMatch(/In 40 steps, turn right.*Your session has ended/);
});
