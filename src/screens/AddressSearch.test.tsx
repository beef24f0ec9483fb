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
import { metresFromStart, setLocationPermission } from "@test/screenSteps";
import { fireEvent, screen } from "@testing-library/react-native";

showScreensInEachTest();

const field = () => screen.getByLabelText(words("address.field"));

async function openSearch() {
  await openHome();
  await setLocationPermission("denied");
  await tap("withdraw");
  expect(heard()).toContain(words("nearby.noLocation"));
  await say("search by address");
  expect(heard()).toContain(words("address.prompt"));
}

test("a spoken address gives the list, and then directions by hand", async () => {
  await openSearch();
  await say("Calle del Arenal 1");
  expect(heard()).toContain("I found one address. Option: Calle del Arenal 1, Madrid.");
  await say("yes");
  expect(heard()).toMatch(/from this address: Calle del Arenal 1\. .* Calle Mayor 4/);
  for (const answer of ["choose", "fifty", "debit", "yes", "walk"]) await say(answer);
  expect(heard()).toContain(words("guide.hand.intro"));
  expect(platformDevice.tracking).toBeNull();
});

test("a typed address is searched from the keyboard, and namesakes are told apart", async () => {
  await openSearch();
  jest.spyOn(bank, "searchAddresses").mockResolvedValue([
    { ...metresFromStart(0, 0), name: "Calle Real", locality: "Madrid" },
    { ...metresFromStart(200, 240), name: "Calle Real", locality: "Getafe" },
  ]);
  fireEvent.changeText(field(), " real ");
  fireEvent(field(), "submitEditing");
  await pass(1000);
  expect(bank.searchAddresses).toHaveBeenCalledWith("real");
  expect(heard()).toContain("Options: Calle Real, Madrid or Calle Real, Getafe.");
  await say("Getafe");
  expect(heard()).toMatch(/from this address: Calle Real\. [^.]+\. Gran Vía 30/);
});

test("an empty field, an unknown street and a lost connection are each explained", async () => {
  await openSearch();
  await tap("search");
  expect(heard()).toContain(words("address.prompt"));
  await say("Calle del Arsenal");
  expect(heard()).toContain("I did not find this address: Calle del Arsenal.");

  bank.setFault("searchAddresses", { error: new Error("no answer") });
  await say("Arenal");
  expect(heard()).toContain(words("refusal.unreachable"));
  bank.setFault("searchAddresses", null);
  await say("search");
  await tap("place.0");
  expect(title()).toBe(words("nearby.title"));
});

test("the user can go back from an address to their own position", async () => {
  await openHome();
  platformDevice.position = metresFromStart(200, 240);
  await tap("withdraw", "searchAddress");
  await say("Arenal");
  await tap("place.0");
  heard();
  await say("use my location");
  const said = heard();
  expect(said).toContain("Gran Vía 30");
  expect(said).not.toContain("from this address");
});
