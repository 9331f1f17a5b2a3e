import { isSameDay } from 'date-fns';
import type { TFunction } from 'i18next';

import { MINUTE_MS } from '../../constants/time';
import type { Interruption } from '../../services/protection/interruptions';
import type { protectionEventSchemas } from '../../store/protection/protectionEvents';
import { formatDuration } from '../../utils/formatDuration';
import { formatClockTime, formatDateTime } from '../../utils/formatTime';
import type { EventDescribers } from '../events/eventDescription';

/** Returns, for example, "2:10 AM to 2:55 AM (45 minutes)". */
export function formatPeriod(
  { startMs, endMs, isStartEstimated }: Interruption,
  t: TFunction,
): string {
  const formatTime = isSameDay(startMs, endMs) ? formatClockTime : formatDateTime;
  return t(isStartEstimated ? 'protection.history.estimatedPeriod' : 'protection.history.period', {
    start: formatTime(startMs),
    end: formatTime(endMs),
    duration: formatDuration(Math.round((endMs - startMs) / MINUTE_MS) * MINUTE_MS),
  });
}

export const protectionEventDescribers: EventDescribers<typeof protectionEventSchemas> = {
  protectionInterrupted: (interruption, t) => ({
    icon: 'pause-circle-outline',
    tone: 'unknown',
    title: t('protection.history.eventTitle'),
    subtitle: t('protection.history.eventDetail', {
      cause: t(`protection.history.causes.${interruption.cause}`),
      period: formatPeriod(interruption, t),
    }),
  }),
};
