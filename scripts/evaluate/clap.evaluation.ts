import { readFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';
import { z } from 'zod';

import { VARIATIONS, type Recording } from './clapVariations';
import { createClapDetector } from '../../src/services/alarms/clapDetector';
import { SENSITIVITIES, type Sensitivity } from '../../src/services/alarms/sensitivity';
import { printFigure, printRate } from '../measurement/printFigure';
import { readTable } from '../measurement/readTable';

const CHUNK_MS = 100;
const MAX_LATENCY_MS = 1200;
const UNCHANGED_VARIANT = 'unchanged';

const rowSchema = z.object({
  file: z.string(),
  label: z.enum(['clap3', 'negative']),
  onsetsMs: z.string(),
});
const formatSchema = z.object({
  sampleRate: z.number(),
  numChannels: z.literal(1),
  bitsPerSample: z.literal(16),
});

interface Clip extends Recording {
  label: 'clap3' | 'negative';
  /** The time of the last clap as a fraction of the duration, which a speed change preserves. */
  lastOnsetFraction: number;
}

function getDurationMs({ samples, sampleRateHz }: Recording): number {
  return (samples.length / sampleRateHz) * 1000;
}

function readClips(audioDirectory: string): Clip[] {
  return readTable(path.join(audioDirectory, 'index.tsv'), rowSchema).map(
    ({ file, label, onsetsMs }) => {
      const waveFile = new WaveFile(readFileSync(path.join(audioDirectory, file)));
      const recording = {
        sampleRateHz: formatSchema.parse(waveFile.fmt).sampleRate,
        samples: new Int16Array(waveFile.getSamples()),
      };
      const lastOnsetMs = Number(onsetsMs.split(',').at(-1));
      return { ...recording, label, lastOnsetFraction: lastOnsetMs / getDurationMs(recording) };
    },
  );
}

/** Returns the end of the chunk in which the detector first fires, or null. */
function findFiringTimeMs(
  { samples, sampleRateHz }: Clip,
  sensitivity: Sensitivity,
): number | null {
  const detector = createClapDetector({ sensitivity, sampleRateHz });
  const chunkLength = (sampleRateHz * CHUNK_MS) / 1000;
  for (let startIndex = 0; startIndex < samples.length; startIndex += chunkLength) {
    if (detector.processSamples(samples.subarray(startIndex, startIndex + chunkLength))) {
      return ((startIndex + chunkLength) / sampleRateHz) * 1000;
    }
  }
  return null;
}

function printAccuracy(clips: Clip[], sensitivity: Sensitivity, variant: string): void {
  const positives = clips.filter(({ label }) => label === 'clap3');
  const negatives = clips.filter(({ label }) => label === 'negative');
  const latenciesMs = positives
    .map(
      (clip) =>
        (findFiringTimeMs(clip, sensitivity) ?? Infinity) -
        clip.lastOnsetFraction * getDurationMs(clip),
    )
    .filter((latencyMs) => latencyMs >= 0 && latencyMs <= MAX_LATENCY_MS);
  const falseAlarms = negatives.filter((clip) => findFiringTimeMs(clip, sensitivity) !== null);

  const prefix = `${sensitivity}, ${variant}:`;
  const hasTargets = sensitivity === 'med' && variant === UNCHANGED_VARIANT;
  printRate(
    `${prefix} triple claps fired`,
    latenciesMs.length,
    positives.length,
    hasTargets ? { atLeast: 95 } : undefined,
  );
  printRate(
    `${prefix} negative clips fired`,
    falseAlarms.length,
    negatives.length,
    hasTargets ? { atMost: 5 } : undefined,
  );
  printFigure(`${prefix} longest latency`, Math.max(...latenciesMs), 'ms');
}

export default function evaluateClapDetector(dataDirectory: string): void {
  const clips = readClips(path.join(dataDirectory, 'audio'));
  for (const sensitivity of SENSITIVITIES) {
    printAccuracy(clips, sensitivity, UNCHANGED_VARIANT);
  }
  for (const [variant, applyVariation] of Object.entries(VARIATIONS)) {
    const variedClips = clips.map((clip) => ({ ...clip, ...applyVariation(clip) }));
    printAccuracy(variedClips, 'med', variant);
  }
}
