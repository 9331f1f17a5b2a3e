import { i18n } from '../i18n';

/** Returns `value` with at most one decimal: "4.3", "46" or "4,500". */
export function formatDecimal(value: number): string {
  return value.toLocaleString(i18n.language, { maximumFractionDigits: 1 });
}
