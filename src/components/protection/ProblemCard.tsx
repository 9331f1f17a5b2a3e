import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatFeatureNames } from './featureAppearance';
import FixButton from './FixButton';
import NoticeCard from './NoticeCard';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useWallTime } from '../../hooks/useWallTime';
import {
  ENABLING_PERMISSIONS,
  type Cause,
  type Problem,
} from '../../services/protection/featureStatus';
import { featureDisabled, selectProtectionData } from '../../store/protection/protectionSlice';
import type { IconName } from '../../theme/icons';
import { formatClockTime, formatDayLabel } from '../../utils/formatTime';
import AppText from '../AppText';
import Button from '../Button';

type Props = { problem: Problem };

const CAUSE_ICONS: Record<Cause, IconName> = {
  accessibility: 'accessibility-outline',
  alarmsMuted: 'volume-mute-outline',
  backgroundRestricted: 'battery-dead-outline',
  batteryExemption: 'battery-half-outline',
  camera: 'camera-outline',
  cameraPaused: 'camera-outline',
  contacts: 'people-outline',
  deviceAdmin: 'shield-outline',
  foregroundNeeded: 'phone-portrait-outline',
  galleryFull: 'images-outline',
  microphone: 'mic-off-outline',
  microphoneBusy: 'mic-outline',
  microphonePaused: 'mic-off-outline',
  notificationAccess: 'notifications-outline',
  notifications: 'notifications-off-outline',
  overlay: 'layers-outline',
  passphraseUnavailable: 'key-outline',
  pocketNotDetected: 'walk-outline',
  sensorStalled: 'pulse-outline',
  serviceStopped: 'stop-circle-outline',
  sms: 'chatbubble-ellipses-outline',
  storageUnreadable: 'save-outline',
  usageAccess: 'stats-chart-outline',
};

export default function ProblemCard({ problem }: Props): ReactElement {
  const { cause, stoppedIds, limitedIds } = problem;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const nowMs = useWallTime();
  const { openInterruptions } = useAppSelector(selectProtectionData);
  const startedAt = openInterruptions.find((candidate) => candidate.cause === cause)?.startedAt;
  const dismissibleId = stoppedIds.find((featureId) => ENABLING_PERMISSIONS[featureId] === cause);
  return (
    <NoticeCard
      icon={CAUSE_ICONS[cause]}
      tone={stoppedIds.length > 0 ? 'dangerous' : 'unknown'}
      title={t(`protection.causes.${cause}.title`)}
      caption={
        startedAt &&
        t('protection.noticed', {
          day: formatDayLabel(startedAt.wallTimeMs, nowMs),
          time: formatClockTime(startedAt.wallTimeMs),
        })
      }
    >
      <AppText variant="smallBody" isMuted>
        {t(`protection.causes.${cause}.message`)}
      </AppText>
      {stoppedIds.length > 0 && (
        <AppText variant="action" tone="dangerous">
          {t('protection.stoppedFeatures', { names: formatFeatureNames(stoppedIds, t) })}
        </AppText>
      )}
      {limitedIds.length > 0 && (
        <AppText variant="action" tone="unknown">
          {t('protection.limitedFeatures', { names: formatFeatureNames(limitedIds, t) })}
        </AppText>
      )}
      <FixButton cause={cause} />
      {dismissibleId && (
        <Button
          variant="text"
          isCompact
          label={t('protection.leaveOff', { name: t(`protection.features.${dismissibleId}`) })}
          onPress={() => dispatch(featureDisabled(dismissibleId))}
        />
      )}
    </NoticeCard>
  );
}
