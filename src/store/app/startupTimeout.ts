import { SECOND_MS } from '../../constants/time';
import type { Scheduler } from '../../ports/scheduler';
import { logError } from '../../utils/logError';

const STEP_TIMEOUT_MS = 4 * SECOND_MS;

/**
 * Resolves when `step` settles or times out, so that a storage call that never answers cannot block
 * the alarms or the first screen. After a timeout `step` keeps running. A rejection is logged.
 */
export function waitForStartupStep(scheduler: Scheduler, step: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const cancelTimeout = scheduler.scheduleTask(STEP_TIMEOUT_MS, resolve);
    void step.catch(logError).then(() => {
      cancelTimeout();
      resolve();
    });
  });
}
