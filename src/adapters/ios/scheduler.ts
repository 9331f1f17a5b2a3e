import type { AppLifecycle } from '../../ports/appLifecycle';
import type { Clock } from '../../ports/clock';
import type { Scheduler } from '../../ports/scheduler';

/**
 * On iOS, JavaScript timers run for as long as the process does, but they follow the wall clock.
 * Each deadline is therefore checked against monotonic time, also when the app returns.
 */
export function createIosScheduler(clock: Clock, appLifecycle: AppLifecycle): Scheduler {
  return {
    scheduleTask: (delayMs, task) => {
      const deadlineMs = clock.getMonotonicTime().elapsedMs + delayMs;
      const unsubscribe = appLifecycle.onForegroundChange(checkDeadline);
      let timer = setTimeout(checkDeadline, delayMs);

      function cancelTask(): void {
        clearTimeout(timer);
        unsubscribe();
      }

      function checkDeadline(): void {
        const remainingMs = deadlineMs - clock.getMonotonicTime().elapsedMs;
        if (remainingMs > 0) {
          clearTimeout(timer);
          timer = setTimeout(checkDeadline, remainingMs);
        } else {
          cancelTask();
          task();
        }
      }

      return cancelTask;
    },
  };
}
