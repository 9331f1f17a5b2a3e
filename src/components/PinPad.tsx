import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import { usePalette } from '../hooks/usePalette';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Palette } from '../theme/palette';
import { MIN_TOUCH_TARGET_SIZE, radius, spacing } from '../theme/spacing';
import { fontFamilies } from '../theme/typography';

type Props = {
  /** The number of digits entered so far. */
  digitCount: number;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onSubmit: () => void;
  isDisabled?: boolean;
  isSubmitDisabled?: boolean;
};

const DIGIT_ROWS = ['123', '456', '789'];

function getKeyLayout(windowHeight: number): { height: number; gap: number } {
  if (windowHeight < 680) {
    return { height: MIN_TOUCH_TARGET_SIZE, gap: spacing.small };
  }
  return { height: windowHeight < 800 ? 56 : 66, gap: spacing.medium };
}

export default function PinPad({
  digitCount,
  onDigit,
  onDelete,
  onSubmit,
  isDisabled = false,
  isSubmitDisabled = false,
}: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  const keyLayout = getKeyLayout(useWindowDimensions().height);

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        isDisabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[styles.key, styles.digitKey]}
      >
        <AppText variant="title" style={styles.digit}>
          {digit}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.pad, { gap: keyLayout.gap }]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={[styles.row, keyLayout]}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={[styles.row, keyLayout]}>
        <Touchable
          aria-label={t('common.delete')}
          isDisabled={isDisabled || digitCount === 0}
          onPress={onDelete}
          style={styles.key}
        >
          <Icon name="backspace-outline" size={26} />
        </Touchable>
        {renderDigitKey('0')}
        <Touchable
          aria-label={t('common.confirm')}
          isDisabled={isDisabled || isSubmitDisabled}
          onPress={onSubmit}
          style={[styles.key, styles.submitKey]}
        >
          <Icon name="arrow-forward" size={26} color={palette.onPrimary} />
        </Touchable>
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    pad: { width: '100%', maxWidth: 318, alignSelf: 'center' },
    row: { flexDirection: 'row' },
    key: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.key,
      borderWidth: 1,
      borderColor: 'transparent',
    },
    digitKey: { borderColor: palette.border, backgroundColor: palette.card },
    submitKey: { borderColor: palette.primary, backgroundColor: palette.primary },
    digit: { fontFamily: fontFamilies.semiBold, letterSpacing: 0 },
  });
