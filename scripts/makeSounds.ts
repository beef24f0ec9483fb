/** Writes the audio cues in assets/sounds. Run it with `npx tsx scripts/makeSounds.ts`. */
import { writeFileSync } from "node:fs";

const SAMPLE_RATE = 22_050;
const PEAK = 0.55;
const ATTACK_S = 0.004;

/**
 * Notes as [hertz, milliseconds]. They lie above the rumble of traffic, where a phone's loudspeaker
 * is strong, and differ in shape and not only in pitch. Each is over within 200 ms, so that it masks
 * no word and the microphone can open right after it.
 */
const CUES: Record<string, [number, number][]> = {
  listening: [
    [880, 60],
    [1319, 90],
  ],
  heard: [[1047, 60]],
  refused: [
    [622, 80],
    [440, 110],
  ],
  success: [
    [1047, 50],
    [1319, 50],
    [1568, 90],
  ],
  alert: [
    [1760, 45],
    [1175, 45],
    [1760, 45],
    [1175, 45],
  ],
};

/** A tone with one overtone, faded at both ends so that it does not click. */
function note([hertz, ms]: [number, number]): number[] {
  const length = Math.round((SAMPLE_RATE * ms) / 1000);
  return Array.from({ length }, (_unused, index) => {
    const seconds = index / SAMPLE_RATE;
    const phase = 2 * Math.PI * hertz * seconds;
    const envelope = Math.min(1, seconds / ATTACK_S) * Math.cos((Math.PI * index) / (2 * length));
    return PEAK * envelope * (0.8 * Math.sin(phase) + 0.2 * Math.sin(2 * phase));
  });
}

/** Mono 16-bit PCM. */
function wavFile(samples: number[]): Buffer {
  const headerBytes = 44;
  const file = Buffer.alloc(headerBytes + 2 * samples.length);
  file.write("RIFF", 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write("WAVEfmt ", 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(2 * SAMPLE_RATE, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write("data", 36);
  file.writeUInt32LE(2 * samples.length, 40);
  samples.forEach((sample, index) => {
    file.writeInt16LE(Math.round(sample * 32_767), headerBytes + 2 * index);
  });
  return file;
}

for (const [name, notes] of Object.entries(CUES)) {
  const path = new URL(`../assets/sounds/${name}.wav`, import.meta.url);
  writeFileSync(path, wavFile(notes.flatMap(note)));
}
