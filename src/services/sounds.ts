import type { TSound } from "@voice/announcement";
import { createAudioPlayer, type AudioPlayer } from "expo-audio";

import { isWaitingForFirstTouch } from "./speech/firstTouch";

/** No cue is longer. scripts/makeSounds.ts writes them. */
export const LONGEST_SOUND_MS = 200;

const FILES: Record<TSound, number> = {
  listening: require("@assets/sounds/listening.wav"),
  heard: require("@assets/sounds/heard.wav"),
  refused: require("@assets/sounds/refused.wav"),
  success: require("@assets/sounds/success.wav"),
  alert: require("@assets/sounds/alert.wav"),
};

const players: Partial<Record<TSound, AudioPlayer>> = {};

export function playSound(sound: TSound): void {
  if (isWaitingForFirstTouch()) return;
  // Left to itself, a finished cue closes the iPhone's audio session in the middle of speech.
  const player = (players[sound] ??= createAudioPlayer(FILES[sound], {
    keepAudioSessionActive: true,
  }));
  void player.seekTo(0);
  player.play();
}
