import { LANGUAGES } from "@domain/user";
import { useSettings } from "@state/settings";
import { voiceDevice } from "@test/fakes/voice";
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
import { setOff } from "@test/screenSteps";
import { act, screen } from "@testing-library/react-native";

showScreensInEachTest();

/** Each setting, the control to press, the text on that control, and the value that it gives. */
const CHANGES = [
  ["speechRate", "more", "settings.speechRate.more", 1.25],
  ["hapticStrength", "high", "settings.hapticStrength.high", "high"],
  ["stepFree", "true", "settings.stepFree.yes", true],
  ["distanceUnit", "metres", "settings.distanceUnit.metres", "metres"],
  ["stepLengthM", "less", "settings.stepLengthM.less", 0.65],
  ["interactionMode", "voice", "settings.interactionMode.voice", "voice"],
  ["language", "gl", "settings.language.gl", "gl"],
] as const;
// An iPhone recognises only its own language without the internet.
const CONSENTED = { allowsOnlineRecognition: true };
const CHANGED = Object.fromEntries(CHANGES.map(([name, , , value]) => [name, value]));

test("every setting is changed by touch, shown in the list and saved to the account", async () => {
  await openHome(CONSENTED);
  await tap("settings");
  for (const [name, control] of CHANGES) await tap(name, control, "continue");
  expect(screen.getByText("65 centímetros")).toBeTruthy();
  expect(await bank.me()).toMatchObject(CHANGED);
  expect(voiceDevice.speechOptions.at(-1)).toMatchObject({ language: "gl-ES" });
});

test.each(LANGUAGES)("every setting is changed by saying its words: %s", async (language) => {
  await openHome({ ...CONSENTED, language });
  await say(words("settings.title"));
  for (const [name, , choice] of CHANGES) {
    await say(words(`settings.${name}.title`));
    await say(words(choice));
    await say(words("page.continue"));
    expect(title()).toBe(words("settings.title"));
  }
  expect(useSettings.getState()).toMatchObject(CHANGED);
});

test("a new rate is heard at once, and stops at its limit", async () => {
  await openHome({ speechRate: 0.75 });
  await tap("settings", "speechRate");
  const rateBefore = voiceDevice.speechOptions.at(-1)!.rate!;
  await say("slower");
  expect(voiceDevice.speechOptions.at(-1)!.rate).toBeLessThan(rateBefore);
  await say("slower");
  expect(heard()).toContain(`50 per cent. ${words("settings.atLimit")}`);
});

test("a strength and a pattern are felt when they are chosen", async () => {
  await openHome({ interactionMode: "voice" });
  await tap("settings", "hapticStrength", "high");
  await tap("continue", "pulses");
  await say("right");
  await tap("continue");
  expect(voiceDevice.vibrations).toEqual([2, 3]);
});

test("the step length changes the count of the next trip", async () => {
  await openHome();
  await tap("settings", "stepLengthM", "more", "more", "continue", "back");
  await setOff();
  expect(heard()).toContain("In 35 steps");
});

test("consent to online recognition is given and taken back under Voice commands", async () => {
  await openHome();
  await tap("settings");
  expect(screen.queryByTestId("commands")).toBeNull();
  await act(() => voiceDevice.setRecognisers(["en-GB", "es-ES"], []));
  await tap("commands");
  expect(heard()).toContain(words("setup.onlineRecogniser.message"));
  await tap("yes");
  await say("voice commands");
  await say("no");
  await tap("talk");
  expect(heard()).toContain(words("listen.needsConsent"));
});

test("with the microphone refused, no prompt is promised and vibration asks nothing more", async () => {
  await openHome();
  await act(() => voiceDevice.setMicrophone("denied"));
  await tap("settings", "interactionMode", "haptic", "continue");
  expect(title()).toBe(words("settings.title"));
  await tap("interactionMode", "both", "continue");
  expect(title()).toBe(words("setup.deniedMicrophone.title"));
});
