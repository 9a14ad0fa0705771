import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import type { RunCue } from "@/services/device/feedback";

const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.85 * 0x7fff;
/** Fading each note in and out prevents clicks. */
const FADE_IN_MS = 5;
const FADE_OUT_MS = 30;

type Note = [frequencyHz: number, durationMs: number];

/**
 * The cues differ in rhythm and contour as well as pitch: two equal beeps, one high beep, a rising
 * triad and a falling pair. All are above 500 Hz, where phone speakers carry over engine noise.
 */
const TONES: Record<RunCue, Note[]> = {
  ready: [
    [880, 110],
    [0, 60],
    [880, 110],
  ],
  start: [[1760, 160]],
  finish: [
    [1047, 110],
    [1319, 110],
    [1568, 320],
  ],
  abort: [
    [740, 200],
    [523, 360],
  ],
};

function synthesizeNote([frequencyHz, durationMs]: Note): number[] {
  return Array.from({ length: Math.round((durationMs * SAMPLE_RATE_HZ) / 1000) }, (_, index) => {
    const timeMs = (index * 1000) / SAMPLE_RATE_HZ;
    const envelope = Math.min(1, timeMs / FADE_IN_MS, (durationMs - timeMs) / FADE_OUT_MS);
    const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ;
    // The third harmonic makes the tone louder at the same peak amplitude.
    const waveform = Math.sin(phase) + Math.sin(3 * phase) / 4;
    return Math.round(PEAK_AMPLITUDE * envelope * waveform);
  });
}

/** Encodes 16-bit mono PCM. */
function encodeWav(samples: number[]): Buffer {
  const dataLength = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(44 + dataLength);
  wav.write("RIFF", 0);
  wav.writeUInt32LE(36 + dataLength, 4);
  wav.write("WAVEfmt ", 8);
  wav.writeUInt32LE(16, 16); // Format chunk length
  wav.writeUInt16LE(1, 20); // PCM format
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write("data", 36);
  wav.writeUInt32LE(dataLength, 40);
  samples.forEach((sample, index) => wav.writeInt16LE(sample, 44 + index * BYTES_PER_SAMPLE));
  return wav;
}

export async function writeTones(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  for (const [cue, notes] of Object.entries(TONES)) {
    await writeFile(
      path.join(outputDirectory, `${cue}.wav`),
      encodeWav(notes.flatMap(synthesizeNote)),
    );
  }
}
