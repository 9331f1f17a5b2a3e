import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { ROW_PADDING } from '../theme/spacing';

export default function RowDivider(): ReactElement {
  return <Divider bold style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: ROW_PADDING },
});
