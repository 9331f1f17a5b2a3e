import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import AppText from './AppText';
import { spacing } from '../theme/spacing';

type Props = { label: string };

export default function SectionLabel({ label }: Props): ReactElement {
  return (
    <AppText role="heading" variant="label" isMuted style={styles.label}>
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.tiny, marginBottom: -spacing.tiny, marginHorizontal: 2 },
});
