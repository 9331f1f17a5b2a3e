import type { CoreFakes } from './coreFakes';
import {
  HARDWARE_SENSORS,
  type HardwareSensor,
  type HardwareUseSource,
  type SensorClients,
  type UsageEvent,
  type UsageEventType,
} from '../../src/ports/hardwareUseSource';
import type { InstalledApp } from '../../src/ports/packageInventory';
import type { Unsubscribe } from '../../src/ports/subscription';
import { createEmitter } from '../../src/utils/emitter';

/** As on a phone, Lapwing's own recording is one more anonymous client. */
export class FakeHardwareUseSource implements HardwareUseSource {
  privacySettingsOpenCount = 0;
  private openedClientCount = 0;
  private readonly clientIds = { camera: new Set<string>(), microphone: new Set<string>() };
  private readonly usageEvents: UsageEvent[] = [];
  private readonly clientChanges = createEmitter<SensorClients>();

  constructor(private readonly core: CoreFakes) {
    let closeOwnRecording: (() => void) | null = null;
    core.sensorSource.onRecordingChange((isRecording) => {
      // The session follows the request asynchronously.
      void Promise.resolve().then(() => {
        closeOwnRecording?.();
        closeOwnRecording = isRecording ? this.openSensor('microphone') : null;
      });
    });
  }

  onClientsChange(handler: (clients: SensorClients) => void): Unsubscribe {
    const unsubscribe = this.clientChanges.subscribe(handler);
    HARDWARE_SENSORS.forEach((sensor) => this.reportClients(sensor));
    return unsubscribe;
  }

  async listUsageEvents(
    types: readonly UsageEventType[],
    startMs: number,
    endMs: number,
  ): Promise<UsageEvent[]> {
    if (!this.core.permissions.isGranted('usageAccess')) {
      return [];
    }
    return this.usageEvents.filter(
      ({ type, timeMs }) => types.includes(type) && timeMs >= startMs && timeMs < endMs,
    );
  }

  async openPrivacySettings(): Promise<void> {
    this.privacySettingsOpenCount += 1;
  }

  /** Adds a client, and returns the function that removes it. */
  openSensor(sensor: HardwareSensor): () => void {
    this.openedClientCount += 1;
    const clientId = String(this.openedClientCount);
    this.clientIds[sensor].add(clientId);
    this.reportClients(sensor);
    return () => {
      this.clientIds[sensor].delete(clientId);
      this.reportClients(sensor);
    };
  }

  /** Shows an activity of `app` or runs its services, and returns the function that stops it. */
  runApp(app: InstalledApp, appState: 'onScreen' | 'background'): () => void {
    if (appState === 'background') {
      const classNames = app.services.map((service) => service.className);
      this.logEvents('serviceStarted', app, classNames);
      return () => this.logEvents('serviceStopped', app, classNames);
    }
    const classNames = [`${app.packageName}.MainActivity`];
    this.logEvents('activityResumed', app, classNames);
    return () => {
      this.logEvents('activityPaused', app, classNames);
      this.logEvents('activityStopped', app, classNames);
    };
  }

  logScreenOn(): void {
    const timeMs = this.core.clock.getWallTimeMs();
    this.usageEvents.push({ type: 'screenOn', packageName: 'android', className: null, timeMs });
  }

  private logEvents(type: UsageEventType, app: InstalledApp, classNames: string[]): void {
    const timeMs = this.core.clock.getWallTimeMs();
    for (const className of classNames) {
      this.usageEvents.push({ type, packageName: app.packageName, className, timeMs });
    }
  }

  private reportClients(sensor: HardwareSensor): void {
    if (this.clientChanges.getSubscriberCount() > 0) {
      const timeMs = this.core.clock.getWallTimeMs();
      const clients = { sensor, clientIds: [...this.clientIds[sensor]], timeMs };
      this.core.eventQueue.enqueueEvent(() => this.clientChanges.emit(clients));
    }
  }
}
