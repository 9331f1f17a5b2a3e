import type { Subscribe } from './subscription';

export type ScreenLockOutcome = 'failed' | 'succeeded';

/** What Android allows a device admin app. The owner grants it as the `deviceAdmin` permission. */
export interface DeviceAdmin {
  /** Locks the phone. Resolves to false without admin rights. */
  lockScreen(): Promise<boolean>;
  /** Reports each PIN, pattern or password entered at the keyguard; never a biometric attempt. */
  onScreenLockAttempt: Subscribe<ScreenLockOutcome>;
}
