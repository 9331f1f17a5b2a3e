import type { Subscribe } from './subscription';

/** `deviceUnlocked` is reported only for a secure keyguard: a swipe proves nothing. */
export type ScreenEvent = 'screenOn' | 'screenOff' | 'deviceUnlocked';

export interface ScreenMonitor {
  isScreenOn(): boolean;
  onScreenEvent: Subscribe<ScreenEvent>;
}
