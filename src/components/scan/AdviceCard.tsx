import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/palette';
import { spacing } from '../../theme/spacing';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';

type Props = { icon: IconName; tone?: Tone; title: string; message: string; children?: ReactNode };

export default function AdviceCard({ icon, tone, title, message, children }: Props): ReactElement {
  return (
    <Card tone={tone}>
      <View style={styles.summary}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.texts}>
          <AppText role="heading" variant="rowTitle">
            {title}
          </AppText>
          <AppText variant="smallBody" isMuted>
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.medium },
  texts: { flex: 1, gap: spacing.tiny },
});
