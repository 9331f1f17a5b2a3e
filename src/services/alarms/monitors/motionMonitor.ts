import { subscribeToAccelerometer } from './accelerometer';
import type { MonitorOptions } from './monitor';
import type { AccelerationSample } from '../../../ports/sensorSource';
import type { Unsubscribe } from '../../../ports/subscription';
import { createMotionDetector, type MotionDetector } from '../motionDetector';

const RESTING_WINDOW_MS = 1000;

/** The resting vector comes from the countdown's last second; without a countdown, the first. */
export function startMotionMonitor(options: MonitorOptions): Unsubscribe {
  const { sensitivity, isArmed, isPaused, onStatus, onTrigger, onLevel } = options;
  let restingSamples: AccelerationSample[] = [];
  let isWindowFull = false;
  let isCalibrated = false;
  let detector: MotionDetector | null = null;

  function addRestingSamples(samples: AccelerationSample[]): void {
    const allSamples = [...restingSamples, ...samples];
    const windowStartMs = (allSamples.at(-1)?.timeMs ?? 0) - RESTING_WINDOW_MS;
    restingSamples = allSamples.filter(({ timeMs }) => timeMs > windowStartMs);
    isWindowFull ||= restingSamples.length < allSamples.length;
  }

  return subscribeToAccelerometer(options, (samples) => {
    isCalibrated ||= isWindowFull && isArmed();
    if (!isCalibrated) {
      addRestingSamples(samples);
      return;
    }
    onStatus('ready');
    if (isPaused?.()) {
      detector = null;
      return;
    }
    detector ??= createMotionDetector({ sensitivity, restingSamples });
    let hasFired = false;
    for (const sample of samples) {
      hasFired = detector.processSample(sample) || hasFired;
    }
    onLevel?.(detector.getLevelRatio());
    if (hasFired) {
      onTrigger();
    }
  });
}
