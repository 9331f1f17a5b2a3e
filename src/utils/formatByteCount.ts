import { i18n } from '../i18n';

const UNIT_FACTOR = 1024;
const UNITS_BELOW_GIGABYTES = ['bytes', 'kilobytes', 'megabytes'] as const;

function formatSize(size: number): string {
  return size.toLocaleString(i18n.language, { maximumFractionDigits: size < 10 ? 1 : 0 });
}

/** Returns, for example, "512 B", "37 MB" or "1.4 GB", in powers of 1024. */
export function formatByteCount(byteCount: number): string {
  let size = byteCount;
  for (const unit of UNITS_BELOW_GIGABYTES) {
    if (Math.round(size) < UNIT_FACTOR) {
      return i18n.t(`common.size.${unit}`, { size: formatSize(size) });
    }
    size /= UNIT_FACTOR;
  }
  return i18n.t('common.size.gigabytes', { size: formatSize(size) });
}
