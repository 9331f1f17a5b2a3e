import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme/spacing';

type Props = { children: ReactNode };

const MIN_BUTTON_WIDTH = 112;

/** Lays out buttons at equal widths, and stacks them when large text would not fit. */
export default function ButtonRow({ children }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }];
  return (
    <View style={styles.row}>
      {Children.map(children, (button) =>
        button ? <View style={cellStyle}>{button}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  cell: { flexGrow: 1, flexShrink: 1 },
});
