/** Each id is the name of a WAV file in `assets/sounds/`. */
export const ALARM_SOUND_IDS = ['siren', 'klaxon', 'beacon', 'bell', 'lapwing'] as const;

export type AlarmSoundId = (typeof ALARM_SOUND_IDS)[number];

export type BuiltInSoundId = AlarmSoundId | 'warning';

export type SoundSource = { soundId: BuiltInSoundId } | { uri: string };

/** Plays previews and warnings at media volume. Alarms use `AlarmPlayer`. */
export interface SoundPlayer {
  /** Plays `source` once, replacing the current sound. Never throws. */
  playSound(source: SoundSource): void;
  stopSound(): void;
  /** Resolves to null when the file at `uri` cannot be decoded. */
  getDurationMs(uri: string): Promise<number | null>;
}
