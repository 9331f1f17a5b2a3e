export interface AppLockPorts {
  windowMonitor: object | null;
}
