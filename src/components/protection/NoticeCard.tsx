import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/palette';
import { spacing } from '../../theme/spacing';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';

type Props = { icon: IconName; tone: Tone; title: string; caption?: string; children: ReactNode };

export default function NoticeCard({ icon, tone, title, caption, children }: Props): ReactElement {
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.texts}>
          <AppText role="heading" variant="rowTitle">
            {title}
          </AppText>
          {caption ? (
            <AppText variant="caption" isMuted>
              {caption}
            </AppText>
          ) : null}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flex: 1 },
});
