import type { TFunction } from 'i18next';

import type { WifiIssue, WifiResult } from '../../services/scan/wifiCheck';
import type { CheckKind } from '../../store/scan/scanRecord';
import {
  selectAppsByStatus,
  selectCheckStatus,
  selectIsRooted,
} from '../../store/scan/scanSelectors';
import { selectScanRecord, selectScanRun } from '../../store/scan/scanSlice';
import type { RootState } from '../../store/types';
import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/palette';

export const CHECK_ICONS: Record<CheckKind, IconName> = {
  apps: 'apps-outline',
  root: 'hardware-chip-outline',
  wifi: 'wifi',
};

export const WIFI_ISSUE_TONES: Record<WifiIssue, Tone> = {
  possibleSpoof: 'dangerous',
  insecure: 'dangerous',
  proxy: 'unknown',
  userCertificates: 'unknown',
};

interface CheckDescription {
  tone: Tone;
  subtitle: string;
  badge?: string;
}

export function describeNetwork({ ssid, security }: WifiResult, t: TFunction): string {
  const name = ssid ?? t('scan.wifi.unnamedNetwork');
  return t('scan.wifi.network', { name, security: t(`scan.wifi.securities.${security}`) });
}

function describeApps(state: RootState, t: TFunction): CheckDescription {
  const { dangerous, unknown } = selectAppsByStatus(state);
  const subtitle = t('scan.apps.checked', { count: selectScanRecord(state).apps.length });
  if (dangerous.length > 0) {
    return { tone: 'dangerous', subtitle, badge: t('scan.badges.atRisk') };
  }
  return unknown.length > 0
    ? { tone: 'unknown', subtitle, badge: t('scan.badges.review') }
    : { tone: 'safe', subtitle, badge: t('scan.badges.safe') };
}

function describeRoot(state: RootState, t: TFunction): CheckDescription {
  return selectIsRooted(state)
    ? { tone: 'dangerous', subtitle: t('scan.root.rooted'), badge: t('scan.badges.rooted') }
    : { tone: 'safe', subtitle: t('scan.root.clean'), badge: t('scan.badges.safe') };
}

function describeWifi(state: RootState, t: TFunction): CheckDescription {
  const { wifi } = selectScanRecord(state);
  if (wifi === null) {
    return { tone: 'neutral', subtitle: t('scan.wifi.outcomes.notConnected.title') };
  }
  const [issue] = wifi.issues;
  if (issue === undefined) {
    return { tone: 'safe', subtitle: describeNetwork(wifi, t), badge: t('scan.badges.encrypted') };
  }
  return {
    tone: WIFI_ISSUE_TONES[issue],
    subtitle:
      issue === 'insecure' ? describeNetwork(wifi, t) : t(`scan.wifi.outcomes.${issue}.title`),
    badge: t(wifi.issues.includes('insecure') ? 'scan.badges.insecure' : 'scan.badges.review'),
  };
}

const RESULT_DESCRIBERS = { apps: describeApps, root: describeRoot, wifi: describeWifi };

function describeActivity(state: RootState, kind: CheckKind, t: TFunction): string {
  const count = selectScanRun(state)?.appProgress?.threatCount;
  if (count === undefined) {
    return t(`scan.checks.${kind}.purpose`);
  }
  return count === 0 ? t('scan.progress.noThreats') : t('scan.progress.threats', { count });
}

export function describeCheck(state: RootState, kind: CheckKind, t: TFunction): CheckDescription {
  switch (selectCheckStatus(state, kind)) {
    case 'neverRun':
      return {
        tone: 'neutral',
        subtitle: t(`scan.checks.${kind}.purpose`),
        badge: t('scan.notChecked'),
      };
    case 'waiting':
      return { tone: 'neutral', subtitle: t('scan.progress.next') };
    case 'running':
      return {
        tone: 'information',
        subtitle: describeActivity(state, kind, t),
        badge: t('scan.badges.running'),
      };
    case 'incomplete':
      return {
        tone: 'neutral',
        subtitle: t('scan.checks.incomplete'),
        badge: t('scan.notChecked'),
      };
    case 'complete':
      return RESULT_DESCRIBERS[kind](state, t);
  }
}
