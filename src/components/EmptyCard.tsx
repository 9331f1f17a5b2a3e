import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import type EmptyState from './EmptyState';
import IconTile from './IconTile';
import { spacing } from '../theme/spacing';

type Props = ComponentProps<typeof EmptyState>;

/** The empty state of one section of a screen. */
export default function EmptyCard({
  icon,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
}: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={icon} size={52} />
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="smallBody" isMuted isCentered>
          {message}
        </AppText>
      </View>
      {actionLabel && onAction ? (
        <Button label={actionLabel} icon={actionIcon} onPress={onAction} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.large },
  summary: { alignItems: 'center', gap: spacing.small },
});
