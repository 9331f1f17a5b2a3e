import { i18n } from '../../i18n';

/** Returns, for example, "7 AM". */
export function formatHour(timeMs: number): string {
  // ICU versions differ in the space character before the day period.
  return new Date(timeMs)
    .toLocaleTimeString(i18n.language, { hour: 'numeric' })
    .replace(/\s/g, ' ');
}
