import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import type { IconName } from '../../theme/icons';
import { spacing } from '../../theme/spacing';
import AppText from '../AppText';
import Icon from '../Icon';

type Props = { icon: IconName; text: string };

export default function IconLine({ icon, text }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={palette.mutedText} />
      </View>
      <AppText variant="smallBody" isMuted style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.small },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
