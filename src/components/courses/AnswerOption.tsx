import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Palette } from '../../theme/palette';
import { radius, spacing } from '../../theme/spacing';
import { fontFamilies } from '../../theme/typography';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

export type OptionStatus = 'selectable' | 'correct' | 'incorrect' | 'unselected';

type Props = { text: string; status: OptionStatus; onPress: () => void };

const MARKS = {
  correct: { icon: 'checkmark-circle', tone: 'safe', labelKey: 'courses.quiz.correctOption' },
  incorrect: { icon: 'close-circle', tone: 'dangerous', labelKey: 'courses.quiz.incorrectOption' },
  selectable: null,
  unselected: null,
} as const;

export default function AnswerOption({ text, status, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  const mark = MARKS[status];
  const colors = mark && palette.tones[mark.tone];
  return (
    <Touchable
      aria-label={mark ? t(mark.labelKey, { text }) : text}
      isDisabled={status !== 'selectable'}
      onPress={onPress}
      style={[styles.option, colors && { backgroundColor: colors.tint, borderColor: colors.tint }]}
    >
      <Icon name={mark?.icon ?? 'ellipse-outline'} size={22} color={colors?.text} />
      <AppText tone={mark?.tone} style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    option: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.medium,
      paddingHorizontal: spacing.large,
      paddingVertical: spacing.medium,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
      // A disabled option is still read beside its explanation, so it is not dimmed.
      opacity: 1,
    },
    text: { flex: 1, fontFamily: fontFamilies.semiBold },
  });
