import { z } from 'zod';

import type { NativeEventQueue } from './eventQueue';
import { shareNativeSource, shareNativeState, subscribeToNativeEvent } from './nativeEvents';
import type { SensorsBinding } from '../../../modules/lapwing/src/sensors';
import type { SensorSource } from '../../ports/sensorSource';

const MAX_NEAR_DISTANCE_CM = 5;

const batchSchema = z
  .object({
    samples: z.array(z.object({ timeMs: z.number(), x: z.number(), y: z.number(), z: z.number() })),
  })
  .transform(({ samples }) => samples);

/** A binary sensor reports its maximum range for "far", and that range can be as low as 1 cm. */
const proximitySchema = z
  .object({ timeMs: z.number(), distanceCm: z.number(), maximumRangeCm: z.number() })
  .transform(({ timeMs, distanceCm, maximumRangeCm }) => ({
    timeMs,
    isNear: distanceCm < Math.min(maximumRangeCm, MAX_NEAR_DISTANCE_CM),
  }));

const plugSchema = z
  .object({ isPluggedIn: z.boolean() })
  .transform(({ isPluggedIn }) => isPluggedIn);

export function createAndroidSensorSource(
  binding: SensorsBinding,
  eventQueue: NativeEventQueue,
): Omit<SensorSource, 'onAudioChunk' | 'onRecordingChange'> {
  return {
    onAccelerationBatch: shareNativeSource({
      subscribe: (emit) =>
        subscribeToNativeEvent(binding, 'onAccelerationBatch', batchSchema, emit),
      start: () => binding.startAccelerometer(),
      stop: () => binding.stopAccelerometer(),
    }),
    onProximityReading: shareNativeState({
      subscribe: (emit) =>
        subscribeToNativeEvent(binding, 'onProximityChange', proximitySchema, emit),
      start: () => binding.startProximitySensor(),
      stop: () => binding.stopProximitySensor(),
    }),
    isPluggedIn: async () => z.boolean().parse(await binding.isPluggedIn()),
    onPlugChange: shareNativeSource({
      subscribe: (emit) => eventQueue.subscribeToQueuedEvent('plugChanged', plugSchema, emit),
      start: () => binding.startPlugReceiver(),
      stop: () => binding.stopPlugReceiver(),
    }),
  };
}
