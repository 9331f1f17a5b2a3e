import { MOTION_THRESHOLDS } from './motionDetector';
import { getDistance } from './motionVector';
import type { Sensitivity } from './sensitivity';
import type { AccelerationSample, ProximityReading } from '../../ports/sensorSource';

/** Motion counts this long before and after the change to "far": the pull precedes the change. */
const MOTION_WINDOW_MS = 1000;
/** A pocket has no resting vector, so motion is the change from the sample this much earlier. */
const REFERENCE_AGE_MS = 500;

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

export function createPocketDetector({ sensitivity }: PocketDetectorOptions): PocketDetector {
  const threshold = MOTION_THRESHOLDS[sensitivity];
  let recentSamples: AccelerationSample[] = [];
  let isNear = false;
  let uncoveredAtMs: number | null = null;
  let lastMotionMs = -Infinity;

  function consumeRemoval(): boolean {
    if (uncoveredAtMs === null || Math.abs(lastMotionMs - uncoveredAtMs) > MOTION_WINDOW_MS) {
      return false;
    }
    uncoveredAtMs = null;
    return true;
  }

  function processProximity(reading: ProximityReading): boolean {
    if (reading.isNear) {
      uncoveredAtMs = null;
    } else if (isNear) {
      uncoveredAtMs = reading.timeMs;
    }
    isNear = reading.isNear;
    return consumeRemoval();
  }

  function processSample(sample: AccelerationSample): boolean {
    if (getDistance(sample, recentSamples[0] ?? sample) > threshold) {
      lastMotionMs = sample.timeMs;
    }
    recentSamples = recentSamples.filter(({ timeMs }) => sample.timeMs - timeMs < REFERENCE_AGE_MS);
    recentSamples.push(sample);
    return consumeRemoval();
  }

  return { processProximity, processSample, isInPocket: () => isNear };
}
