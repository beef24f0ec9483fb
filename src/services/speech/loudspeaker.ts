import { attempt } from "@config/logger";
import { setAudioModeAsync, setIsAudioActiveAsync, type AudioMode } from "expo-audio";
import { Platform } from "react-native";

// iOS resets every option that is left out, and then obeys the silent switch.
const LOUD_PLAYBACK: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: "duckOthers",
  allowsRecording: false,
  shouldRouteThroughEarpiece: false,
};

let isModeSet = false;
let isClaimed = false;

async function setLoudPlayback(): Promise<void> {
  await setAudioModeAsync(LOUD_PLAYBACK);
  isModeSet = true;
}

async function activateIphoneSession(): Promise<void> {
  if (!isModeSet) await setLoudPlayback();
  isClaimed = true;
  await setIsAudioActiveAsync(true);
}

/**
 * Calls `onReady` when sound can play: at once, except on an iPhone, whose audio session has to be
 * activated first and is refused during a call.
 */
export function claimLoudspeaker(onReady: () => void, onRefused = (): void => undefined): void {
  if (Platform.OS === "ios") {
    activateIphoneSession().then(onReady, onRefused);
    return;
  }
  // Only once: on Android this also resets the phone's audio route, which would disturb a call.
  if (!isModeSet) void attempt("set up playback", setLoudPlayback());
  onReady();
}

/** Lets other apps' sound come back up. Android does this by itself. */
export function releaseLoudspeaker(): void {
  if (!isClaimed) return;
  isClaimed = false;
  // iOS refuses while anything still plays, and then the next silence tries again.
  void attempt("release the loudspeaker", setIsAudioActiveAsync(false));
}

/** The iPhone's recogniser leaves the session set up for recording, which is quiet. */
export async function restoreLoudPlayback(): Promise<void> {
  isModeSet = false;
  await attempt("restore playback", setLoudPlayback());
}
