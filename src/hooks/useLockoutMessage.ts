import { useTranslation } from 'react-i18next';

import { useAppSelector } from './useAppStore';
import { useRemainingSeconds } from './useRemainingSeconds';
import { SECOND_MS } from '../constants/time';
import { getRemainingLockoutMs } from '../services/credential/lockout';
import { selectIsAlarmSounding } from '../store/alarms/alarmSelectors';
import { selectFailureRecords, type AttemptCounter } from '../store/attempts/attemptsSlice';
import { formatTimer } from '../utils/formatTimer';

/** Returns the running "Try again in 0:30" text while `counter` is locked out; otherwise null. */
export function useLockoutMessage(counter: AttemptCounter): string | null {
  const { t } = useTranslation();
  const record = useAppSelector(selectFailureRecords)[counter];
  const isAlarmSounding = useAppSelector(selectIsAlarmSounding);
  const seconds = useRemainingSeconds((now) => getRemainingLockoutMs(record, now, isAlarmSounding));
  if (seconds === 0) {
    return null;
  }
  return t('credential.lockedOut', { time: formatTimer(seconds * SECOND_MS) });
}
