import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ListGroup from '../../components/ListGroup';
import CheckScreen, { type CheckOutcome } from '../../components/scan/CheckScreen';
import FindingRow from '../../components/scan/FindingRow';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsRooted } from '../../store/scan/scanSelectors';
import { selectScanRecord } from '../../store/scan/scanSlice';
import { formatDateTime } from '../../utils/formatTime';

export default function RootCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const { checks, rootFindings } = useAppSelector(selectScanRecord);
  const isRooted = useAppSelector(selectIsRooted);
  const { completedAtMs, isIncomplete } = checks.root;
  const isChecked = completedAtMs !== null && !isIncomplete;

  function describeOutcome(): CheckOutcome {
    if (!isChecked) {
      return {
        tone: 'neutral',
        title: t('scan.notChecked'),
        message: t('scan.root.failedMessage'),
      };
    }
    return isRooted
      ? { tone: 'dangerous', title: t('scan.root.rooted'), message: t('scan.root.rootedMessage') }
      : { tone: 'safe', title: t('scan.root.clean'), message: t('scan.root.cleanMessage') };
  }

  return (
    <CheckScreen
      kind="root"
      subtitle={isChecked ? formatDateTime(completedAtMs) : t('scan.checks.root.purpose')}
      outcome={describeOutcome()}
    >
      <ListGroup>
        {rootFindings.map(({ indicator, isFound }) => (
          <FindingRow
            key={indicator}
            textKey={`scan.root.indicators.${indicator}`}
            isFound={isFound}
            isChecked={isChecked}
          />
        ))}
      </ListGroup>
    </CheckScreen>
  );
}
