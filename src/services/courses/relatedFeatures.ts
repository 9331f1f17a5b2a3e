import type { LessonId } from './catalog';
import type { Ports } from '../../ports';

/** Each value is a route name, except `AppScan`, which is a part of the Scan tab. */
const FEATURE_BY_LESSON = {
  'scam-texts': 'ScamCheck',
  'reading-links': 'LinkProtection',
  'after-a-scam': 'SpamFilter',
  'strong-passwords': 'ChangeCredential',
  'two-step-sign-in': 'AppLock',
  'account-recovery': 'RecoveryCode',
  'before-theft': 'Vault',
  'theft-in-public': 'AntiTheft',
  'after-theft': 'SmsCommands',
  'stalkerware-safety': 'Scan',
  'finding-stalkerware': 'AppScan',
  'removing-stalkerware': 'RootCheck',
  'everyday-permissions': 'HardwareMonitor',
  'special-access': 'AppScan',
  'choosing-apps': 'AppScan',
  'public-wifi': 'WifiCheck',
  'fake-hotspots': 'WifiCheck',
  'safer-connections': 'WifiCheck',
} as const satisfies Record<LessonId, string>;

export type RelatedFeature = (typeof FEATURE_BY_LESSON)[LessonId];

const REQUIRED_PORTS: Partial<Record<RelatedFeature, keyof Ports>> = {
  AppLock: 'windowMonitor',
  AppScan: 'packageInventory',
  HardwareMonitor: 'hardwareUseSource',
  LinkProtection: 'linkSource',
  SmsCommands: 'smsGateway',
  SpamFilter: 'notificationSource',
};

/** Returns null when the platform lacks the feature's port. */
export function getRelatedFeature(lessonId: LessonId, ports: Ports): RelatedFeature | null {
  const feature = FEATURE_BY_LESSON[lessonId];
  const portName = REQUIRED_PORTS[feature];
  return portName !== undefined && ports[portName] === null ? null : feature;
}
