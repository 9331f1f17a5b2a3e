import { z } from 'zod';

import { HARDWARE_SENSORS, type HardwareSensor } from '../../ports/hardwareUseSource';
import type { InstalledApp } from '../../ports/packageInventory';

export const sensorUseSchema = z.object({
  sensor: z.enum(HARDWARE_SENSORS),
  occurredAtMs: z.number(),
  /** The likely app. Null exactly when `appState` is `unknown`. */
  packageName: z.string().nullable(),
  appState: z.enum(['onScreen', 'background', 'unknown']),
});

export type SensorUse = z.infer<typeof sensorUseSchema>;

const SENSOR_PERMISSIONS: Record<HardwareSensor, string> = {
  camera: 'android.permission.CAMERA',
  microphone: 'android.permission.RECORD_AUDIO',
};

export function getPermittedSensors(app: InstalledApp): HardwareSensor[] {
  return HARDWARE_SENSORS.filter((sensor) =>
    app.grantedPermissions.includes(SENSOR_PERMISSIONS[sensor]),
  );
}
