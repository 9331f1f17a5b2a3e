import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import type { Deduction } from '../../services/score/securityScore';
import { MIN_TOUCH_TARGET_SIZE, radius, spacing } from '../../theme/spacing';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

type Props = { deduction: Deduction };

/** One reason for a lower score, leading to the screen that fixes it. */
export default function DeductionLink({ deduction: { kind, points } }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();

  function openFix(): void {
    if (kind === 'noCredential') {
      navigation.navigate('Settings');
    } else if (kind === 'linkProtectionOff') {
      navigation.navigate('LinkProtection');
    } else {
      navigation.navigate('Tabs', { screen: 'Scan' });
    }
  }

  return (
    <Touchable style={styles.link} onPress={openFix}>
      <AppText variant="caption" isMuted style={styles.label}>
        {`${t(`home.score.deductions.${kind}`)} · −${points}`}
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
    gap: spacing.tiny,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
