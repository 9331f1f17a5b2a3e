import { findRunningServices, findVisiblePackages, type AppComponent } from './runningComponents';
import { getPermittedSensors, type SensorUse } from './sensorUse';
import { DAY_MS, SECOND_MS } from '../../constants/time';
import type { Clock } from '../../ports/clock';
import {
  ACTIVITY_EVENT_TYPES,
  SERVICE_EVENT_TYPES,
  type HardwareSensor,
  type HardwareUseSource,
  type UsageEvent,
} from '../../ports/hardwareUseSource';
import type { InstalledApp, PackageInventory } from '../../ports/packageInventory';
import { getBootTimeMs } from '../time/timestamp';

/** An app can open a sensor just before Android logs its activity or its service. */
export const EVIDENCE_WINDOW_MS = 2 * SECOND_MS;

/** Activities log far more events than services, which are read back to the last boot. */
const ACTIVITY_LOOKBACK_MS = DAY_MS;

export type Attribution = Pick<SensorUse, 'packageName' | 'appState'>;

export const UNKNOWN_ATTRIBUTION: Attribution = { packageName: null, appState: 'unknown' };

interface AttributionPorts {
  clock: Clock;
  hardwareUseSource: HardwareUseSource;
  packageInventory: PackageInventory;
}

async function listPermissionHolders(
  packageInventory: PackageInventory,
  packageNames: string[],
  sensor: HardwareSensor,
): Promise<InstalledApp[]> {
  const otherPackageNames = new Set(packageNames);
  otherPackageNames.delete(packageInventory.getOwnPackageName());
  const apps = await Promise.all(
    [...otherPackageNames].map((packageName) => packageInventory.getApp(packageName)),
  );
  return apps
    .filter((app) => app !== null)
    .filter((app) => getPermittedSensors(app).includes(sensor));
}

/** `events` end `EVIDENCE_WINDOW_MS` after `occurredAtMs`. */
function isAtScreenOn(events: UsageEvent[], occurredAtMs: number): boolean {
  return events.some(
    ({ type, timeMs }) => type === 'screenOn' && timeMs > occurredAtMs - EVIDENCE_WINDOW_MS,
  );
}

function hasCaptureService(
  app: InstalledApp,
  runningServices: AppComponent[],
  sensor: HardwareSensor,
): boolean {
  const runningClassNames = runningServices
    .filter(({ packageName }) => packageName === app.packageName)
    .map(({ className }) => className);
  return app.services.some(
    ({ className, foregroundServiceTypes }) =>
      runningClassNames.includes(className) && foregroundServiceTypes.includes(sensor),
  );
}

/**
 * Resolves to the permission holder that was on screen; otherwise to the only holder that ran a
 * foreground service of the sensor's type. Rejects when the evidence cannot be read.
 */
export async function attributeUse(
  { clock, hardwareUseSource, packageInventory }: AttributionPorts,
  { sensor, occurredAtMs }: Pick<SensorUse, 'sensor' | 'occurredAtMs'>,
): Promise<Attribution> {
  // A component that was running at a shutdown has no stop event.
  const bootTimeMs = getBootTimeMs(clock);
  const endMs = occurredAtMs + EVIDENCE_WINDOW_MS;

  const activityEvents = await hardwareUseSource.listUsageEvents(
    ACTIVITY_EVENT_TYPES,
    Math.max(bootTimeMs, occurredAtMs - ACTIVITY_LOOKBACK_MS),
    endMs,
  );
  const visiblePackages = findVisiblePackages(activityEvents, occurredAtMs);
  const [visibleHolder] = await listPermissionHolders(packageInventory, visiblePackages, sensor);
  if (visibleHolder) {
    return { packageName: visibleHolder.packageName, appState: 'onScreen' };
  }
  // Face unlock is then a second candidate, and would otherwise flag an app within a day.
  if (sensor === 'camera' && isAtScreenOn(activityEvents, occurredAtMs)) {
    return UNKNOWN_ATTRIBUTION;
  }

  const serviceEvents = await hardwareUseSource.listUsageEvents(
    SERVICE_EVENT_TYPES,
    bootTimeMs,
    endMs,
  );
  const services = findRunningServices(serviceEvents, occurredAtMs);
  const servicePackages = services.map(({ packageName }) => packageName);
  const holders = await listPermissionHolders(packageInventory, servicePackages, sensor);
  const [candidate, ...otherCandidates] = holders.filter((app) =>
    hasCaptureService(app, services, sensor),
  );
  return candidate && otherCandidates.length === 0
    ? { packageName: candidate.packageName, appState: 'background' }
    : UNKNOWN_ATTRIBUTION;
}
