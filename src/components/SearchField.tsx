import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import Icon from './Icon';
import IconButton from './IconButton';
import { usePalette } from '../hooks/usePalette';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Palette } from '../theme/palette';
import { MIN_TOUCH_TARGET_SIZE, radius } from '../theme/spacing';
import { fontFamilies, typography } from '../theme/typography';

type Props = {
  /** The placeholder, and the name that screen readers announce. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export default function SearchField({ label, value, onChangeText }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.mutedText}
        cursorColor={palette.primary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      <View style={styles.searchIcon}>
        <Icon name="search-outline" color={palette.mutedText} />
      </View>
      {value !== '' && (
        <View style={styles.clearControl}>
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    field: { justifyContent: 'center' },
    input: {
      minHeight: MIN_TOUCH_TARGET_SIZE,
      paddingHorizontal: 45,
      borderRadius: radius.button,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
      color: palette.text,
      fontFamily: fontFamilies.regular,
      fontSize: typography.smallBody.fontSize,
    },
    searchIcon: { position: 'absolute', left: 15, pointerEvents: 'none' },
    clearControl: { position: 'absolute', right: 6 },
  });
