import type { CoreFakes } from './coreFakes';
import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import type { BatterySettings } from '../../src/ports/batterySettings';
import type { BatteryReading, BatterySource } from '../../src/ports/batterySource';
import { createEmitter } from '../../src/utils/emitter';

export const SAMPLE_INTERVAL_MS = 15 * MINUTE_MS;

/** The sampling alarm fires only through `fireAlarm` and `drainBattery`. */
export class FakeBattery implements BatterySource, BatterySettings {
  levelPercent = 76;
  /** Null simulates a phone that does not report it. */
  temperatureCelsius: number | null = 31;
  /** Null simulates a phone without a charge counter. */
  capacityMah: number | null = 4140;
  shouldFailReading = false;
  usageSummaryOpenCount = 0;
  private readonly alarmEmitter = createEmitter<void>();

  readonly onSampleDue = this.alarmEmitter.subscribe;

  constructor(private readonly core: Pick<CoreFakes, 'clock' | 'eventQueue' | 'sensorSource'>) {}

  async readBattery(): Promise<BatteryReading> {
    if (this.shouldFailReading) {
      throw new Error('shouldFailReading is true');
    }
    return {
      levelPercent: Math.round(this.levelPercent),
      isCharging: this.core.sensorSource.isPlugged,
      temperatureCelsius: this.temperatureCelsius,
      chargeCounter: this.capacityMah && getChargeCounter(this.capacityMah, this.levelPercent),
    };
  }

  async openUsageSummary(): Promise<void> {
    this.usageSummaryOpenCount += 1;
  }

  fireAlarm(): void {
    this.core.eventQueue.enqueueEvent(() => this.alarmEmitter.emit());
  }

  /** Advances the clock by `hours`. Fires the alarm every 15 minutes, then awaits `afterAlarm`. */
  async drainBattery(
    { hours, percentPerHour }: { hours: number; percentPerHour: number },
    afterAlarm: () => Promise<void>,
  ): Promise<void> {
    const levelStep = (percentPerHour * SAMPLE_INTERVAL_MS) / HOUR_MS;
    for (let elapsedMs = 0; elapsedMs < hours * HOUR_MS; elapsedMs += SAMPLE_INTERVAL_MS) {
      this.core.clock.skipTime(SAMPLE_INTERVAL_MS);
      this.levelPercent = Math.max(0, this.levelPercent - levelStep);
      this.fireAlarm();
      await afterAlarm();
    }
  }
}

/** Returns the remaining charge in µAh. */
export function getChargeCounter(capacityMah: number, levelPercent: number): number {
  return Math.round((capacityMah * 1000 * levelPercent) / 100);
}
