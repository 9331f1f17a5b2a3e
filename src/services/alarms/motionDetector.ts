import { getDistance, getMedianVector } from './motionVector';
import type { Sensitivity } from './sensitivity';
import type { AccelerationSample } from '../../ports/sensorSource';

/** In m/s². */
export const MOTION_THRESHOLDS: Record<Sensitivity, number> = { low: 1.5, med: 1.0, high: 0.6 };
const MIN_MOTION_DURATION_MS = 300;
/** A carried phone swings through its resting vector, so a shorter dip continues the motion. */
const MAX_DIP_DURATION_MS = 200;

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
  let previousSampleMs = -Infinity;
  let lastMotionMs = -Infinity;
  let motionDurationMs = 0;
  let levelRatio = 0;

  function processSample(sample: AccelerationSample): boolean {
    restingVector ??= sample;
    levelRatio = getDistance(sample, restingVector) / threshold;
    const intervalMs = sample.timeMs - previousSampleMs;
    previousSampleMs = sample.timeMs;
    if (levelRatio <= 1) {
      return false;
    }
    const isSameMotion = sample.timeMs - lastMotionMs <= MAX_DIP_DURATION_MS;
    motionDurationMs = isSameMotion ? motionDurationMs + intervalMs : 0;
    lastMotionMs = sample.timeMs;
    return motionDurationMs >= MIN_MOTION_DURATION_MS;
  }

  return { processSample, getLevelRatio: () => levelRatio };
}
