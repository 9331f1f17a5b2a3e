import type { TFunction } from 'i18next';

import type { TransferReport } from '../../store/vault/vaultSession';

export function getReportTitle({ kind, completedCount }: TransferReport, t: TFunction): string {
  return completedCount === 0
    ? t(`vault.nothingCompleted.${kind}`)
    : t(`vault.completed.${kind}`, { count: completedCount });
}
