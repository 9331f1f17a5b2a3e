import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';

import { i18n } from '../i18n';

/** Returns the largest unit and, unless it is zero, the next: "6 seconds", "1 hour 5 minutes". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  if (totalSeconds <= 0) {
    return i18n.t('common.duration.seconds', { count: 0 });
  }
  const parts = [
    { unit: 'days', count: Math.floor(totalSeconds / secondsInDay) },
    { unit: 'hours', count: Math.floor((totalSeconds % secondsInDay) / secondsInHour) },
    { unit: 'minutes', count: Math.floor((totalSeconds % secondsInHour) / secondsInMinute) },
    { unit: 'seconds', count: totalSeconds % secondsInMinute },
  ] as const;
  const firstIndex = parts.findIndex(({ count }) => count > 0);
  return parts
    .slice(firstIndex, firstIndex + 2)
    .filter(({ count }) => count > 0)
    .map(({ unit, count }) => i18n.t(`common.duration.${unit}`, { count }))
    .join(' ');
}
