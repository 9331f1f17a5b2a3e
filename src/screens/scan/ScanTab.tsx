import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import ScanIntro from '../../components/scan/ScanIntro';
import ScanProgress from '../../components/scan/ScanProgress';
import ScanResults from '../../components/scan/ScanResults';
import ThreatListNote from '../../components/scan/ThreatListNote';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useWallTime } from '../../hooks/useWallTime';
import { selectHasEveryCheckStatus } from '../../store/scan/scanSelectors';
import { scanStopped, selectScanRecord, selectScanRun } from '../../store/scan/scanSlice';
import { startFullScan } from '../../store/scan/scanThunks';
import { formatClockTime, formatDayLabel } from '../../utils/formatTime';

/** Each state's `Screen` has its own key, so that it opens scrolled to the top. */
export default function ScanTab(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const nowMs = useWallTime();
  const run = useAppSelector(selectScanRun);
  const { apps, lastScanAtMs } = useAppSelector(selectScanRecord);
  const hasNeverRun = useAppSelector((state) => selectHasEveryCheckStatus(state, 'neverRun'));
  const title = t('scan.title');

  if (run !== null) {
    const subtitle = t(
      run.kinds.length > 1 ? 'scan.progress.fullScan' : 'scan.progress.singleCheck',
    );
    return (
      <Screen
        key="progress"
        hasTabBar
        header={<ScreenHeader title={title} subtitle={subtitle} />}
        footer={
          <Button
            variant="outline"
            label={t('scan.progress.stop')}
            onPress={() => dispatch(scanStopped())}
          />
        }
      >
        <ScanProgress run={run} />
      </Screen>
    );
  }

  // A newly installed app is scanned even before the first check.
  if (hasNeverRun && apps.every(({ verdict }) => verdict === 'safe')) {
    return (
      <Screen
        key="intro"
        hasTabBar
        header={<ScreenHeader title={title} subtitle={t('scan.neverScanned')} />}
      >
        <ScanIntro />
        <ThreatListNote />
      </Screen>
    );
  }

  const header = (
    <ScreenHeader
      title={title}
      subtitle={
        lastScanAtMs === null
          ? t('scan.score.incompleteBadge')
          : t('common.date.withTime', {
              date: formatDayLabel(lastScanAtMs, nowMs),
              time: formatClockTime(lastScanAtMs),
            })
      }
      trailing={
        <Button
          isCompact
          icon="scan-outline"
          label={t('scan.fullScan')}
          onPress={() => dispatch(startFullScan())}
        />
      }
    />
  );
  return (
    <Screen key="results" hasTabBar header={header}>
      <ScanResults />
      <ThreatListNote />
    </Screen>
  );
}
