import { createAmbientLevel } from './ambientLevel';
import { createFrameAnalyzer, FRAME_MS, toDecibels, type Frame } from './clapFrames';
import { createPeakFinder, PEAK_DELAY_MS, type Peak } from './clapPeaks';
import { isTripleClap, QUIET_AFTER_MS, SEQUENCE_HISTORY_MS, type SoundEvent } from './clapSequence';
import type { Sensitivity } from './sensitivity';

const THRESHOLDS_DB: Record<Sensitivity, number> = { low: 24, med: 18, high: 12 };

export interface ClapDetectorOptions {
  sensitivity: Sensitivity;
  sampleRateHz: number;
}

export interface ClapDetector {
  /** Accepts mono PCM in chunks of any size. Returns true once, about 0.9 s after a third clap. */
  processSamples(samples: Int16Array): boolean;
  /** The loudest frame of the last chunk in dB above ambient, divided by the threshold; at least 0. */
  getLevelRatio(): number;
}

export function createClapDetector({
  sensitivity,
  sampleRateHz,
}: ClapDetectorOptions): ClapDetector {
  const thresholdDb = THRESHOLDS_DB[sensitivity];
  const analyzeSamples = createFrameAnalyzer(sampleRateHz, processFrame);
  const ambientLevel = createAmbientLevel();
  const findPeak = createPeakFinder();
  let events: SoundEvent[] = [];
  const pendingClaps: SoundEvent[] = [];
  // The time of the frame that findPeak is judging.
  let timeMs = -PEAK_DELAY_MS;
  let ambientDb = 0;
  let loudestAboveAmbientDb = 0;
  let levelRatio = 0;
  let hasFired = false;

  function addEvent(peak: Peak): void {
    const isClap = peak.hasClapShape && peak.levelDb - ambientDb > thresholdDb;
    const event = { ...peak, timeMs, isClap };
    const oldestTimeMs = timeMs - QUIET_AFTER_MS - SEQUENCE_HISTORY_MS;
    events = [...events.filter((earlierEvent) => earlierEvent.timeMs >= oldestTimeMs), event];
    if (isClap) {
      pendingClaps.push(event);
    }
  }

  function processFrame(frame: Frame): void {
    timeMs += FRAME_MS;
    // A muted microphone delivers zeros, which say nothing about the room.
    if (frame.power > 0) {
      const levelDb = toDecibels(frame.power);
      ambientDb = ambientLevel.addFrame(levelDb);
      loudestAboveAmbientDb = Math.max(loudestAboveAmbientDb, levelDb - ambientDb);
    }
    const peak = findPeak(frame);
    if (peak) {
      addEvent(peak);
    }
    const oldestClap = pendingClaps[0];
    if (oldestClap && timeMs - oldestClap.timeMs >= QUIET_AFTER_MS) {
      pendingClaps.shift();
      hasFired ||= isTripleClap(events, oldestClap);
    }
  }

  function processSamples(samples: Int16Array): boolean {
    const startTimeMs = timeMs;
    hasFired = false;
    loudestAboveAmbientDb = 0;
    analyzeSamples(samples);
    // A chunk that completes no frame leaves the meter as it was.
    if (timeMs > startTimeMs) {
      levelRatio = loudestAboveAmbientDb / thresholdDb;
    }
    return hasFired;
  }

  return { processSamples, getLevelRatio: () => levelRatio };
}
