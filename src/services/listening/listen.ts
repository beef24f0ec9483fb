import {
  ExpoSpeechRecognitionModule as Recognition,
  type ExpoSpeechRecognitionErrorCode,
} from "expo-speech-recognition";
import { Platform } from "react-native";

import { LONGEST_SOUND_MS, playSound } from "../sounds";
import { claimLoudspeaker, restoreLoudPlayback } from "../speech/loudspeaker";
import type { IRecogniser } from "./recognisers";

export type TListeningFailure = "notAllowed" | "noLanguage" | "offline" | "failed";
export type TListeningOutcome =
  { kind: "words"; text: string } | { kind: "silence" | "noise" | "closed" | TListeningFailure };

interface IListeningRequest {
  recogniser: IRecogniser;
  /** The words to expect. */
  vocabulary: string[];
  /** Called once, after the microphone has been told to close. */
  onOutcome(outcome: TListeningOutcome): void;
}

interface ISession extends IListeningRequest {
  isOpen: boolean;
  timer?: ReturnType<typeof setTimeout>;
  subscriptions: { remove(): void }[];
}

/** Traffic can keep a recogniser listening for ever. */
const LONGEST_WINDOW_MS = 10_000;
const WAIT_FOR_LAST_RESULT_MS = 2000;
const WAIT_FOR_CLOSING_MS = 400;

const FAILURES: Partial<Record<ExpoSpeechRecognitionErrorCode, TListeningFailure | "closed">> = {
  "not-allowed": "notAllowed",
  "language-not-supported": "noLanguage",
  network: "offline",
  aborted: "closed",
  interrupted: "closed",
};

let session: ISession | null = null;
let closing: Promise<void> | null = null;

/** An iPhone can neither vibrate nor speak loudly until its recogniser has let go. */
async function restoreIphonePlayback(): Promise<void> {
  await new Promise<void>((resolve) => {
    const finish = (): void => {
      clearTimeout(timer);
      subscription.remove();
      resolve();
    };
    const timer = setTimeout(finish, WAIT_FOR_CLOSING_MS);
    const subscription = Recognition.addListener("end", finish);
  });
  await restoreLoudPlayback();
  closing = null;
}

function end(outcome: TListeningOutcome): void {
  const ended = session;
  if (!ended) return;
  session = null;
  clearTimeout(ended.timer);
  for (const subscription of ended.subscriptions) subscription.remove();
  if (ended.isOpen) {
    if (Platform.OS === "ios") closing = restoreIphonePlayback();
    Recognition.abort();
  }
  ended.onOutcome(outcome);
}

function subscribe(opening: ISession): void {
  let nothing: "silence" | "noise" = "silence";
  opening.subscriptions = [
    Recognition.addListener("speechstart", () => (nothing = "noise")),
    Recognition.addListener("result", ({ isFinal, results }) => {
      // Only the best guess: a second one could be the same sentence without its "no".
      const text = results[0]?.transcript.trim();
      if (isFinal && text) end({ kind: "words", text });
    }),
    Recognition.addListener("error", ({ error }) => {
      const isNothing = error === "no-speech" || error === "speech-timeout";
      end({ kind: isNothing ? nothing : (FAILURES[error] ?? "failed") });
    }),
    Recognition.addListener("end", () => end({ kind: nothing })),
  ];
}

function openMicrophone(opening: ISession): void {
  subscribe(opening);
  opening.isOpen = true;
  opening.timer = setTimeout(() => {
    opening.timer = setTimeout(() => end({ kind: "noise" }), WAIT_FOR_LAST_RESULT_MS);
    Recognition.stop();
  }, LONGEST_WINDOW_MS);
  Recognition.start({
    lang: opening.recogniser.tag,
    requiresOnDeviceRecognition: opening.recogniser.status === "onDevice",
    contextualStrings: opening.vocabulary,
    interimResults: false,
    maxAlternatives: 1,
    // The library's own choice is the "measurement" mode, which outlives it and is very quiet.
    iosCategory: {
      category: "playAndRecord",
      categoryOptions: ["defaultToSpeaker", "allowBluetooth", "duckOthers"],
      mode: "default",
    },
  });
}

/** Plays the listening cue, and opens the microphone once the cue has died away. */
export function listen(request: IListeningRequest): void {
  end({ kind: "closed" });
  const opening: ISession = { ...request, isOpen: false, subscriptions: [] };
  session = opening;
  const ifCurrent = (step: () => void) => (): void => {
    if (session === opening) step();
  };
  const cue = ifCurrent(() => {
    playSound("listening");
    opening.timer = setTimeout(() => openMicrophone(opening), LONGEST_SOUND_MS);
  });
  const giveUp = ifCurrent(() => end({ kind: "closed" }));
  const claim = ifCurrent(() => claimLoudspeaker(cue, giveUp));
  if (Platform.OS === "ios" && request.recogniser.status === "onlineOnly") {
    // Apple's own consent to uploading. A refusal comes back from `start` as "not-allowed".
    Promise.all([closing, Recognition.requestSpeechRecognizerPermissionsAsync()]).then(
      claim,
      claim,
    );
  } else {
    afterClosing(claim);
  }
}

function afterClosing(onClosed: () => void): void {
  if (closing) void closing.then(onClosed);
  else onClosed();
}

/** Ends any listening, and calls back as soon as the phone can speak and vibrate: usually at once. */
export function closeMicrophone(onClosed: () => void = () => undefined): void {
  end({ kind: "closed" });
  afterClosing(onClosed);
}

export function isMicrophoneInUse(): boolean {
  return session !== null || closing !== null;
}
