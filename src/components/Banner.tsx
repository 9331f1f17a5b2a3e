import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import { usePalette } from '../hooks/usePalette';
import type { IconName } from '../theme/icons';
import type { Tone } from '../theme/palette';
import { radius, ROW_PADDING, spacing } from '../theme/spacing';

type Props = {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  actionLabel?: string;
  onAction?: () => void;
};

/** The button moves below the text when it would leave the text narrower than this, in dp. */
const MIN_TEXT_WIDTH = 170;

export default function Banner({
  tone,
  icon,
  title,
  message,
  actionLabel,
  onAction,
}: Props): ReactElement {
  const colors = usePalette().tones[tone];
  const { fontScale } = useWindowDimensions();
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors.tint }]}>
      <Icon name={icon} size={23} color={colors.text} />
      <View style={styles.content}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="smallBody" tone={tone} isBold style={styles.title}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="caption" tone={tone}>
              {message}
            </AppText>
          ) : null}
        </View>
        {actionLabel && onAction ? (
          <Button label={actionLabel} onPress={onAction} isCompact style={styles.action} />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 13,
    borderRadius: radius.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.small,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  title: { lineHeight: 18 },
  action: { maxWidth: '100%' },
});
