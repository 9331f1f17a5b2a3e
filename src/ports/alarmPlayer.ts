import type { AlarmSoundId } from './soundPlayer';

export interface AlarmOutput {
  /** Returned by `getSoundingCauses`. Empty for a test, which is not resumed after process death. */
  causes: string[];
  /** Plays when `customSoundUri` is null or cannot be played. */
  soundId: AlarmSoundId;
  customSoundUri: string | null;
  volumePercent: number;
  shouldVibrate: boolean;
  shouldFlash: boolean;
}

/** Loops a sound on the alarm stream, which ignores silent mode. No method throws. */
export interface AlarmPlayer {
  /** Starts or replaces the alarm, and holds the stream at `volumePercent`. */
  startAlarm(output: AlarmOutput): void;
  /** Stops the alarm, and restores the stream's earlier volume. */
  stopAlarm(): void;
  /** Returns the causes of an alarm that native code resumed after process death. */
  getSoundingCauses(): string[];
  /**
   * Resolves to the largest sample in the first `durationMs` of the file at `uri`, where 1 is full
   * scale; to null when the file cannot be decoded.
   */
  measurePeakLevel(uri: string, durationMs: number): Promise<number | null>;
  /** True while Do Not Disturb silences the alarm stream. */
  isAlarmStreamMuted(): boolean;
}
