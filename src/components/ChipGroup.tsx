import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from './AppText';
import TouchTarget from './TouchTarget';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Palette } from '../theme/palette';
import { radius, ROW_PADDING, spacing } from '../theme/spacing';

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Divides the full width equally between the chips. */
  isStretched?: boolean;
};

const CHIP_HEIGHT = 38;
const MIN_STRETCHED_WIDTH = 72;

export default function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isStretched = false,
}: Props<Value>): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const stretchedStyle = { flexGrow: 1, flexBasis: MIN_STRETCHED_WIDTH * fontScale };
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchTarget
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            visibleHeight={CHIP_HEIGHT}
            onPress={() => onChange(option.value)}
            style={isStretched && stretchedStyle}
          >
            <View
              style={[
                styles.chip,
                isStretched && styles.stretchedChip,
                isSelected && styles.selectedChip,
              ]}
            >
              <AppText
                variant="action"
                isMuted
                isCentered
                style={isSelected && styles.selectedLabel}
              >
                {option.label}
              </AppText>
            </View>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    group: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: spacing.small,
      rowGap: spacing.medium,
    },
    chip: {
      minHeight: CHIP_HEIGHT,
      justifyContent: 'center',
      paddingHorizontal: ROW_PADDING,
      borderRadius: radius.chip,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    stretchedChip: { paddingHorizontal: spacing.tiny },
    selectedChip: { borderColor: palette.primary, backgroundColor: palette.primary },
    selectedLabel: { color: palette.onPrimary },
  });
