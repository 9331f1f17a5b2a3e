import type { Unsubscribe } from './subscription';

export interface BatteryReading {
  /** A whole number from 0 to 100. */
  levelPercent: number;
  /** True while a charger is connected, also with a full or charge-limited battery. */
  isCharging: boolean;
  /** Null when the phone does not report it. */
  temperatureCelsius: number | null;
  /** The remaining charge, nominally in µAh. Null when the phone does not report it. */
  chargeCounter: number | null;
}

export interface BatterySource {
  /** Rejects when the phone reports no level. */
  readBattery(): Promise<BatteryReading>;
  /**
   * Fires about every 15 minutes. Android starts the process for it, and keeps the CPU running until
   * `handler` settles; iOS does neither.
   */
  onSampleDue(handler: () => Promise<void>): Unsubscribe;
}
