import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../AppText';

type Props = { label: string; value: string; unit: string };

/** The headline figure above a chart. */
export default function ChartHeading({ label, value, unit }: Props): ReactElement {
  return (
    <View accessible style={styles.heading}>
      <AppText variant="caption" isMuted>
        {label}
      </AppText>
      <View style={styles.figure}>
        <AppText variant="title">{value}</AppText>
        <AppText variant="action" isMuted>
          {unit}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexShrink: 1 },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 5 },
});
