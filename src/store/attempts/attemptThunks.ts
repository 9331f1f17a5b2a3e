import { z } from 'zod';

import {
  ATTEMPT_COUNTERS,
  attemptFailed,
  attemptSucceeded,
  failuresLoaded,
  selectAreFailuresLoaded,
  selectFailureRecords,
  type AttemptCounter,
} from './attemptsSlice';
import type { AttemptTrigger } from '../../services/credential/attemptTrigger';
import { failureRecordSchema, getRemainingLockoutMs } from '../../services/credential/lockout';
import { readJsonEntry } from '../../utils/readJsonEntry';
import { selectIsAlarmSounding } from '../alarms/alarmSelectors';
import { writeKeystoreEntry } from '../persistence/keystoreThunks';
import type { AppThunk } from '../types';

const ENTRY_NAME = 'attempts';

const entrySchema = z.object({
  version: z.literal(1),
  records: z.partialRecord(z.enum(ATTEMPT_COUNTERS), failureRecordSchema),
});

/** `unavailable`: the secret could not be checked, which does not count as a failure. */
export type AttemptResult = 'accepted' | 'rejected' | 'lockedOut' | 'unavailable';

/** Reads the stored counts. After a failed read, the next attempt reads them again. */
export function loadFailures(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports }) => {
    if (selectAreFailuresLoaded(getState())) {
      return;
    }
    try {
      const entry = await readJsonEntry(ports.keystore, ENTRY_NAME, entrySchema);
      dispatch(failuresLoaded(entry?.records ?? {}));
    } catch {
      // Counting continues in memory.
    }
  };
}

function saveFailures(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      writeKeystoreEntry(ENTRY_NAME, { version: 1, records: selectFailureRecords(getState()) }),
    );
}

/** Resolves once the new count is stored. Listeners of `attemptFailed` run before that write. */
export function recordFailure(
  counter: AttemptCounter,
  trigger: AttemptTrigger,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports }) => {
    const failureCount = (selectFailureRecords(getState())[counter]?.failureCount ?? 0) + 1;
    dispatch(
      attemptFailed({
        counter,
        trigger,
        failureCount,
        lastFailureAt: ports.clock.getMonotonicTime(),
      }),
    );
    await dispatch(saveFailures());
  };
}

export function resetFailures(counter: AttemptCounter): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectFailureRecords(getState())[counter] !== undefined) {
      dispatch(attemptSucceeded(counter));
      await dispatch(saveFailures());
    }
  };
}

/** Runs `verifySecret` unless `counter` is locked out, and counts the outcome. */
export function runAttempt(
  counter: AttemptCounter,
  trigger: AttemptTrigger,
  verifySecret: () => Promise<boolean>,
): AppThunk<Promise<AttemptResult>> {
  return (dispatch, getState, { keyring, ports }) =>
    keyring.enqueueSlotTask(async () => {
      await dispatch(loadFailures());
      const record = selectFailureRecords(getState())[counter];
      const isAlarmSounding = selectIsAlarmSounding(getState());
      if (getRemainingLockoutMs(record, ports.clock.getMonotonicTime(), isAlarmSounding) > 0) {
        return 'lockedOut';
      }
      const isAccepted = await verifySecret().catch(() => null);
      if (isAccepted === null) {
        return 'unavailable';
      }
      await dispatch(isAccepted ? resetFailures(counter) : recordFailure(counter, trigger));
      return isAccepted ? 'accepted' : 'rejected';
    });
}
