import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AttemptTrigger } from '../../services/credential/attemptTrigger';
import type { FailureRecord } from '../../services/credential/lockout';

export const ATTEMPT_COUNTERS = ['credential', 'pattern', 'screenLock'] as const;

/** The secret that was guessed. */
export type AttemptCounter = (typeof ATTEMPT_COUNTERS)[number];

export type FailureRecords = Partial<Record<AttemptCounter, FailureRecord>>;

interface FailedAttempt extends FailureRecord {
  counter: AttemptCounter;
  trigger: AttemptTrigger;
}

interface AttemptsState {
  isLoaded: boolean;
  records: FailureRecords;
}

const initialState: AttemptsState = { isLoaded: false, records: {} };

export const attemptsSlice = createSlice({
  name: 'attempts',
  initialState,
  reducers: {
    failuresLoaded(state, action: PayloadAction<FailureRecords>) {
      state.isLoaded = true;
      state.records = { ...action.payload, ...state.records };
    },
    attemptFailed(state, action: PayloadAction<FailedAttempt>) {
      const { counter, failureCount, lastFailureAt } = action.payload;
      state.records[counter] = { failureCount, lastFailureAt };
    },
    attemptSucceeded(state, action: PayloadAction<AttemptCounter>) {
      delete state.records[action.payload];
    },
  },
  selectors: {
    selectAreFailuresLoaded: (state) => state.isLoaded,
    selectFailureRecords: (state) => state.records,
  },
});

export const { attemptFailed, attemptSucceeded, failuresLoaded } = attemptsSlice.actions;
export const { selectAreFailuresLoaded, selectFailureRecords } = attemptsSlice.selectors;
