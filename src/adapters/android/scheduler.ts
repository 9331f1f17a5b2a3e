import type { TimeBinding } from '../../../modules/lapwing/src/time';
import type { Clock } from '../../ports/clock';
import type { Scheduler } from '../../ports/scheduler';
import { runLoggingFailure } from '../common/logFailure';

interface PendingTask {
  deadlineMs: number;
  task: () => void;
}

/** Keeps the tasks here, and gives Kotlin's single timer the earliest deadline. */
export function createAndroidScheduler(binding: TimeBinding, clock: Clock): Scheduler {
  const pendingTasks = new Set<PendingTask>();
  let nativeDeadlineMs: number | null = null;

  function getSortedTasks(): PendingTask[] {
    return [...pendingTasks].sort((first, second) => first.deadlineMs - second.deadlineMs);
  }

  function updateNativeDeadline(): void {
    const earliestDeadlineMs = getSortedTasks()[0]?.deadlineMs ?? null;
    if (earliestDeadlineMs !== nativeDeadlineMs) {
      nativeDeadlineMs = earliestDeadlineMs;
      binding.setDeadline(earliestDeadlineMs);
    }
  }

  binding.addListener('onDeadline', () => {
    nativeDeadlineMs = null;
    const { elapsedMs } = clock.getMonotonicTime();
    const dueTasks = getSortedTasks().filter(({ deadlineMs }) => deadlineMs <= elapsedMs);
    for (const dueTask of dueTasks) {
      // An earlier task of this batch can have cancelled this one.
      if (pendingTasks.delete(dueTask)) {
        runLoggingFailure('Scheduled task', dueTask.task);
      }
    }
    updateNativeDeadline();
  });

  return {
    scheduleTask: (delayMs, task) => {
      const deadlineMs = Math.ceil(clock.getMonotonicTime().elapsedMs + delayMs);
      const pendingTask = { deadlineMs, task };
      pendingTasks.add(pendingTask);
      updateNativeDeadline();
      return () => {
        pendingTasks.delete(pendingTask);
        updateNativeDeadline();
      };
    },
  };
}
