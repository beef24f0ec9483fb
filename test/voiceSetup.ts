import { changeSettings, DEFAULT_SETTINGS } from "@state/settings";
import { announce } from "@state/voice/announcer";
import { startVoice } from "@state/voice/startVoice";
import type { IAnnouncement, IUtterance } from "@voice/announcement";
import { verbatim } from "@voice/phrase";
import { Platform } from "react-native";

import { platformDevice } from "./fakes/platform";
import { voiceDevice } from "./fakes/voice";

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** Gives each test an English phone with fake timers, and fails it on any overlap. */
export function setUpVoice(system: "ios" | "android") {
  beforeEach(async () => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, "OS", system);
    platformDevice.reset();
    changeSettings({ ...DEFAULT_SETTINGS, language: "en", allowsOnlineRecognition: true });
    await startVoice();
    voiceDevice.reset();
    await pass();
  });

  afterEach(async () => {
    const { faults } = voiceDevice;
    voiceDevice.reset();
    await pass(1000);
    jest.useRealTimers();
    expect(faults).toEqual([]);
  });
}

export function showScreen(text: string, content: IUtterance = {}) {
  announce({
    topic: text,
    priority: "screen",
    channel: "screen",
    compose: () => ({ phrase: verbatim(text), ...content }),
  });
}

export function direct(text: string, content: IUtterance = {}, more: Partial<IAnnouncement> = {}) {
  announce({
    topic: `guide.${text}`,
    priority: "instruction",
    channel: "trip",
    repeatsIfCut: true,
    compose: () => ({ phrase: verbatim(text), ...content }),
    ...more,
  });
}
