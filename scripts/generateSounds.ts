/** Synthesizes the files in assets/sounds. Run it with `npm run generate:sounds`. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const SAMPLE_RATE_HZ = 24000;
const PEAK_AMPLITUDE = 0.97 * 32767;
const MAX_HARMONIC_HZ = 11000;
const HARMONIC_FADE_HZ = 1000;
const FADE_SECONDS = 0.004;

interface Note {
  startSeconds: number;
  durationSeconds: number;
  /** `progress` runs from 0 to 1 over the note. */
  getFrequencyHz(progress: number): number;
  getGain?(progress: number): number;
}

interface Sound {
  durationSeconds: number;
  notes: Note[];
}

function repeatNotes(count: number, intervalSeconds: number, notes: Note[]): Note[] {
  return Array.from({ length: count }, (_, index) =>
    notes.map((note) => ({ ...note, startSeconds: note.startSeconds + index * intervalSeconds })),
  ).flat();
}

function createTone(startSeconds: number, durationSeconds: number, frequencyHz: number): Note {
  return { startSeconds, durationSeconds, getFrequencyHz: () => frequencyHz };
}

// Every fundamental is between 1 and 4 kHz, where a phone speaker and the ear are most efficient.
const SOUNDS: Record<string, Sound> = {
  siren: {
    durationSeconds: 1.2,
    notes: [
      {
        startSeconds: 0,
        durationSeconds: 1.2,
        // 2200 Hz for 1.2 s is a whole number of cycles, so the phase continues across the loop.
        getFrequencyHz: (progress) => 2200 - 900 * Math.cos(4 * Math.PI * progress),
      },
    ],
  },
  klaxon: {
    durationSeconds: 1,
    notes: [createTone(0, 0.5, 1480), createTone(0.5, 0.5, 1110)].map((note) => ({
      ...note,
      // Modulation at 70 Hz gives a horn its roughness.
      getGain: (progress) => 0.8 + 0.2 * Math.sin(2 * Math.PI * 35 * progress),
    })),
  },
  beacon: {
    durationSeconds: 1,
    notes: repeatNotes(4, 0.2, [createTone(0, 0.15, 3100)]),
  },
  bell: {
    durationSeconds: 1,
    // A striker at 16 Hz on a gong with two inharmonic partials.
    notes: repeatNotes(16, 1 / 16, [
      { ...createTone(0, 1 / 16, 2080), getGain: (progress) => Math.exp(-0.6 * progress) },
      { ...createTone(0, 1 / 16, 3312), getGain: (progress) => 0.2 * Math.exp(-progress) },
    ]),
  },
  lapwing: {
    durationSeconds: 1.4,
    // The bird's "pee-wit": a long arched note, then a short rising one.
    notes: repeatNotes(2, 0.7, [
      {
        startSeconds: 0,
        durationSeconds: 0.36,
        getFrequencyHz: (progress) => 2400 - 500 * progress + 900 * Math.sin(Math.PI * progress),
      },
      {
        startSeconds: 0.39,
        durationSeconds: 0.2,
        getFrequencyHz: (progress) => 1900 + 1900 * progress,
      },
    ]),
  },
  warning: {
    durationSeconds: 0.4,
    notes: [createTone(0, 0.14, 1568), createTone(0.18, 0.2, 1175)],
  },
};

/** A square wave has the most power for its peak. Its harmonics are limited to avoid aliasing. */
function getSquareWave(phase: number, frequencyHz: number): number {
  let value = 0;
  for (let harmonic = 1; harmonic * frequencyHz < MAX_HARMONIC_HZ; harmonic += 2) {
    const gain = Math.min(1, (MAX_HARMONIC_HZ - harmonic * frequencyHz) / HARMONIC_FADE_HZ);
    value += (gain * Math.sin(harmonic * phase)) / harmonic;
  }
  return value;
}

function mixNote(output: Float64Array, note: Note): void {
  const startIndex = Math.round(note.startSeconds * SAMPLE_RATE_HZ);
  const sampleCount = Math.round(note.durationSeconds * SAMPLE_RATE_HZ);
  const fillsLoop = sampleCount === output.length;
  let phase = 0;
  for (let index = 0; index < sampleCount; index += 1) {
    const progress = index / sampleCount;
    const frequencyHz = note.getFrequencyHz(progress);
    const edgeSeconds = Math.min(index, sampleCount - 1 - index) / SAMPLE_RATE_HZ;
    const fade = fillsLoop ? 1 : Math.min(1, edgeSeconds / FADE_SECONDS);
    const gain = fade * (note.getGain?.(progress) ?? 1);
    output[startIndex + index]! += gain * getSquareWave(phase, frequencyHz);
    phase += (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  }
}

function renderSound({ durationSeconds, notes }: Sound): Int16Array {
  const output = new Float64Array(Math.round(durationSeconds * SAMPLE_RATE_HZ));
  notes.forEach((note) => mixNote(output, note));
  const peak = output.reduce((maximum, value) => Math.max(maximum, Math.abs(value)), 0);
  return Int16Array.from(output, (value) => Math.round((value / peak) * PEAK_AMPLITUDE));
}

for (const [name, sound] of Object.entries(SOUNDS)) {
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', renderSound(sound));
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), waveFile.toBuffer());
}
