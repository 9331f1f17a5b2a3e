import type { CancelTask, Scheduler } from '../ports/scheduler';

/** Runs `task` every `intervalMs`, the first time after one interval. */
export function scheduleRepeatingTask(
  scheduler: Scheduler,
  intervalMs: number,
  task: () => void,
): CancelTask {
  let cancelTask = scheduler.scheduleTask(intervalMs, runTask);

  function runTask(): void {
    cancelTask = scheduler.scheduleTask(intervalMs, runTask);
    task();
  }

  return () => cancelTask();
}
