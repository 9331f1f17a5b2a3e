import type { Clock, MonotonicTime } from '../../src/ports/clock';
import type { CancelTask, Scheduler } from '../../src/ports/scheduler';

interface ScheduledTask {
  dueAtMs: number;
  run: () => void;
}

/** The clock and the scheduler. Time passes only in `advanceTime`. */
export class FakeClock implements Clock, Scheduler {
  /** Assign to it to change the date as the owner can; monotonic time is unaffected. */
  wallTimeMs = new Date(2027, 0, 8, 9, 41).getTime();
  private bootCount = 1;
  private elapsedMs = 60_000;
  private tasks: ScheduledTask[] = [];

  getWallTimeMs(): number {
    return this.wallTimeMs;
  }

  getMonotonicTime(): MonotonicTime {
    return { bootCount: this.bootCount, elapsedMs: this.elapsedMs };
  }

  scheduleTask(delayMs: number, run: () => void): CancelTask {
    const task = { dueAtMs: this.elapsedMs + Math.max(0, delayMs), run };
    this.tasks = [...this.tasks, task].sort((left, right) => left.dueAtMs - right.dueAtMs);
    return () => {
      this.tasks = this.tasks.filter((candidate) => candidate !== task);
    };
  }

  /** Runs each task that falls due within `durationMs`, awaiting `afterTask` after each. */
  async advanceTime(durationMs: number, afterTask?: () => Promise<void>): Promise<void> {
    const endMs = this.elapsedMs + durationMs;
    for (let task = this.tasks[0]; task && task.dueAtMs <= endMs; task = this.tasks[0]) {
      this.tasks.shift();
      this.moveTo(task.dueAtMs);
      task.run();
      await afterTask?.();
    }
    this.moveTo(endMs);
  }

  /** Lets time pass without running tasks, as in a frozen process. */
  skipTime(durationMs: number): void {
    this.moveTo(this.elapsedMs + durationMs);
  }

  rebootDevice(): void {
    this.bootCount += 1;
    this.elapsedMs = 0;
    this.tasks = [];
  }

  private moveTo(elapsedMs: number): void {
    const stepMs = Math.max(0, elapsedMs - this.elapsedMs);
    this.wallTimeMs += stepMs;
    this.elapsedMs += stepMs;
  }
}
