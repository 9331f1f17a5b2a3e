export type CancelTask = () => void;

/** Timers that keep running with the screen off, where JavaScript timers stop. */
export interface Scheduler {
  /** Runs `task` once after `delayMs` of monotonic time. A task does not survive the process. */
  scheduleTask(delayMs: number, task: () => void): CancelTask;
}
