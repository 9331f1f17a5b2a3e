import { subscribeToAccelerometer } from './accelerometer';
import type { MonitorOptions, SensorStatus } from './monitor';
import { SECOND_MS } from '../../../constants/time';
import type { Unsubscribe } from '../../../ports/subscription';
import { createPocketDetector } from '../pocketDetector';

/** A virtual proximity sensor reads near only during calls, so waiting longer does not help. */
const POCKET_TIMEOUT_MS = 30 * SECOND_MS;

export function startPocketMonitor(options: MonitorOptions): Unsubscribe {
  const { ports, sensitivity, onStatus, onTrigger } = options;
  const detector = createPocketDetector({ sensitivity });
  let outsidePocketStatus: SensorStatus = 'waitingForPocket';

  const cancelTimeout = ports.scheduler.scheduleTask(POCKET_TIMEOUT_MS, () => {
    outsidePocketStatus = 'pocketNotDetected';
  });
  const stopProximity = ports.sensorSource.onProximityReading((reading) => {
    if (reading.isNear) {
      cancelTimeout();
      outsidePocketStatus = 'waitingForPocket';
    }
    if (detector.processProximity(reading)) {
      onTrigger();
    }
  });
  const stopAccelerometer = subscribeToAccelerometer(options, (samples) => {
    onStatus(detector.isInPocket() ? 'ready' : outsidePocketStatus);
    if (samples.some((sample) => detector.processSample(sample))) {
      onTrigger();
    }
  });

  return () => {
    cancelTimeout();
    stopProximity();
    stopAccelerometer();
  };
}
