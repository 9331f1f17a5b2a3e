import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import IconButton from './IconButton';
import { spacing } from '../theme/spacing';
import { LARGE_TEXT_MAX_SCALE } from '../theme/typography';

type Props = {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** A logo or app icon. The title is smaller beside it. */
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** It does not scroll, so its text scales less than the content does. */
export default function ScreenHeader({
  title,
  subtitle,
  onBack,
  leading,
  trailing,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      {leading}
      <View style={styles.titles}>
        <AppText role="heading" variant={leading ? 'smallTitle' : 'title'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" isMuted maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  titles: { flex: 1, gap: 1 },
});
