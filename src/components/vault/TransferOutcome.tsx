import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import FailureList from './FailureList';
import { getReportTitle } from './getReportTitle';
import OriginalsDialog from './OriginalsDialog';
import ReportToast from './ReportToast';
import { useVault } from './useVault';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { dismissReport } from '../../store/vault/transferThunks';
import type { TransferReport } from '../../store/vault/vaultSession';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';

/** Shows the last transfer's report: its failures first, then whatever concerns the originals. */
export default function TransferOutcome(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isVisible = useIsScreenVisible();
  const { report } = useVault();
  const [reviewedReport, setReviewedReport] = useState<TransferReport | null>(null);
  if (report === null || !isVisible) {
    return null;
  }
  const closeReport = (): void => dispatch(dismissReport(report));
  const importedCount = report.kind === 'import' ? report.completedCount : 0;
  const remainingCount = report.remainingCount ?? importedCount;

  if ((report.fatalReason || report.failures.length > 0) && reviewedReport !== report) {
    const closeSheet = remainingCount > 0 ? () => setReviewedReport(report) : closeReport;
    return (
      <BottomSheet isVisible title={getReportTitle(report, t)} onDismiss={closeSheet}>
        <FailureList report={report} />
        <Button label={t('common.ok')} onPress={closeSheet} />
      </BottomSheet>
    );
  }
  if (report.originals?.length) {
    return <OriginalsDialog count={report.originals.length} onKeep={closeReport} />;
  }
  if (remainingCount > 0) {
    return (
      <ConfirmDialog
        isVisible
        icon="eye-outline"
        tone="unknown"
        title={t('vault.originals.remainTitle', { count: remainingCount })}
        message={t('vault.originals.remainMessage', { count: remainingCount })}
        confirmLabel={t('common.ok')}
        onConfirm={closeReport}
      />
    );
  }
  return <ReportToast report={report} />;
}
