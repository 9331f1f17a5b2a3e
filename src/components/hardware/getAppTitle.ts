import type { TFunction } from 'i18next';

import type { AppReport } from '../../services/hardware/appReport';

export function getAppTitle(
  { packageName, access }: Pick<AppReport, 'packageName' | 'access'>,
  t: TFunction,
): string {
  if (packageName === null) {
    return t('hardware.unknownApp');
  }
  if (access === null) {
    return t('hardware.removedApp');
  }
  return access?.label ?? t('hardware.unreadApp');
}
