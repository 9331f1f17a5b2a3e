import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import IconButton from './IconButton';
import ProgressBar from './ProgressBar';
import { spacing } from '../theme/spacing';

type Props = {
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
  onBack?: () => void;
  icon?: 'arrow-back' | 'close';
};

export default function StepHeader({
  stepNumber,
  stepCount,
  onBack,
  icon = 'arrow-back',
}: Props): ReactElement {
  const { t } = useTranslation();
  const buttonLabel = icon === 'close' ? t('common.close') : t('common.back');
  const stepLabel = t('common.stepOfCount', { stepNumber, stepCount });
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={icon} label={buttonLabel} onPress={onBack} />}
      <View style={styles.progress}>
        <ProgressBar progress={stepNumber / stepCount} label={stepLabel} />
      </View>
      <AppText variant="caption" isMuted>
        {stepLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 42, flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  progress: { flex: 1 },
});
