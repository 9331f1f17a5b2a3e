import { createAmbientLevel } from './ambientLevel';
import type { Sensitivity } from './sensitivity';

const THRESHOLDS_DB: Record<Sensitivity, number> = { low: 24, med: 18, high: 12 };
const FRAME_MS = 10;
const MAX_CLAP_DURATION_MS = 80;
const SEQUENCE_WINDOW_MS = 2000;
const REQUIRED_CLAP_COUNT = 3;

export interface ClapDetectorOptions {
  sensitivity: Sensitivity;
  sampleRateHz: number;
}

export interface ClapDetector {
  /** Accepts mono PCM in chunks of any size. Returns true when a triple clap completes. */
  processSamples(samples: Int16Array): boolean;
  /** The loudest frame of the last chunk in dB above ambient, divided by the threshold. */
  getLevelRatio(): number;
}

export function createClapDetector({
  sensitivity,
  sampleRateHz,
}: ClapDetectorOptions): ClapDetector {
  const thresholdDb = THRESHOLDS_DB[sensitivity];
  const frameLength = Math.round((sampleRateHz * FRAME_MS) / 1000);
  const ambientLevel = createAmbientLevel();
  let energy = 0;
  let sampleCount = 0;
  let timeMs = 0;
  let loudDurationMs = 0;
  let clapTimesMs: number[] = [];
  let levelRatio = 0;

  function processFrame(levelDb: number): boolean {
    const ratio = (levelDb - ambientLevel.addFrame(levelDb)) / thresholdDb;
    levelRatio = Math.max(levelRatio, ratio);
    if (ratio > 1) {
      loudDurationMs += FRAME_MS;
      return false;
    }
    if (loudDurationMs > 0 && loudDurationMs < MAX_CLAP_DURATION_MS) {
      clapTimesMs = [...clapTimesMs, timeMs].filter(
        (clapMs) => timeMs - clapMs <= SEQUENCE_WINDOW_MS,
      );
    }
    loudDurationMs = 0;
    if (clapTimesMs.length < REQUIRED_CLAP_COUNT) {
      return false;
    }
    clapTimesMs = [];
    return true;
  }

  function processSamples(samples: Int16Array): boolean {
    let hasFired = false;
    levelRatio = 0;
    for (const sample of samples) {
      energy += sample * sample;
      sampleCount += 1;
      if (sampleCount === frameLength) {
        timeMs += FRAME_MS;
        if (energy > 0 && processFrame(10 * Math.log10(1 + energy / frameLength))) {
          hasFired = true;
        }
        energy = 0;
        sampleCount = 0;
      }
    }
    return hasFired;
  }

  return { processSamples, getLevelRatio: () => levelRatio };
}
