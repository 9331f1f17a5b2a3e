import type { AlarmOutput, AlarmPlayer } from '../../src/ports/alarmPlayer';

export class FakeAlarmPlayer implements AlarmPlayer {
  /** What is sounding now. */
  output: AlarmOutput | null = null;
  startCount = 0;
  isMuted = false;
  /** The peak level of every sound file. */
  peakLevel: number | null = 1;

  startAlarm(output: AlarmOutput): void {
    this.output = output;
    this.startCount += 1;
  }

  stopAlarm(): void {
    this.output = null;
  }

  getSoundingCauses(): string[] {
    return this.output?.causes ?? [];
  }

  async measurePeakLevel(): Promise<number | null> {
    return this.peakLevel;
  }

  isAlarmStreamMuted(): boolean {
    return this.isMuted;
  }
}
