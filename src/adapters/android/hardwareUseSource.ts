import { z } from 'zod';

import type { NativeEventQueue } from './eventQueue';
import { shareNativeSource } from './nativeEvents';
import type { HardwareBinding } from '../../../modules/lapwing/src/hardware';
import {
  HARDWARE_SENSORS,
  USAGE_EVENT_TYPES,
  type HardwareUseSource,
} from '../../ports/hardwareUseSource';

const sensorClientsSchema = z.object({
  sensor: z.enum(HARDWARE_SENSORS),
  clientIds: z.string().array(),
  timeMs: z.number(),
});

const usageEventsSchema = z.array(
  z.object({
    type: z.enum(USAGE_EVENT_TYPES),
    packageName: z.string(),
    className: z.string().nullable(),
    timeMs: z.number(),
  }),
);

export function createHardwareUseSource(
  binding: HardwareBinding,
  eventQueue: NativeEventQueue,
): HardwareUseSource {
  return {
    onClientsChange: shareNativeSource({
      subscribe: (emit) =>
        eventQueue.subscribeToQueuedEvent('sensorClientsChanged', sensorClientsSchema, emit),
      start: () => binding.startClientMonitor(),
      stop: () => binding.stopClientMonitor(),
    }),
    listUsageEvents: async (types, startMs, endMs) =>
      usageEventsSchema.parse(await binding.listUsageEvents(types, startMs, endMs)),
    openPrivacySettings: () => binding.openPrivacySettings(),
  };
}
