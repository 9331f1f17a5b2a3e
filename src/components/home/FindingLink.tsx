import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import type { Finding } from '../../store/score/scoreSelectors';
import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/palette';
import { MIN_TOUCH_TARGET_SIZE, radius, spacing } from '../../theme/spacing';
import AppText from '../AppText';
import Icon from '../Icon';
import IconTile from '../IconTile';
import { CHECK_ICONS } from '../scan/describeCheck';
import Touchable from '../Touchable';

type Props = { finding: Finding; isCompact?: boolean };

const FINDING_TILES: Record<Finding['kind'], { icon: IconName; tone: Tone }> = {
  dangerousApps: { icon: CHECK_ICONS.apps, tone: 'dangerous' },
  suspiciousApps: { icon: CHECK_ICONS.apps, tone: 'unknown' },
  rooted: { icon: CHECK_ICONS.root, tone: 'dangerous' },
  insecureWifi: { icon: CHECK_ICONS.wifi, tone: 'dangerous' },
  possibleSpoof: { icon: CHECK_ICONS.wifi, tone: 'dangerous' },
  linkProtectionOff: { icon: 'link-outline', tone: 'unknown' },
  noCredential: { icon: 'key-outline', tone: 'unknown' },
};

const FINDING_ROUTES = {
  rooted: 'RootCheck',
  insecureWifi: 'WifiCheck',
  possibleSpoof: 'WifiCheck',
  linkProtectionOff: 'LinkProtection',
  noCredential: 'Settings',
} as const;

/** Leads to the screen that explains or fixes the finding. */
export default function FindingLink({
  finding: { kind, points },
  isCompact = false,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const label =
    kind === 'suspiciousApps' || kind === 'possibleSpoof'
      ? t(`scan.score.${kind}`)
      : t('scan.score.deduction', { reason: t(`home.score.deductions.${kind}`), points });

  function openFinding(): void {
    if (kind === 'dangerousApps' || kind === 'suspiciousApps') {
      navigation.navigate('Tabs', { screen: 'Scan' });
    } else {
      navigation.navigate(FINDING_ROUTES[kind]);
    }
  }

  return (
    <Touchable style={styles.link} onPress={openFinding}>
      {!isCompact && <IconTile {...FINDING_TILES[kind]} size={32} />}
      <AppText
        variant={isCompact ? 'caption' : 'smallBody'}
        isMuted={isCompact}
        style={styles.label}
      >
        {label}
      </AppText>
      <Icon name="chevron-forward" size={16} color={palette.mutedText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    borderRadius: radius.badge,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
