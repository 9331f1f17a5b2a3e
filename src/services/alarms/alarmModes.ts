/** The modes that the owner arms. */
export const SENSOR_MODES = ['clap', 'motion', 'pocket', 'charger'] as const;

export const ALARM_MODES = [...SENSOR_MODES, 'wrongAttempt', 'remote'] as const;

export type SensorMode = (typeof SENSOR_MODES)[number];

export type AlarmMode = (typeof ALARM_MODES)[number];

/** The modes that arm after a countdown and are disarmed when their alarm is stopped. */
export type TheftMode = Exclude<SensorMode, 'clap'>;

export function isTheftMode(mode: AlarmMode): mode is TheftMode {
  return mode === 'motion' || mode === 'pocket' || mode === 'charger';
}
