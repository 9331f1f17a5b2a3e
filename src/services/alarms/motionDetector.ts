import { getDistance, getMedianVector } from './motionVector';
import type { Sensitivity } from './sensitivity';
import type { AccelerationSample } from '../../ports/sensorSource';

/** In m/s². */
export const MOTION_THRESHOLDS: Record<Sensitivity, number> = { low: 1.5, med: 1.0, high: 0.6 };
const MIN_MOTION_DURATION_MS = 300;
/**
 * A carried phone swings through its resting vector, so time below the threshold does not reset
 * the duration. It is subtracted at this rate.
 */
const DECAY_RATE = 0.5;
/** A longer gap between samples is a stalled sensor, not a measured motion. */
const MAX_SAMPLE_INTERVAL_MS = 100;

export interface MotionDetectorOptions {
  sensitivity: Sensitivity;
  /** The last second of the countdown. If empty, the first sample is the resting vector. */
  restingSamples: readonly AccelerationSample[];
}

export interface MotionDetector {
  /** Returns true while the phone has been moving for at least 300 ms. */
  processSample(sample: AccelerationSample): boolean;
  /** The last sample's distance from the resting vector, divided by the threshold. */
  getLevelRatio(): number;
}

export function createMotionDetector({
  sensitivity,
  restingSamples,
}: MotionDetectorOptions): MotionDetector {
  const threshold = MOTION_THRESHOLDS[sensitivity];
  let restingVector = getMedianVector(restingSamples);
  let previousSampleMs = 0;
  let motionDurationMs = 0;
  let levelRatio = 0;

  function processSample(sample: AccelerationSample): boolean {
    restingVector ??= sample;
    const wasMoving = levelRatio > 1;
    levelRatio = getDistance(sample, restingVector) / threshold;
    // Each sample holds until the next one, so the interval belongs to the previous sample.
    const intervalMs = Math.max(0, sample.timeMs - previousSampleMs);
    previousSampleMs = sample.timeMs;
    motionDurationMs = wasMoving
      ? Math.min(
          MIN_MOTION_DURATION_MS,
          motionDurationMs + Math.min(intervalMs, MAX_SAMPLE_INTERVAL_MS),
        )
      : Math.max(0, motionDurationMs - intervalMs * DECAY_RATE);
    return motionDurationMs === MIN_MOTION_DURATION_MS;
  }

  return { processSample, getLevelRatio: () => levelRatio };
}
