import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import TouchTarget from './TouchTarget';
import { spacing } from '../theme/spacing';
import { typography } from '../theme/typography';

type Props = {
  title: string;
  /** A short status at the end of the line, such as "2 armed". */
  note?: string;
  actionLabel?: string;
  onAction?: () => void;
};

export default function SectionHeading({
  title,
  note,
  actionLabel,
  onAction,
}: Props): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {note ? <AppText variant="action">{note}</AppText> : null}
      {actionLabel && onAction ? (
        <TouchTarget
          visibleHeight={typography.heading.lineHeight}
          onPress={onAction}
          style={styles.action}
        >
          <AppText variant="action">{actionLabel}</AppText>
        </TouchTarget>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    marginTop: 3,
    marginBottom: -3,
    marginHorizontal: 2,
  },
  title: { flex: 1 },
  action: { alignItems: 'flex-end' },
});
