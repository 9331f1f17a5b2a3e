import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import { i18n } from '../i18n';

const DAYS_PER_WEEK = 7;

// Formatters are not cached: one would keep its time zone after the phone changes to another.
function formatWithOptions(timeMs: number, options: Intl.DateTimeFormatOptions): string {
  return new Intl.DateTimeFormat(i18n.language, options).format(timeMs);
}

/** Translations order these fields, because Intl puts the month first in English. */
function getDateFields(
  timeMs: number,
  monthStyle: 'short' | 'long',
): { day: number; month: string; year: number } {
  const date = new Date(timeMs);
  const month = formatWithOptions(timeMs, { month: monthStyle });
  return { day: date.getDate(), month, year: date.getFullYear() };
}

function formatRelativeDay(timeMs: number, nowMs: number, monthStyle: 'short' | 'long'): string {
  const elapsedDays = differenceInCalendarDays(nowMs, timeMs);
  if (elapsedDays === 0) {
    return i18n.t('common.today');
  }
  if (elapsedDays === 1) {
    return i18n.t('common.yesterday');
  }
  if (elapsedDays > 1 && elapsedDays < DAYS_PER_WEEK) {
    return formatWithOptions(timeMs, { weekday: 'long' });
  }
  const fields = getDateFields(timeMs, monthStyle);
  return isSameYear(timeMs, nowMs)
    ? i18n.t('common.date.withoutYear', fields)
    : i18n.t('common.date.withYear', fields);
}

/** Returns, for example, "7:02 AM". */
export function formatClockTime(timeMs: number): string {
  // A no-break space keeps the day period on the line of its time.
  return formatWithOptions(timeMs, { hour: 'numeric', minute: '2-digit' }).replace(/\s/g, '\u00a0');
}

/** Returns, for example, "12 December 2026". */
export function formatDate(timeMs: number): string {
  return i18n.t('common.date.withYear', getDateFields(timeMs, 'long'));
}

/** Returns, for example, "12 Dec 2026, 7:02 AM". */
export function formatDateTime(timeMs: number): string {
  const date = i18n.t('common.date.withYear', getDateFields(timeMs, 'short'));
  return i18n.t('common.date.withTime', { date, time: formatClockTime(timeMs) });
}

/** Returns the label of a day's section: "Today", "Yesterday", "Monday" or "12 December". */
export function formatDayLabel(timeMs: number, nowMs: number): string {
  return formatRelativeDay(timeMs, nowMs, 'long');
}

/** Returns the timestamp of a row: "7:02 AM", "Yesterday", "Monday" or "12 Dec". */
export function formatRelativeTime(timeMs: number, nowMs: number): string {
  const isToday = differenceInCalendarDays(nowMs, timeMs) === 0;
  return isToday ? formatClockTime(timeMs) : formatRelativeDay(timeMs, nowMs, 'short');
}
