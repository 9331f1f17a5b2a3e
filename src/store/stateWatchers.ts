import type { Store } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import type { RootState } from './types';
import type { Unsubscribe } from '../ports/subscription';
import { logError } from '../utils/logError';

/** Keeps the device in step with the state. Values are compared deeply; callbacks run synchronously. */
export interface StateWatchers {
  /** Calls `onChange` with the selected value now, and again whenever it changes. */
  watchState: <Value>(
    select: (state: RootState) => Value,
    onChange: (value: Value) => void,
  ) => void;
  /**
   * Keeps a subscription or timer running while the selected value is neither null nor false, and
   * restarts it when the value changes.
   */
  runWhile: <Value>(
    select: (state: RootState) => Value | null | false,
    start: (value: Value) => Unsubscribe,
  ) => void;
}

export function createStateWatchers(store: Store<RootState>): StateWatchers {
  const watchState: StateWatchers['watchState'] = (select, onChange) => {
    let previous: { value: unknown } | null = null;
    let isNotifying = false;

    function checkState(): void {
      // `onChange` may dispatch. That change is handled after it returns, never inside it.
      if (isNotifying) {
        return;
      }
      const value = select(store.getState());
      if (previous !== null && isEqual(value, previous.value)) {
        return;
      }
      previous = { value };
      isNotifying = true;
      try {
        onChange(value);
      } catch (error) {
        logError(error);
      }
      isNotifying = false;
      checkState();
    }

    store.subscribe(checkState);
    checkState();
  };

  const runWhile: StateWatchers['runWhile'] = (select, start) => {
    let stop: Unsubscribe | null = null;
    watchState(select, (value) => {
      stop?.();
      stop = value === null || value === false ? null : start(value);
    });
  };

  return { watchState, runWhile };
}
