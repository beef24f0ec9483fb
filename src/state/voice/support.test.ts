import { platformDevice } from "@test/fakes/platform";
import { voiceDevice } from "@test/fakes/voice";
import { pass, setUpVoice, showScreen } from "@test/voiceSetup";

import { localize } from "../localize";
import { changeSettings, useSettings, type TSettings } from "../settings";
import { commandRecogniser, requestMicrophone, useVoiceSupport } from "./support";

async function choose(settings: Partial<TSettings>) {
  changeSettings(settings);
  await pass();
}

async function nextVoice() {
  showScreen("Hola");
  await pass();
  return voiceDevice.speechOptions.at(-1);
}

describe("on Android", () => {
  setUpVoice("android");

  it("names an offline voice of the right region, with the bare tag that Android accepts", async () => {
    await voiceDevice.setVoices([
      { identifier: "es-es-x-eea-network", language: "es-ES" },
      { identifier: "es-US-language", language: "es-US" },
      { identifier: "es-es-x-eef-local", language: "es-ES" },
    ]);
    await choose({ language: "es" });
    expect(await nextVoice()).toMatchObject({ language: "es", voice: "es-es-x-eef-local" });
  });

  it("says once that a voice is missing, and reads the same text with a Spanish one", async () => {
    await voiceDevice.setVoices(["es-ES", "en-GB"]);
    await choose({ language: "eu", isSetUp: true });
    expect(useVoiceSupport.getState().voice).toBe("missing");
    platformDevice.setAppState("active");
    expect(await nextVoice()).toMatchObject({ language: "es" });
    expect(voiceDevice.spoken).toEqual([localize("system.voiceMissing").speech, "Hola"]);
  });

  it("says nothing more to a user who chose the Spanish voice, and finds one installed later", async () => {
    await voiceDevice.setVoices(["es-ES", "en-GB"]);
    await choose({ language: "gl", isSetUp: true, usesSpanishVoice: true });
    expect(voiceDevice.spoken).toEqual([]);
    await voiceDevice.setVoices(["es-ES", "gl-ES"]);
    expect(await nextVoice()).toMatchObject({ language: "gl" });
  });

  it("does not call a voice missing when the phone lists none", async () => {
    await voiceDevice.setVoices([]);
    expect(useVoiceSupport.getState().voice).toBe("unknown");
  });

  it("recognises online only with consent, and prefers Spanish on the phone to no commands", async () => {
    await voiceDevice.setRecognisers(["es-ES", "eu-ES"], ["es-ES"]);
    await choose({ language: "eu", allowsOnlineRecognition: false });
    expect(useVoiceSupport.getState()).toMatchObject({
      recogniser: "onlineOnly",
      spanishRecogniser: "onDevice",
    });
    expect(commandRecogniser()).toBe("needsConsent");
    await choose({ usesSpanishCommands: true });
    expect(commandRecogniser()).toMatchObject({ language: "es" });
    await choose({ allowsOnlineRecognition: true });
    expect(commandRecogniser()).toMatchObject({ language: "eu" });
  });

  it("turns to haptic mode when the microphone is refused", async () => {
    await voiceDevice.setMicrophone("unasked", "denied");
    expect(await requestMicrophone()).toBe(false);
    expect(useSettings.getState().interactionMode).toBe("haptic");
    expect(useVoiceSupport.getState().microphone).toBe("denied");
  });

  it("keeps directions spoken when the microphone is taken away later", async () => {
    await voiceDevice.setMicrophone("denied");
    expect(useSettings.getState().interactionMode).toBe("both");
  });
});

describe("on an iPhone", () => {
  setUpVoice("ios");

  it("passes the full tag of an installed voice", async () => {
    await voiceDevice.setVoices(["es-MX", "en-GB"]);
    await choose({ language: "es" });
    expect(await nextVoice()).toEqual({ language: "es-MX", rate: 1 });
  });

  it("trusts on-device recognition only in the phone's own language", async () => {
    jest
      .spyOn(jest.requireMock("expo-localization"), "getLocales")
      .mockReturnValue([{ languageCode: "ca", languageTag: "ca-ES" }]);
    await voiceDevice.setRecognisers(["es-ES", "ca-ES"]);
    const found = [];
    for (const language of ["ca", "es", "eu"] as const) {
      await choose({ language });
      found.push(useVoiceSupport.getState().recogniser);
    }
    expect(found).toEqual(["onDevice", "onlineOnly", "missing"]);
  });
});
