export const EXIT_REASONS = [
  'stoppedByUser',
  'stoppedBySystem',
  'crashed',
  'permissionChanged',
  'updated',
] as const;

export type ExitReason = (typeof EXIT_REASONS)[number];

export interface ProcessExit {
  reason: ExitReason;
  /** Wall time. */
  exitedAtMs: number;
}

/** How Android and the phone's maker limit this app in the background. */
export interface BackgroundPolicy {
  getManufacturer(): string;
  /** True while the app's battery use is set to "Restricted". */
  isBackgroundRestricted(): boolean;
  /** Resolves to the recent exits of this app's process, in any order; none before Android 11. */
  listProcessExits(): Promise<ProcessExit[]>;
  /** Applies the last `GuardRequest` again. The result shows in the `GuardStatus`. */
  restartGuardService(): void;
  /** Opens the first of `componentNames` (`package/class`) that starts, or else the app's page. */
  openAutostartSettings(componentNames: string[]): Promise<void>;
  openDoNotDisturbSettings(): Promise<void>;
}
