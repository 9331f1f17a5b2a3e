import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from './AppText';
import IconTile from './IconTile';
import type { IconName } from '../theme/icons';
import type { Tone } from '../theme/palette';
import { ROW_PADDING, spacing } from '../theme/spacing';

export type RowContent = {
  title: string;
  /** A string, or inline `AppText` elements. */
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Moves below the text when both do not fit on one line. */
  trailing?: ReactNode;
};

type Props = RowContent & {
  /** A chevron, switch, radio mark or button, which always stays at the end of the row. */
  control?: ReactNode;
};

/** In dp. It fits a title's word of 14 letters. */
const MIN_TEXT_WIDTH = 116;

/** In dp at normal text size. With large text on a narrow display, the icon would split words. */
const MIN_WINDOW_WIDTH_FOR_ICON = 220;

/** The layout shared by `ListRow`, `SwitchRow` and `OptionRow`. */
export default function RowLayout({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  control,
}: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isIconVisible = width >= MIN_WINDOW_WIDTH_FOR_ICON * fontScale;
  return (
    <View style={styles.row}>
      {isIconVisible && (leading ?? (icon && <IconTile icon={icon} tone={tone} />))}
      <View style={styles.content}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="rowTitle">{title}</AppText>
          {subtitle ? (
            <AppText variant="caption" isMuted>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing ? (
          <View style={styles.trailing}>
            {typeof trailing === 'string' ? (
              <AppText variant="caption" isMuted>
                {trailing}
              </AppText>
            ) : (
              trailing
            )}
          </View>
        ) : null}
      </View>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 11,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
    rowGap: spacing.tiny,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  trailing: { maxWidth: '100%' },
});
