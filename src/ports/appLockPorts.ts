import type { WindowMonitor } from './windowMonitor';

export interface AppLockPorts {
  windowMonitor: WindowMonitor | null;
}
