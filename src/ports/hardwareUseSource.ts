import type { Subscribe } from './subscription';

export const HARDWARE_SENSORS = ['camera', 'microphone'] as const;

export type HardwareSensor = (typeof HARDWARE_SENSORS)[number];

/** Android does not say which app a client belongs to, so Lapwing's own are among them. */
export interface SensorClients {
  sensor: HardwareSensor;
  /** The ids of the busy cameras, or of the audio recording sessions. */
  clientIds: string[];
  /** Wall time. */
  timeMs: number;
}

export const ACTIVITY_EVENT_TYPES = [
  'activityResumed',
  'activityPaused',
  'activityStopped',
  'screenOn',
  'screenOff',
] as const;

/** Android reports foreground services only. */
export const SERVICE_EVENT_TYPES = ['serviceStarted', 'serviceStopped'] as const;

export const USAGE_EVENT_TYPES = [...ACTIVITY_EVENT_TYPES, ...SERVICE_EVENT_TYPES] as const;

export type UsageEventType = (typeof USAGE_EVENT_TYPES)[number];

export interface UsageEvent {
  type: UsageEventType;
  packageName: string;
  /** Null for the screen events. */
  className: string | null;
  /** Wall time. */
  timeMs: number;
}

export interface HardwareUseSource {
  /** Delivers the current clients soon after subscription, then each change. A torch is no client. */
  onClientsChange: Subscribe<SensorClients>;
  /** Resolves to the events from `startMs` to before `endMs`, oldest first; none without usage access. */
  listUsageEvents(
    types: readonly UsageEventType[],
    startMs: number,
    endMs: number,
  ): Promise<UsageEvent[]>;
  /** Opens the system's privacy page, which leads to the Privacy dashboard on Android 12 and later. */
  openPrivacySettings(): Promise<void>;
}
