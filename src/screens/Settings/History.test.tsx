import { HISTORY_PAGE_SIZE } from "@domain/reservation";
import { bank, heard, openHome, say, showScreensInEachTest, tap, words } from "@test/screens";
import { withdrawOnce } from "@test/screenSteps";
import { screen } from "@testing-library/react-native";

// Jest lays nothing out, and the list draws only the rows that it finds room for.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(600),
    measureFirstChildLayout: box(600),
    measureItemLayout: box(120),
  };
});

showScreensInEachTest();

const NO_ANSWER = { error: new Error("no answer") };

/** Of 10, 20, 30 euros and so on, the newest being the largest. */
async function cancelReservations(count: number) {
  for (let made = 1; made <= count; made++) {
    const request = { atmId: "atm_3", cardId: "debit", amountCents: made * 1000 };
    await bank.cancel((await bank.reserve(request, `key_${made}`)).id);
  }
}

test("an empty history says so", async () => {
  await openHome();
  await tap("settings");
  await say("history");
  expect(heard()).toContain(words("history.empty"));
});

test("amounts are read only on request, newest first, with the outcome and the place", async () => {
  await openHome();
  await cancelReservations(2);
  await withdrawOnce();
  heard();
  await tap("settings", "history");
  expect(heard()).not.toContain("euros");
  expect(screen.getAllByTestId(/^reservation\./)).toHaveLength(3);
  await say("next");
  expect(heard()).toMatch(/50 euros\. Withdrawal complete\. .*Calle Mayor 4/);
  await tap("reservation.reservation_2");
  expect(heard()).toMatch(/\b20 euros\. Reservation cancelled\. .*Gran Vía 30/);
  await say("next");
  expect(heard()).toMatch(/^10 euros/);
  await say("next");
  expect(heard()).toContain(words("page.endOfList"));
});

test("the end of a page is not called the end of the list, even when the next page fails", async () => {
  await openHome();
  await cancelReservations(HISTORY_PAGE_SIZE + 1);
  await tap("settings", "history");
  expect(heard()).not.toContain(words("history.empty"));
  await say("the last one");
  expect(heard()).toMatch(/\b20 euros/);

  bank.setFault("reservations", NO_ANSWER);
  await say("next");
  expect(heard()).toBe(words("refusal.unreachable"));
  bank.setFault("reservations", null);
  await say("next");
  expect(heard()).toMatch(/^10 euros/);
  await say("next");
  expect(heard()).toContain(words("page.endOfList"));
});

test("a history that cannot be fetched says why, and can be tried again", async () => {
  await openHome();
  await cancelReservations(1);
  bank.setFault("reservations", NO_ANSWER);
  await tap("settings", "history");
  expect(heard()).toContain(words("refusal.unreachable"));
  bank.setFault("reservations", null);
  await say("try again");
  expect(heard()).toContain(words("history.newestFirst"));
});
