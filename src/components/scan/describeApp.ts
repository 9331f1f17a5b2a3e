import type { TFunction } from 'i18next';

import type { AppReason, AppStatus } from '../../services/scan/appResult';
import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/palette';

export const APP_STATUS_TONES: Record<AppStatus, Tone> = {
  dangerous: 'dangerous',
  unknown: 'unknown',
  safe: 'safe',
  ignored: 'neutral',
};

export const REASON_ICONS: Record<AppReason['kind'], IconName> = {
  signature: 'eye-outline',
  hiddenIcon: 'eye-off-outline',
  accessibility: 'phone-portrait-outline',
  deviceAdmin: 'lock-closed-outline',
  notificationAccess: 'notifications-outline',
  permissionCombo: 'key-outline',
  sideloaded: 'download-outline',
  trackers: 'analytics-outline',
};

// A newer signature list can bring categories and combinations that have no wording of their own.
const WORDED_CATEGORIES = ['stalkerware', 'spyware', 'monitoring'] as const;
const WORDED_COMBINATIONS = [
  'smsAndAccessibility',
  'deviceAdminAndOverlay',
  'recordingAndBootStart',
] as const;

export function describeReason(reason: AppReason, t: TFunction): string {
  switch (reason.kind) {
    case 'signature': {
      const key = WORDED_CATEGORIES.find((category) => category === reason.category);
      return t(`scan.reasons.${key ?? 'otherThreat'}`, { name: reason.name });
    }
    case 'permissionCombo': {
      const key = WORDED_COMBINATIONS.find((name) => name === reason.name);
      return t(`scan.reasons.${key ?? 'otherCombination'}`);
    }
    case 'trackers':
      return t('scan.reasons.trackers', { count: reason.names.length });
    default:
      return t(`scan.reasons.${reason.kind}`);
  }
}
