import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getReportTitle } from './getReportTitle';
import { useAppDispatch } from '../../hooks/useAppStore';
import { dismissReport } from '../../store/vault/transferThunks';
import type { TransferReport } from '../../store/vault/vaultSession';
import Toast from '../Toast';

type Props = { report: TransferReport };

/** Also dismisses `report` on unmount, so that the toast does not repeat on the next screen. */
export default function ReportToast({ report }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  useEffect(() => () => dispatch(dismissReport(report)), [dispatch, report]);
  return (
    <Toast message={getReportTitle(report, t)} onDismiss={() => dispatch(dismissReport(report))} />
  );
}
