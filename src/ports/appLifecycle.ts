import type { Subscribe } from './subscription';

export interface AppLifecycle {
  /** False while another app, a picker, the keyguard or nothing at all is on screen. */
  isForeground(): boolean;
  onForegroundChange: Subscribe<boolean>;
}
