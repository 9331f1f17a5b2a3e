export interface BatterySettings {
  /** Opens the system page that lists battery use by app. */
  openUsageSummary(): Promise<void>;
}
