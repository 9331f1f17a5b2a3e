import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AdviceCard from './AdviceCard';
import AppResultCard from './AppResultCard';
import CheckRow from './CheckRow';
import LocationNotice from './LocationNotice';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectAppsByStatus } from '../../store/scan/scanSelectors';
import {
  backgroundScanChanged,
  selectAvailableCheckKinds,
  selectScanRecord,
} from '../../store/scan/scanSlice';
import { startScan } from '../../store/scan/scanThunks';
import Banner from '../Banner';
import Button from '../Button';
import ListGroup from '../ListGroup';
import MetricsRow from '../MetricsRow';
import PermissionNeeded from '../permissions/PermissionNeeded';
import SwitchRow from '../SwitchRow';

/** A phone without an official store has an unknown verdict for nearly every app. */
const MAX_CARD_COUNT_PER_VERDICT = 5;

const VERDICT_METRICS = [
  { tone: 'dangerous', icon: 'alert-circle-outline' },
  { tone: 'unknown', icon: 'help-circle-outline' },
  { tone: 'safe', icon: 'checkmark-circle-outline' },
] as const;

export default function ScanResults(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const kinds = useAppSelector(selectAvailableCheckKinds);
  const { checks, isBackgroundScanEnabled } = useAppSelector(selectScanRecord);
  const appsByStatus = useAppSelector(selectAppsByStatus);
  const hasScannedApps = checks.apps.completedAtMs !== null;

  function renderCards(verdict: 'dangerous' | 'unknown'): ReactElement {
    const apps = appsByStatus[verdict];
    return (
      <>
        {apps.slice(0, MAX_CARD_COUNT_PER_VERDICT).map((result) => (
          <AppResultCard
            key={result.packageName}
            result={result}
            onOpen={() => navigation.navigate('ScannedApp', { packageName: result.packageName })}
          />
        ))}
        {apps.length > MAX_CARD_COUNT_PER_VERDICT && (
          <Button
            variant="outline"
            label={t('scan.apps.moreFindings', { count: apps.length - MAX_CARD_COUNT_PER_VERDICT })}
            onPress={() => navigation.navigate('ScannedApps')}
          />
        )}
      </>
    );
  }

  return (
    <>
      {checks.apps.isIncomplete && (
        <Banner
          tone="unknown"
          icon="alert-circle-outline"
          title={t('scan.apps.incompleteTitle')}
          message={t('scan.apps.incompleteMessage')}
          actionLabel={t('common.tryAgain')}
          onAction={() => dispatch(startScan(['apps']))}
        />
      )}
      {hasScannedApps && !checks.apps.isIncomplete && (
        <MetricsRow
          metrics={VERDICT_METRICS.map((metric) => ({
            ...metric,
            value: appsByStatus[metric.tone].length,
            label: t(`scan.badges.${metric.tone}`),
          }))}
        />
      )}
      {renderCards('dangerous')}
      <ListGroup>
        {kinds.map((kind) => (
          <CheckRow key={kind} kind={kind} />
        ))}
      </ListGroup>
      <LocationNotice />
      {!kinds.includes('apps') && (
        <AdviceCard
          icon="people-outline"
          title={t('scan.withoutAppScan.title')}
          message={t('scan.withoutAppScan.message')}
        />
      )}
      {renderCards('unknown')}
      {hasScannedApps && (
        <>
          <ListGroup>
            <SwitchRow
              icon="flash-outline"
              title={t('scan.apps.backgroundScan')}
              subtitle={t(
                isBackgroundScanEnabled
                  ? 'scan.apps.backgroundScanOn'
                  : 'scan.apps.backgroundScanOff',
              )}
              value={isBackgroundScanEnabled}
              onValueChange={(isEnabled) => dispatch(backgroundScanChanged(isEnabled))}
            />
          </ListGroup>
          {isBackgroundScanEnabled && <PermissionNeeded kinds={['notifications']} />}
        </>
      )}
    </>
  );
}
