import { useSettings } from "@state/settings";
import { platformDevice } from "@test/fakes/platform";
import { voiceDevice } from "@test/fakes/voice";
import { heard, openApp, pass, say, showScreensInEachTest, tap, title, words } from "@test/screens";
import { setLocationPermission } from "@test/screenSteps";
import { act } from "@testing-library/react-native";
import { PermissionsAndroid, Platform } from "react-native";

showScreensInEachTest();
afterEach(() => jest.restoreAllMocks());

const settings = () => useSettings.getState();

/** A first run, on a phone that has been asked for nothing yet. */
async function openSetup(answer: "granted" | "denied" = "granted") {
  await openApp({ isSetUp: false });
  platformDevice.locationAnswer = answer;
  await setLocationPermission("unasked");
  await act(() => voiceDevice.setMicrophone("unasked", answer));
  await tap("signIn");
  voiceDevice.listenings.length = 0;
}

async function continueTo(titleKey: Parameters<typeof words>[0]) {
  for (let presses = 0; presses < 12 && title() !== words(titleKey); presses++)
    await tap("continue");
  expect(title()).toBe(words(titleKey));
}

test("each permission is explained before its prompt, and the rest is answered by voice", async () => {
  await openSetup();
  await tap("continue", "continue");
  expect(heard()).toContain(words("setup.microphone.message"));
  expect(voiceDevice.listenings).toEqual([]);
  await tap("continue");

  for (const answer of ["faster", "continue", "yes", "continue"]) await say(answer);
  expect(heard()).toContain(words("setup.location.message"));
  expect(platformDevice.prompts).toEqual([]);
  await say("continue");
  expect(heard()).toContain(words("setup.backgroundLocation.message"));
  expect(platformDevice.prompts).toEqual(["location"]);
  await say("continue");
  expect(platformDevice.prompts).toEqual(["location", "backgroundLocation"]);

  await say("continue");
  expect(heard()).toContain(words("setup.lockedPhone.message"));
  await say("continue");
  expect(title()).toBe(words("home.title"));
  expect(settings()).toMatchObject({ isSetUp: true, speechRate: 1.25, stepFree: true });
});

test("Android 13's notification prompt has its own explanation, and may be refused", async () => {
  await openSetup();
  await continueTo("setup.location.title");
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(Platform, "Version", "get").mockReturnValue(33);
  const prompt = jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("denied");
  await tap("continue");
  expect(heard()).toContain(words("setup.notifications.message"));
  expect(prompt).not.toHaveBeenCalled();
  await tap("continue");
  expect(prompt).toHaveBeenCalledWith("android.permission.POST_NOTIFICATIONS");
  expect(heard()).toContain(words("setup.backgroundLocation.message"));
  expect(platformDevice.prompts).toEqual(["location"]);
});

test.each([
  ["yes", "both"],
  ["no", "haptic"],
])(
  "refusing every prompt still leads to a search: %s to spoken directions",
  async (answer, mode) => {
    await openSetup("denied");
    await tap("continue", "continue", "continue");
    expect(heard()).toContain(words("setup.deniedMicrophone.message"));
    await tap(answer);
    await continueTo("home.title");
    expect([settings().interactionMode, platformDevice.prompts]).toEqual([mode, ["location"]]);
    await tap("withdraw", "searchAddress");
    expect(title()).toBe(words("address.title"));
  },
);

test("the offer of spoken directions stays when Android forgets a first refusal", async () => {
  await openSetup("denied");
  await tap("continue", "continue", "continue");
  await act(() => voiceDevice.setMicrophone("unasked"));
  await pass(500);
  expect(title()).toBe(words("setup.deniedMicrophone.title"));
});

test("refusing background location changes nothing, and Back skips what was answered", async () => {
  await openSetup();
  platformDevice.allowsBackgroundLocation = false;
  await continueTo("pulses.title");
  await tap("back", "back");
  expect(title()).toBe(words("settings.stepFree.title"));
  await continueTo("home.title");
});

test("vibration mode never asks for the microphone", async () => {
  await openSetup();
  await tap("continue", "haptic");
  await continueTo("home.title");
  expect(heard()).not.toContain(words("setup.microphone.message"));
});

describe("a phone without Basque", () => {
  test("offers a Spanish voice, then Spanish commands", async () => {
    await openSetup();
    await act(() => voiceDevice.setVoices(["es-ES", "en-GB"]));
    await act(() => voiceDevice.setRecognisers(["es-ES", "en-GB"]));
    await tap("eu", "continue");
    expect(heard()).toContain(words("setup.missingVoice.message"));
    expect(voiceDevice.speechOptions.at(-1)?.language).toBe("es-ES");
    await tap("yes", "continue", "continue");
    expect(heard()).toContain(words("setup.missingRecogniser.message"));
    await tap("yes");
    expect(heard()).toContain(words("setup.onlineRecogniser.message"));
    await tap("yes");
    await say("más rápido");
    expect(voiceDevice.listenings.at(-1)?.lang).toBe("es-ES");
    expect(settings()).toMatchObject({ usesSpanishVoice: true, speechRate: 1.25 });
  });

  test("does not offer Spanish commands when it lacks those too", async () => {
    await openSetup();
    await act(() => voiceDevice.setRecognisers(["en-GB"]));
    await tap("eu", "continue", "continue", "continue");
    expect(heard()).toContain(words("setup.noRecogniser.message"));
    await continueTo("home.title");
    expect(voiceDevice.listenings).toEqual([]);
  });
});
