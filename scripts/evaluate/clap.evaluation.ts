import { readFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';
import { z } from 'zod';

import { createClapDetector } from '../../src/services/alarms/clapDetector';
import { SENSITIVITIES, type Sensitivity } from '../../src/services/alarms/sensitivity';
import { printFigure, printRate } from '../measurement/printFigure';
import { readTable } from '../measurement/readTable';

const CHUNK_MS = 100;
const MAX_LATENCY_MS = 1200;
const RESAMPLED_RATES_HZ = [44100, 48000];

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

interface Clip extends z.infer<typeof rowSchema> {
  samples: Int16Array;
  sampleRateHz: number;
}

function readClips(audioDirectory: string, resampledRateHz?: number): Clip[] {
  return readTable(path.join(audioDirectory, 'index.tsv'), rowSchema).map((row) => {
    const waveFile = new WaveFile(readFileSync(path.join(audioDirectory, row.file)));
    if (resampledRateHz !== undefined) {
      waveFile.toSampleRate(resampledRateHz, { method: 'cubic', LPF: false });
    }
    const sampleRateHz = formatSchema.parse(waveFile.fmt).sampleRate;
    return { ...row, sampleRateHz, samples: new Int16Array(waveFile.getSamples()) };
  });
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
        (findFiringTimeMs(clip, sensitivity) ?? Infinity) - Number(clip.onsetsMs.split(',').at(-1)),
    )
    .filter((latencyMs) => latencyMs >= 0 && latencyMs <= MAX_LATENCY_MS);
  const falseAlarms = negatives.filter((clip) => findFiringTimeMs(clip, sensitivity) !== null);

  const prefix = `${sensitivity}, ${variant}:`;
  const hasTargets = sensitivity === 'med';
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
  const audioDirectory = path.join(dataDirectory, 'audio');
  const clips = readClips(audioDirectory);
  for (const sensitivity of SENSITIVITIES) {
    printAccuracy(clips, sensitivity, 'as recorded');
  }
  for (const sampleRateHz of RESAMPLED_RATES_HZ) {
    printAccuracy(readClips(audioDirectory, sampleRateHz), 'med', `${sampleRateHz} Hz`);
  }
}
