import type { TFunction } from 'i18next';

import type { FeatureId } from '../../services/protection/featureStatus';
import type { ProtectionSummary } from '../../store/protection/protectionSelectors';
import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/palette';
import { MODE_ICONS } from '../alarms/modeIcons';

export const FEATURE_ICONS: Record<FeatureId, IconName> = {
  clap: `${MODE_ICONS.clap}-outline`,
  motion: `${MODE_ICONS.motion}-outline`,
  pocket: `${MODE_ICONS.pocket}-outline`,
  charger: `${MODE_ICONS.charger}-outline`,
  intruderPhotos: 'camera-outline',
  screenLockAttempts: 'keypad-outline',
  smsCommands: 'chatbubble-ellipses-outline',
  appLock: 'lock-closed-outline',
  uninstallGuard: 'shield-checkmark-outline',
  hardwareMonitor: 'eye-outline',
  appScan: 'scan-outline',
  linkProtection: 'link-outline',
  spamFilter: 'funnel-outline',
  batteryAlerts: 'battery-half-outline',
};

export const STATE_APPEARANCES: Record<ProtectionSummary['state'], { icon: IconName; tone: Tone }> =
  {
    stopped: { icon: 'alert-circle-outline', tone: 'dangerous' },
    limited: { icon: 'warning-outline', tone: 'unknown' },
    waiting: { icon: 'hourglass-outline', tone: 'information' },
    working: { icon: 'shield-checkmark-outline', tone: 'safe' },
    off: { icon: 'shield-outline', tone: 'neutral' },
  };

export function formatFeatureNames(featureIds: FeatureId[], t: TFunction): string {
  return featureIds.map((featureId) => t(`protection.features.${featureId}`)).join(', ');
}

/** Names one or two features, and counts more. */
export function summarizeFeatures(featureIds: FeatureId[], t: TFunction): string {
  return featureIds.length <= 2
    ? formatFeatureNames(featureIds, t)
    : t('protection.featureCount', { featureCount: featureIds.length });
}
