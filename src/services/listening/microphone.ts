import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";

export type TMicrophone = "unasked" | "granted" | "denied";

export async function microphonePermission(): Promise<TMicrophone> {
  const { granted, canAskAgain, status } =
    await ExpoSpeechRecognitionModule.getMicrophonePermissionsAsync();
  if (granted) return "granted";
  // Android reports a lapsed "only this time" as denied, and lets the app ask again.
  return status === "undetermined" || canAskAgain ? "unasked" : "denied";
}

/** The microphone alone: the iPhone's speech permission is what lets audio go to Apple. */
export async function askForMicrophone(): Promise<boolean> {
  return (await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync()).granted;
}
