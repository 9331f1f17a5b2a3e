export const PERMISSION_KINDS = [
  'accessibility',
  'batteryExemption',
  'camera',
  'contacts',
  'deviceAdmin',
  'location',
  'media',
  'microphone',
  'notificationAccess',
  'notifications',
  'overlay',
  'sms',
  'usageAccess',
] as const;

export type PermissionKind = (typeof PERMISSION_KINDS)[number];

/** `blocked`: the system no longer shows its dialog, so only the app's settings page grants it. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface PermissionHandler {
  getStatus(): Promise<PermissionStatus>;
  /** Resolves when the system dialog closes, or as soon as the permission's settings page opens. */
  requestAccess(): Promise<void>;
}

export interface Permissions {
  /** A permission that the platform lacks has no handler. */
  handlers: Partial<Record<PermissionKind, PermissionHandler>>;
  /** Opens the system's page for this app, which also holds "Allow restricted settings". */
  openAppSettings(): Promise<void>;
}
