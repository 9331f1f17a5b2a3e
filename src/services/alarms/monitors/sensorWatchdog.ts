import type { Scheduler } from '../../../ports/scheduler';
import type { Subscribe, Unsubscribe } from '../../../ports/subscription';
import { scheduleRepeatingTask } from '../../../utils/scheduleRepeatingTask';

const CHECK_INTERVAL_MS = 2500;

interface WatchdogOptions<Batch> {
  scheduler: Scheduler;
  subscribe: Subscribe<Batch>;
  onBatch: (batch: Batch) => void;
  onStall: () => void;
}

/** Subscribes to a continuous sensor. When it stops delivering, reports that and restarts it. */
export function subscribeWithWatchdog<Batch>({
  scheduler,
  subscribe,
  onBatch,
  onStall,
}: WatchdogOptions<Batch>): Unsubscribe {
  let hasDelivered = false;
  let unsubscribe = subscribe(handleBatch);
  const cancelChecks = scheduleRepeatingTask(scheduler, CHECK_INTERVAL_MS, checkDelivery);

  function handleBatch(batch: Batch): void {
    hasDelivered = true;
    onBatch(batch);
  }

  function checkDelivery(): void {
    const isStalled = !hasDelivered;
    hasDelivered = false;
    if (isStalled) {
      unsubscribe();
      unsubscribe = subscribe(handleBatch);
      onStall();
    }
  }

  return () => {
    cancelChecks();
    unsubscribe();
  };
}
