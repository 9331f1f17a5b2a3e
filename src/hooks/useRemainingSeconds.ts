import { useEffect, useReducer } from 'react';

import { usePorts } from './usePorts';
import { SECOND_MS } from '../constants/time';
import type { MonotonicTime } from '../ports/clock';

/** Counts down in whole seconds, rendering again at each one until `getRemainingMs` reaches 0. */
export function useRemainingSeconds(getRemainingMs: (now: MonotonicTime) => number): number {
  const { clock, scheduler } = usePorts();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const remainingMs = Math.max(0, getRemainingMs(clock.getMonotonicTime()));
  useEffect(() => {
    if (remainingMs > 0) {
      return scheduler.scheduleTask(remainingMs % SECOND_MS || SECOND_MS, requestRender);
    }
  });
  return Math.ceil(remainingMs / SECOND_MS);
}
