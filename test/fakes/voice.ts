/**
 * The loudspeaker, microphone, vibrator and screen reader, faked at the native modules' edge, so
 * that tests run the app's own queue and listening cycle. Call `voiceDevice.reset()` after each test.
 */
import { Platform } from "react-native";

type TListener = (event: unknown) => void;
type TMicrophone = "unasked" | "granted" | "denied";

interface ISpeechOptions {
  language?: string;
  voice?: string;
  rate?: number;
  onStart(): void;
  onDone(): void;
  onStopped(): void;
  onError(error: Error): void;
}

const TAGS = ["es-ES", "ca-ES", "eu-ES", "gl-ES", "en-GB", "en-US"];

function createEmitter() {
  const listeners = new Map<string, Set<TListener>>();
  return {
    addListener(name: string, listener: TListener) {
      listeners.set(name, (listeners.get(name) ?? new Set()).add(listener));
      return { remove: () => void listeners.get(name)?.delete(listener) };
    },
    emit(name: string, event: unknown = null) {
      for (const listener of [...(listeners.get(name) ?? [])]) listener(event);
    },
  };
}

const toVoice = (voice: string | { identifier: string; language: string }) =>
  typeof voice === "string" ? { identifier: `${voice}-language`, language: voice } : voice;

const freshPhone = () => ({
  /** `instant` ends each utterance at once, `held` on `finishSpeech`, and `dead` never starts it. */
  engine: "instant" as "instant" | "held" | "dead" | "failing",
  utterance: null as ISpeechOptions | null,
  voices: TAGS.map(toVoice),
  locales: TAGS,
  installedLocales: TAGS,
  microphone: "granted" as TMicrophone,
  grantsMicrophone: true,
  isReaderOn: false,
  isInCall: false,
});

const phone = freshPhone();
const recognition = createEmitter();
const accessibility = createEmitter();
const battery = createEmitter();
const later = (step: () => void) => void Promise.resolve().then(step);
const recheck = () => require("@state/voice/support").checkVoiceSupport() as Promise<void>;

const freshRecord = () => ({
  /** What the app's own voice was given to say. */
  spoken: [] as string[],
  speechOptions: [] as Pick<ISpeechOptions, "language" | "voice" | "rate">[],
  readerSaid: [] as string[],
  /** What was announced without queueing, which cuts VoiceOver off. */
  readerCutBy: [] as string[],
  /** The number of pulses in each vibration. */
  vibrations: [] as number[],
  vibrationArrays: [] as number[][],
  taps: 0,
  sounds: 0,
  /** The options of each time the microphone opened. */
  listenings: [] as Record<string, unknown>[],
  isListening: false,
  audioSession: { mode: null as Record<string, unknown> | null, isActive: false },
  /** Things that must never happen, such as speaking into an open microphone. */
  faults: [] as string[],
});

function endUtterance(how: "onDone" | "onStopped"): void {
  const { utterance } = phone;
  phone.utterance = null;
  utterance?.[how]();
}

function endListening(): void {
  voiceDevice.isListening = false;
  recognition.emit("end");
}

function requireListening(): void {
  if (!voiceDevice.isListening) throw new Error("The microphone is closed: wait for isListening.");
}

export const voiceDevice = {
  ...freshRecord(),
  hear(text: string): void {
    requireListening();
    recognition.emit("speechstart");
    recognition.emit("result", { isFinal: true, results: [{ transcript: text }] });
    endListening();
  },
  hearNoise(): void {
    recognition.emit("speechstart");
    voiceDevice.failListening("no-speech");
  },
  /** Takes one of the recogniser's error codes. "no-speech" is silence. */
  failListening(error: string): void {
    requireListening();
    recognition.emit("error", { error });
    endListening();
  },
  setEngine: (engine: typeof phone.engine) => void (phone.engine = engine),
  finishSpeech: () => endUtterance("onDone"),
  /** As when a screen reader takes the speech engine. */
  interruptSpeech: () => endUtterance("onStopped"),
  finishReader: (announcement: string) =>
    accessibility.emit("announcementFinished", { announcement, success: true }),
  setLowPowerMode: (lowPowerMode: boolean) => battery.emit("change", { lowPowerMode }),
  setInCall: (isInCall: boolean) => void (phone.isInCall = isInCall),
  setScreenReader(isOn: boolean): void {
    phone.isReaderOn = isOn;
    accessibility.emit("screenReaderChanged", isOn);
  },
  /** `answer` is what the user says if the app asks. */
  setMicrophone(state: TMicrophone, answer: "granted" | "denied" = "granted"): Promise<void> {
    phone.microphone = state;
    phone.grantsMicrophone = state !== "denied" && answer === "granted";
    return recheck();
  },
  /** Language tags, or whole voices. */
  setVoices(voices: Parameters<typeof toVoice>[0][]): Promise<void> {
    phone.voices = voices.map(toVoice);
    return recheck();
  },
  setRecognisers(locales: string[], installedLocales = locales): Promise<void> {
    Object.assign(phone, { locales, installedLocales });
    return recheck();
  },
  reset(): void {
    require("@state/voice/listening").resetListening();
    require("@state/voice/announcer").resetAnnouncer();
    recognition.emit("end");
    Object.assign(phone, freshPhone());
    Object.assign(voiceDevice, freshRecord());
    voiceDevice.setScreenReader(false);
    voiceDevice.setLowPowerMode(false);
    void recheck();
  },
};

const mockSpeech = {
  maxSpeechInputLength: 4000,
  getAvailableVoicesAsync: async () => phone.voices,
  speak(text: string, options: ISpeechOptions) {
    if (phone.utterance) voiceDevice.faults.push(`Spoke over itself: ${text}`);
    if (voiceDevice.isListening) voiceDevice.faults.push(`Spoke while listening: ${text}`);
    voiceDevice.spoken.push(text);
    const { language, voice, rate } = options;
    voiceDevice.speechOptions.push({ language, voice, rate });
    if (phone.engine === "dead") return;
    if (phone.engine === "failing") return later(() => options.onError(new Error("not-allowed")));
    phone.utterance = options;
    later(() => {
      if (phone.utterance !== options) return;
      options.onStart();
      if (phone.engine === "instant") endUtterance("onDone");
    });
  },
  async stop() {
    const { utterance } = phone;
    phone.utterance = null;
    later(() => utterance?.onStopped());
  },
};

const mockAudio = {
  createAudioPlayer: () => ({
    seekTo: async () => undefined,
    play: () => void voiceDevice.sounds++,
  }),
  async setAudioModeAsync(mode: Record<string, unknown>) {
    voiceDevice.audioSession.mode = mode;
  },
  async setIsAudioActiveAsync(isActive: boolean) {
    if (isActive && phone.isInCall) throw new Error("Session activation failed");
    voiceDevice.audioSession.isActive = isActive;
  },
};

const microphonePermission = async () => ({
  granted: phone.microphone === "granted",
  canAskAgain: phone.microphone !== "denied",
  status: phone.microphone === "unasked" ? "undetermined" : phone.microphone,
});

const mockRecognition = {
  addListener: recognition.addListener,
  start(options: Record<string, unknown>) {
    if (phone.utterance) voiceDevice.faults.push("Listened while speaking");
    voiceDevice.isListening = true;
    voiceDevice.listenings.push(options);
    if (Platform.OS === "ios") voiceDevice.audioSession.mode = { allowsRecording: true };
  },
  stop: () => later(endListening),
  abort() {
    // Only an iPhone keeps hold of the audio until it reports the end.
    if (Platform.OS !== "ios") voiceDevice.isListening = false;
    later(endListening);
  },
  isRecognitionAvailable: () => phone.locales.length > 0,
  supportsOnDeviceRecognition: () => phone.installedLocales.length > 0,
  getSupportedLocales: async () => ({
    locales: phone.locales,
    installedLocales: phone.installedLocales,
  }),
  getMicrophonePermissionsAsync: microphonePermission,
  requestMicrophonePermissionsAsync() {
    phone.microphone = phone.grantsMicrophone ? "granted" : "denied";
    return microphonePermission();
  },
  requestSpeechRecognizerPermissionsAsync: async () => ({ granted: true }),
};

const mockHaptics = {
  ImpactFeedbackStyle: { Heavy: "heavy" },
  impactAsync: async () => void voiceDevice.taps++,
};

const mockBattery = {
  isLowPowerModeEnabledAsync: async () => false,
  addLowPowerModeListener: (listener: TListener) => battery.addListener("change", listener),
};

jest.mock("expo-battery", () => mockBattery);
jest.mock("expo-speech", () => mockSpeech);
jest.mock("expo-audio", () => mockAudio);
jest.mock("expo-haptics", () => mockHaptics);
jest.mock("expo-speech-recognition", () => ({ ExpoSpeechRecognitionModule: mockRecognition }));

const mockVibration = {
  vibrate(steps: number[]) {
    if (voiceDevice.isListening) voiceDevice.faults.push("Vibrated while listening");
    voiceDevice.vibrationArrays.push(steps);
    voiceDevice.vibrations.push(Platform.OS === "ios" ? steps.length : Math.ceil(steps.length / 2));
  },
};

const mockReader = {
  addEventListener: accessibility.addListener,
  isScreenReaderEnabled: async () => phone.isReaderOn,
  announceForAccessibilityWithOptions: (text: string, { queue }: { queue: boolean }) =>
    void voiceDevice[queue ? "readerSaid" : "readerCutBy"].push(text),
};

jest.mock("react-native/Libraries/Vibration/Vibration", () => ({
  default: mockVibration,
  __esModule: true,
}));
jest.mock("react-native/Libraries/Components/AccessibilityInfo/AccessibilityInfo", () => ({
  default: {
    ...jest.requireActual("@react-native/jest-preset/jest/mocks/AccessibilityInfo").default,
    ...mockReader,
  },
  __esModule: true,
}));
