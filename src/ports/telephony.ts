import type { Subscribe } from './subscription';

export interface Telephony {
  /** Delivers whether a telephone call is in progress: on subscription, then on each change. */
  onCallStateChange: Subscribe<boolean>;
  /** Opens a dialer that works on a locked phone. It places no call. */
  openEmergencyDialer(): void;
}
