import { platformDevice } from "@test/fakes/platform";
import { voiceDevice } from "@test/fakes/voice";
import { direct, pass, setUpVoice, showScreen } from "@test/voiceSetup";
import type { TPhraseKey } from "@voice/phrase";

import { useSession } from "../account/sessionStore";
import { localize } from "../localize";
import { changeSettings, useSettings } from "../settings";
import { pressTalk, setListeningForbidden, setVoiceTarget, useListening } from "./listening";
import { useVoiceSupport } from "./support";

const CUE_MS = 250;
const CHOICES = [
  { id: "repeat", commands: ["repeat"], names: [] },
  { id: "cancel", commands: ["cancel"], names: [] },
] as const;
const onChoice = jest.fn();
const said = (key: TPhraseKey) => localize(key, { help: "help" }).speech;

async function after(action: () => void) {
  action();
  await pass(CUE_MS);
}
const prompt = () => after(() => showScreen("Amount"));
const press = () => after(pressTalk);
const say = (text: string) => after(() => voiceDevice.hear(text));
const stayQuiet = () => after(() => voiceDevice.failListening("no-speech"));

function reachHome() {
  useSession.setState({ status: "signedIn" });
  changeSettings({ isSetUp: true });
}

beforeEach(() => {
  useSession.setState({ status: "signedOut" });
  onChoice.mockClear();
  setVoiceTarget({ choices: [...CHOICES], onChoice });
});

describe.each(["ios", "android"] as const)("listening on %s", (system) => {
  setUpVoice(system);

  it("opens after a prompt and its cue, and obeys a command", async () => {
    voiceDevice.setEngine("held");
    await prompt();
    voiceDevice.finishSpeech();
    await pass(100);
    expect(voiceDevice).toMatchObject({ sounds: 1, isListening: false });
    await pass(CUE_MS);
    expect(useListening.getState().status).toBe("listening");
    expect(voiceDevice.listenings[0].contextualStrings).toContain("repeat");
    await say("repeat please");
    expect(onChoice.mock.calls).toEqual([["repeat"]]);
    expect(voiceDevice).toMatchObject({ sounds: 2, isListening: false });
    expect(useListening.getState().status).toBe("idle");
  });

  it("hands over amounts and dictation only where they are wanted", async () => {
    const [onAmount, onDictation] = [jest.fn(), jest.fn()];
    setVoiceTarget({ choices: [], onChoice, onAmount });
    await press();
    await say("fifty euros");
    setVoiceTarget({ choices: [], onChoice, onDictation });
    await press();
    await say("Calle Mayor 4");
    expect([onAmount.mock.calls, onDictation.mock.calls]).toEqual([[[50]], [["Calle Mayor 4"]]]);
  });

  it("interrupts speech on one press, and ignores a doubled one", async () => {
    voiceDevice.setEngine("held");
    await prompt();
    pressTalk();
    await press();
    await press();
    expect(voiceDevice.listenings).toHaveLength(1);
    expect(voiceDevice.isListening).toBe(true);
  });

  it("gives back a direction that the button cut off for nothing", async () => {
    voiceDevice.setEngine("held");
    await after(() => direct("Turn left"));
    await press();
    voiceDevice.setEngine("instant");
    await stayQuiet();
    expect(voiceDevice.spoken).toEqual(["Turn left", "Turn left", said("listen.silence")]);
  });

  it("closes the microphone for a direction, but makes reassurance wait", async () => {
    await press();
    await after(() => direct("Keep going", {}, { priority: "ambient" }));
    expect(voiceDevice).toMatchObject({ spoken: [], isListening: true });
    await after(() => direct("Stop", { pattern: "kerb" }));
    expect(voiceDevice).toMatchObject({ spoken: ["Stop", "Keep going"], vibrations: [5] });
    expect(voiceDevice.isListening).toBe(false);
  });

  it("explains silence once, and never loops on it", async () => {
    await prompt();
    await stayQuiet();
    await pass(60_000);
    await prompt();
    await stayQuiet();
    await pass(60_000);
    expect(voiceDevice.spoken).toEqual(["Amount", said("listen.whenReady"), "Amount"]);
    expect(voiceDevice.listenings).toHaveLength(2);
  });

  it("stops beeping after two directions that get no answer, and ignores passers-by", async () => {
    for (let turn = 0; turn < 10; turn++) {
      await after(() => direct("Turn left"));
      if (voiceDevice.isListening) await say("lovely weather today");
    }
    expect(voiceDevice.sounds).toBe(2);
    expect(voiceDevice.spoken).toEqual(Array(10).fill("Turn left"));
    await after(() => direct("Go to another machine?", {}, { topic: "offer" }));
    expect(voiceDevice.isListening).toBe(true);
  });

  it("asks again twice, then leaves the buttons", async () => {
    await press();
    await after(voiceDevice.hearNoise);
    await say("settings");
    await say("purple monkey");
    expect(voiceDevice.spoken).toEqual([
      said("listen.noise"),
      said("listen.notHere"),
      said("listen.givingUp"),
    ]);
    expect(voiceDevice.isListening).toBe(false);
    expect(onChoice).not.toHaveBeenCalled();
  });

  it("closes a window that traffic keeps open", async () => {
    await press();
    await pass(13_000);
    expect(voiceDevice).toMatchObject({ isListening: false, spoken: [said("listen.silence")] });
  });

  it.each([
    ["network", "listen.offline"],
    ["audio-capture", "listen.failed"],
  ] as const)("explains a %s error once, and tries again on a press", async (error, key) => {
    await prompt();
    await after(() => voiceDevice.failListening(error));
    await prompt();
    expect(voiceDevice).toMatchObject({
      spoken: ["Amount", said(key), "Amount"],
      isListening: false,
    });
    await press();
    expect(voiceDevice.isListening).toBe(true);
  });

  it("never listens during PIN entry", async () => {
    await press();
    await after(() => setListeningForbidden(true));
    await prompt();
    await press();
    expect(voiceDevice.listenings).toHaveLength(1);
    expect(voiceDevice.isListening).toBe(false);
    expect(voiceDevice.spoken.at(-1)).toBe(said("listen.notDuringPin"));
    expect(useListening.getState().status).toBe("off");
  });

  it("does not open if PIN entry starts during the cue", async () => {
    pressTalk();
    await pass(50);
    await after(() => setListeningForbidden(true));
    expect(voiceDevice.listenings).toEqual([]);
  });

  it("listens only on the button with a screen reader on, and never while locked", async () => {
    voiceDevice.setScreenReader(true);
    await prompt();
    await pass(5000);
    expect(voiceDevice.listenings).toEqual([]);
    await press();
    expect(voiceDevice.isListening).toBe(true);

    voiceDevice.setScreenReader(false);
    await after(() => platformDevice.setAppState("background"));
    await prompt();
    expect(voiceDevice.isListening).toBe(false);
  });

  it("has no commands in haptic mode, and says why", async () => {
    reachHome();
    changeSettings({ interactionMode: "haptic" });
    await prompt();
    await press();
    expect(voiceDevice.spoken).toEqual(["Amount", said("listen.commandsOff")]);
    expect(voiceDevice).toMatchObject({ listenings: [], sounds: 0 });
  });

  it.each(["granted", "denied"] as const)("explains before asking, and is %s", async (answer) => {
    await voiceDevice.setMicrophone("unasked", answer);
    await press();
    expect(voiceDevice.spoken[0]).toBe(said("listen.askingMicrophone"));
    expect(voiceDevice.isListening).toBe(answer === "granted");
    expect(voiceDevice.spoken.includes(said("listen.microphoneOff"))).toBe(answer === "denied");
    expect(useSettings.getState().interactionMode).toBe("both");
  });
});

describe("where the audio goes", () => {
  setUpVoice("android");

  it("stays on the phone when it can, even with consent to send it", async () => {
    await press();
    expect(voiceDevice.listenings).toMatchObject([
      { lang: "en-GB", requiresOnDeviceRecognition: true },
    ]);
  });

  it("points to Settings only once they can be reached", async () => {
    await voiceDevice.setRecognisers(["en-GB"], []);
    changeSettings({ allowsOnlineRecognition: false, isSetUp: true });
    await press();
    expect(voiceDevice.spoken).toEqual([said("listen.notYet")]);
  });

  it("goes nowhere without consent", async () => {
    reachHome();
    await voiceDevice.setRecognisers(["en-GB"], []);
    changeSettings({ allowsOnlineRecognition: false });
    await prompt();
    await press();
    expect(voiceDevice.listenings).toEqual([]);
    expect(voiceDevice.spoken.at(-1)).toBe(said("listen.needsConsent"));
  });

  it("says when Basque is not recognised, and then takes Spanish commands", async () => {
    reachHome();
    await voiceDevice.setRecognisers(["es-ES"]);
    await after(() => changeSettings({ language: "eu" }));
    await press();
    await after(() => voiceDevice.failListening("language-not-supported"));
    expect(voiceDevice.spoken).toEqual([said("listen.noRecogniser")]);

    await after(() => platformDevice.setAppState("active"));
    expect(useVoiceSupport.getState().recogniser).toBe("missing");
    changeSettings({ usesSpanishCommands: true });
    await press();
    await say("repite");
    expect(voiceDevice.listenings.at(-1)).toMatchObject({ lang: "es-ES" });
    expect(onChoice).toHaveBeenCalledWith("repeat");
  });
});

describe("an iPhone that has listened", () => {
  setUpVoice("ios");

  it("is back to loud playback, past the silent switch, before it speaks", async () => {
    await press();
    expect(voiceDevice.audioSession.mode).toEqual({ allowsRecording: true });
    direct("Turn left");
    await pass();
    expect(voiceDevice.spoken).toEqual(["Turn left"]);
    expect(voiceDevice.audioSession.mode).toEqual({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: "duckOthers",
      allowsRecording: false,
      shouldRouteThroughEarpiece: false,
    });
  });
});
