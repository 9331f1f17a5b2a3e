import { MOTION_THRESHOLDS } from './motionDetector';
import { getDistance } from './motionVector';
import type { Sensitivity } from './sensitivity';
import type { AccelerationSample, ProximityReading } from '../../ports/sensorSource';

/** Motion counts this long before and after the change to "far": the pull precedes the change. */
const MOTION_WINDOW_MS = 1000;
/** Covers the motion window of a proximity reading that arrives up to 2 s late. */
const HISTORY_MS = 3000;

export interface PocketDetectorOptions {
  sensitivity: Sensitivity;
}

/** Each stream must be in timestamp order, but either may arrive later than the other. */
export interface PocketDetector {
  /** Returns true when `reading` completes a removal from the pocket. */
  processProximity(reading: ProximityReading): boolean;
  /** Returns true when `sample` completes a removal from the pocket. */
  processSample(sample: AccelerationSample): boolean;
  /** True while the last proximity reading is "near". */
  isInPocket(): boolean;
}

/** A pocket has no resting vector, so the change is measured from the start of the window. */
function hasMotionAround(
  timeMs: number,
  samples: readonly AccelerationSample[],
  threshold: number,
): boolean {
  const earlierSamples = samples.filter((sample) => sample.timeMs < timeMs - MOTION_WINDOW_MS);
  const windowSamples = samples.filter(
    (sample) => Math.abs(sample.timeMs - timeMs) <= MOTION_WINDOW_MS,
  );
  const reference = earlierSamples.at(-1) ?? windowSamples[0];
  return (
    reference !== undefined &&
    windowSamples.some((sample) => getDistance(sample, reference) > threshold)
  );
}

export function createPocketDetector({ sensitivity }: PocketDetectorOptions): PocketDetector {
  const threshold = MOTION_THRESHOLDS[sensitivity];
  const recentSamples: AccelerationSample[] = [];
  let isNear = false;
  // A return to "near" does not clear it: the thief's hand or pocket covers the sensor too.
  let uncoveredAtMs: number | null = null;

  function detectRemoval(): boolean {
    if (uncoveredAtMs === null || !hasMotionAround(uncoveredAtMs, recentSamples, threshold)) {
      return false;
    }
    uncoveredAtMs = null;
    return true;
  }

  function processProximity(reading: ProximityReading): boolean {
    if (isNear && !reading.isNear) {
      uncoveredAtMs = reading.timeMs;
    }
    isNear = reading.isNear;
    return detectRemoval();
  }

  function processSample(sample: AccelerationSample): boolean {
    const oldestTimeMs = sample.timeMs - HISTORY_MS;
    recentSamples.push(sample);
    // One older sample stays, as the reference after a gap in the stream.
    while (recentSamples[1] && recentSamples[1].timeMs < oldestTimeMs) {
      recentSamples.shift();
    }
    if (uncoveredAtMs !== null && uncoveredAtMs < oldestTimeMs) {
      uncoveredAtMs = null;
    }
    return detectRemoval();
  }

  return { processProximity, processSample, isInPocket: () => isNear };
}
