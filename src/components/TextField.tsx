import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput as NativeTextInput, StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import AppText from './AppText';
import IconButton from './IconButton';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Palette } from '../theme/palette';
import { MIN_TOUCH_TARGET_SIZE, radius, spacing } from '../theme/spacing';
import { typography } from '../theme/typography';

type Props = Omit<TextInputProps, 'label' | 'error' | 'ref'> & {
  label: string;
  /** Shown below the field, in place of `hint`. */
  error?: string | null;
  hint?: string;
  /** Masks the text and adds a control that reveals it. */
  isSecret?: boolean;
  ref?: Ref<NativeTextInput>;
};

/** Keeps the keyboard from altering or suggesting a secret while it is revealed. */
const SECRET_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const;

export default function TextField({
  label,
  error,
  hint,
  isSecret = false,
  style,
  ...inputProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={styles.field}>
      <AppText variant="action">{label}</AppText>
      <View style={styles.inputFrame}>
        <TextInput
          mode="outlined"
          aria-label={label}
          error={Boolean(error)}
          secureTextEntry={isSecret && !isRevealed}
          maxFontSizeMultiplier={2}
          outlineStyle={styles.outline}
          contentStyle={[
            isSecret && { paddingRight: MIN_TOUCH_TARGET_SIZE },
            inputProps.multiline && styles.multilineContent,
          ]}
          {...(isSecret && SECRET_INPUT_PROPS)}
          {...inputProps}
          style={[styles.input, style]}
        />
        {isSecret && (
          <View style={styles.revealControl}>
            <IconButton
              variant="plain"
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={isRevealed ? t('common.hideText') : t('common.showText')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
      {error ? (
        <AppText role="alert" aria-live="polite" variant="caption" tone="dangerous">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" isMuted>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    field: { alignSelf: 'stretch', gap: 6 },
    inputFrame: { justifyContent: 'center' },
    input: { fontSize: typography.body.fontSize, backgroundColor: palette.card },
    outline: { borderRadius: radius.button },
    multilineContent: { minHeight: 112, paddingTop: spacing.medium, paddingBottom: spacing.medium },
    revealControl: { position: 'absolute', right: spacing.small },
  });
