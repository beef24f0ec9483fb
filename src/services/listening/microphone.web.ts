import type { TMicrophone } from "./microphone";

// expo-speech-recognition answers "granted" on the web without asking, so the browser is asked.

export async function microphonePermission(): Promise<TMicrophone> {
  try {
    const { state } = await navigator.permissions.query({ name: "microphone" });
    return state === "prompt" ? "unasked" : state;
  } catch {
    return "unasked";
  }
}

export async function askForMicrophone(): Promise<boolean> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    for (const track of stream.getTracks()) track.stop();
    return true;
  } catch {
    return false;
  }
}
