import type { Accelerometer, AccelerometerMeasurement } from 'expo-sensors';

import type { IosDevice } from '../../../modules/lapwing/src/iosDevice';
import type { AccelerationSample } from '../../ports/sensorSource';
import type { Subscribe } from '../../ports/subscription';
import { shareSubscription } from '../common/shareSubscription';

const SAMPLE_INTERVAL_MS = 20;
const SAMPLES_PER_BATCH = 5;

/** In m/s² per g. */
const STANDARD_GRAVITY = 9.80665;

export function createAccelerationSubscription(
  accelerometer: Pick<typeof Accelerometer, 'addListener' | 'setUpdateInterval'>,
  device: Pick<IosDevice, 'getSleepDurationMs'>,
): Subscribe<AccelerationSample[]> {
  function convertBatch(measurements: AccelerometerMeasurement[]): AccelerationSample[] {
    const sleepDurationMs = device.getSleepDurationMs();
    // Core Motion's sign is the opposite of Android's: a phone lying face up reads z = -1.
    return measurements.map(({ timestamp, x, y, z }) => ({
      timeMs: timestamp * 1000 + sleepDurationMs,
      x: -x * STANDARD_GRAVITY,
      y: -y * STANDARD_GRAVITY,
      z: -z * STANDARD_GRAVITY,
    }));
  }

  return shareSubscription((emit) => {
    const measurements: AccelerometerMeasurement[] = [];
    accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = accelerometer.addListener((measurement) => {
      measurements.push(measurement);
      if (measurements.length === SAMPLES_PER_BATCH) {
        emit(convertBatch(measurements.splice(0)));
      }
    });
    return () => subscription.remove();
  });
}
