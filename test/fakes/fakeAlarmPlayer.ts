import type { AlarmOutput, AlarmPlayer } from '../../src/ports/alarmPlayer';

export class FakeAlarmPlayer implements AlarmPlayer {
  /** What is sounding now. */
  output: AlarmOutput | null = null;
  startCount = 0;
  isMuted = false;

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

  isAlarmStreamMuted(): boolean {
    return this.isMuted;
  }
}
