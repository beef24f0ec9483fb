import { platformDevice } from "@test/fakes/platform";
import { voiceDevice } from "@test/fakes/voice";
import { direct, pass, setUpVoice, showScreen } from "@test/voiceSetup";
import { verbatim } from "@voice/phrase";

import { changeSettings } from "../settings";
import {
  dropAnnouncements,
  hush,
  repeatUnheard,
  tickAnnouncer,
  tryPattern,
  useAnnouncer,
  whenQuiet,
} from "./announcer";

const PULSES_ONLY = { phrase: undefined };

async function finishSpeech() {
  voiceDevice.finishSpeech();
  await pass();
}

describe.each(["ios", "android"] as const)("the announcer on %s", (system) => {
  setUpVoice(system);

  it("says one message at a time, at the user's rate", async () => {
    changeSettings({ speechRate: 1.5 });
    voiceDevice.setEngine("held");
    showScreen("Amount");
    showScreen("Fifty euros");
    await pass(1000);
    expect(voiceDevice.spoken).toEqual(["Amount"]);
    expect(useAnnouncer.getState().isSpeaking).toBe(true);
    await finishSpeech();
    await finishSpeech();
    expect(voiceDevice.spoken).toEqual(["Amount", "Fifty euros"]);
    expect(voiceDevice.speechOptions[0].rate).toBe(1.5);
    expect(useAnnouncer.getState()).toMatchObject({
      isSpeaking: false,
      lastPhrase: verbatim("Fifty euros"),
    });
  });

  it.each([
    ["both", [3], 1],
    ["voice", [], 1],
    ["haptic", [3], 0],
  ] as const)("speaks in %s mode, with its pulses and cues", async (mode, vibrations, sounds) => {
    changeSettings({ interactionMode: mode });
    direct("Turn right", { pattern: "right", sound: "alert" });
    await pass();
    expect(voiceDevice).toMatchObject({ spoken: ["Turn right"], vibrations, sounds });
  });

  it("lets the user try a pattern in voice mode", async () => {
    changeSettings({ interactionMode: "voice" });
    tryPattern("kerb", verbatim("Stop at the kerb"));
    await pass();
    expect(voiceDevice).toMatchObject({ spoken: ["Stop at the kerb"], vibrations: [5] });
  });

  it("never runs two patterns together, even for a warning", async () => {
    direct("Turn left", { pattern: "left" });
    direct("Off route", { pattern: "offRoute" }, { priority: "urgent" });
    await pass(2000);
    expect(voiceDevice.spoken).toContain("Off route");
    expect(voiceDevice.vibrations).toEqual([2]);
    await pass(500);
    expect(voiceDevice.vibrations).toEqual([2, 6]);
  });

  it.each(["dead", "failing"] as const)("vibrates in voice mode when speech is %s", async (how) => {
    changeSettings({ interactionMode: "voice" });
    voiceDevice.setEngine(how);
    direct("Turn left", { pattern: "left" });
    await pass(4100);
    expect(voiceDevice.vibrations).toEqual([2]);
    await pass(5000);
    direct("Turn right", { pattern: "right" });
    expect(voiceDevice.vibrations).toEqual([2, 3]);
  });

  it("goes on after a lost callback and after a message that cannot be composed", async () => {
    voiceDevice.setEngine("held");
    direct("Turn left");
    direct("Broken", {}, { compose: () => JSON.parse("{") });
    direct("Turn right");
    await pass(11_000);
    expect(voiceDevice.spoken).toEqual(["Turn left", "Turn right"]);
  });

  it("keeps a waiting instruction when hushed, and forgets a screen that was left", async () => {
    voiceDevice.setEngine("held");
    direct("Go straight");
    showScreen("Guidance");
    direct("Kerb ahead");
    await pass();
    hush();
    await pass();
    showScreen("Cancel the trip?");
    dropAnnouncements(({ channel }) => channel === "screen");
    await finishSpeech();
    expect(voiceDevice.spoken).toEqual(["Go straight", "Kerb ahead"]);
  });

  it("keeps a screen's message that was refused, for a browser's first touch", async () => {
    voiceDevice.setEngine("failing");
    showScreen("Sign in");
    await pass();
    voiceDevice.setEngine("instant");
    repeatUnheard();
    await pass();
    repeatUnheard();
    await pass();
    expect(voiceDevice.spoken).toEqual(["Sign in", "Sign in"]);
  });

  it("tells a caller when it is quiet, or that the wait is over", async () => {
    const [short, long] = [jest.fn(), jest.fn()];
    voiceDevice.setEngine("held");
    direct("Your cash is ready");
    void whenQuiet(1000).then(short);
    void whenQuiet(5000).then(long);
    await pass(1100);
    expect([short.mock.calls.length, long.mock.calls.length]).toEqual([1, 0]);
    await finishSpeech();
    expect(long).toHaveBeenCalled();
  });

  describe("with a screen reader on", () => {
    beforeEach(() => voiceDevice.setScreenReader(true));

    it("gives each message one voice: the reader's for screens, the app's for the trip", async () => {
      showScreen("Guidance");
      showScreen("Pause, repeat or cancel");
      direct("Turn left");
      await pass(5000);
      expect(voiceDevice.readerSaid).toEqual(["Guidance", "Pause, repeat or cancel"]);
      expect(voiceDevice.spoken).toEqual(["Turn left"]);
    });

    it("says a turn again when the reader cuts it off", async () => {
      voiceDevice.setEngine("held");
      direct("Turn left");
      await pass();
      voiceDevice.interruptSpeech();
      await pass(1000);
      await finishSpeech();
      await pass(20_000);
      expect(voiceDevice.spoken).toEqual(["Turn left", "Turn left"]);
    });

    it("keeps reassurance back until the reader has finished", async () => {
      showScreen("Guidance. Pause, repeat or cancel the trip.");
      direct("Keep going", {}, { priority: "ambient" });
      await pass(500);
      voiceDevice.finishReader("Another app's announcement");
      await pass();
      expect(voiceDevice.spoken).toEqual([]);
      voiceDevice.finishReader("Guidance. Pause, repeat or cancel the trip.");
      await pass();
      expect(voiceDevice.spoken).toEqual(["Keep going"]);
    });

    it("uses the app's voice for everything while the phone is locked", async () => {
      platformDevice.setAppState("background");
      showScreen("At the cash machine");
      await pass();
      expect(voiceDevice).toMatchObject({ spoken: ["At the cash machine"], readerSaid: [] });
    });
  });
});

describe("with VoiceOver", () => {
  setUpVoice("ios");
  beforeEach(() => voiceDevice.setScreenReader(true));

  it("the reader is stopped before a direction, and left alone otherwise", async () => {
    showScreen("Guidance. Pause, repeat or cancel the trip.");
    await pass();
    expect(voiceDevice.readerCutBy).toEqual([]);
    direct("Turn left");
    await pass();
    expect(voiceDevice).toMatchObject({ readerCutBy: [" "], spoken: ["Turn left"] });
  });
});

describe("with TalkBack, which cannot be stopped", () => {
  setUpVoice("android");
  beforeEach(() => voiceDevice.setScreenReader(true));

  it.each([
    ["a short message", "Guidance. Pause or cancel.", 2000],
    ["the start of a long one", "Pause, repeat or cancel the trip. ".repeat(10), 4500],
  ])("a direction waits for %s", async (_name, message, waitMs) => {
    showScreen(message);
    direct("Turn left");
    await pass(1000);
    expect(voiceDevice.spoken).toEqual([]);
    await pass(waitMs - 1000);
    expect(voiceDevice.spoken).toEqual(["Turn left"]);
  });

  it("an urgent one does not wait", async () => {
    showScreen("Pause, repeat or cancel the trip.");
    direct("Stop at the kerb", {}, { priority: "urgent" });
    await pass();
    expect(voiceDevice.spoken).toEqual(["Stop at the kerb"]);
  });
});

describe("a locked Android phone", () => {
  setUpVoice("android");

  it("speaks and vibrates for twenty minutes on location fixes alone, with timers frozen", async () => {
    platformDevice.setAppState("background");
    for (let second = 0; second < 1200; second++) {
      jest.setSystemTime(Date.now() + 1000);
      if (second % 30 === 0) {
        // Every fourth callback is lost.
        voiceDevice.setEngine(second % 120 === 0 ? "held" : "instant");
        direct("Turn left", { pattern: "left" });
        direct("Then straight", { pattern: "straight", ...PULSES_ONLY });
      }
      tickAnnouncer(Date.now());
      await Promise.resolve();
    }
    expect(voiceDevice.spoken).toHaveLength(40);
    expect(voiceDevice.vibrations).toEqual(Array(40).fill([2, 1]).flat());
  });

  it("starts speaking within the call, with pulses as long as the chosen strength", () => {
    changeSettings({ hapticStrength: "high" });
    direct("Turn left", { pattern: "left" });
    expect(voiceDevice.spoken).toEqual(["Turn left"]);
    expect(voiceDevice.vibrationArrays).toEqual([[0, 400, 400, 400]]);
  });
});

describe("an iPhone", () => {
  setUpVoice("ios");

  it("speaks past the silent switch, and lets other sound back up afterwards", async () => {
    direct("Turn left");
    await pass();
    expect(voiceDevice.audioSession.isActive).toBe(true);
    await pass(1000);
    expect(voiceDevice.audioSession.isActive).toBe(false);
  });

  it("only vibrates during a call, reports its end, and keeps no backlog", async () => {
    changeSettings({ interactionMode: "voice" });
    voiceDevice.setInCall(true);
    direct("Turn left", { pattern: "left" });
    await pass(10_000);
    direct("Turn right", { pattern: "right" });
    await pass(10_000);
    expect(voiceDevice).toMatchObject({ spoken: [], vibrations: [2, 3] });
    expect(useAnnouncer.getState().isLoudspeakerTaken).toBe(true);

    voiceDevice.setInCall(false);
    await pass(2100);
    expect(useAnnouncer.getState().isLoudspeakerTaken).toBe(false);
    direct("Go straight");
    await pass();
    expect(voiceDevice.spoken).toEqual(["Go straight"]);
  });

  it.each([
    ["low", [], 3],
    ["medium", [3], 0],
    ["high", [3], 3],
  ] as const)("plays the %s strength", async (hapticStrength, vibrations, taps) => {
    changeSettings({ hapticStrength });
    direct("Right", { pattern: "right", ...PULSES_ONLY });
    await pass(3000);
    expect(voiceDevice).toMatchObject({ vibrations, taps });
  });

  it("buzzes where taps cannot be felt, so that no pulse is lost", async () => {
    changeSettings({ hapticStrength: "low" });
    direct("Right", { pattern: "right", ...PULSES_ONLY });
    await pass(1000);
    platformDevice.setAppState("background");
    await pass(5000);
    expect(voiceDevice).toMatchObject({ taps: 2, vibrations: [1] });

    platformDevice.setAppState("active");
    voiceDevice.setLowPowerMode(true);
    direct("Left", { pattern: "left", ...PULSES_ONLY });
    expect(voiceDevice).toMatchObject({ taps: 2, vibrations: [1, 2] });
  });
});
