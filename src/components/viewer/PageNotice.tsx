import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme/spacing';
import AppText from '../AppText';
import Button from '../Button';
import type EmptyState from '../EmptyState';
import IconTile from '../IconTile';
import ProgressBar from '../ProgressBar';

type Props = ComponentProps<typeof EmptyState> & {
  /** From 0 to 1. */
  progress?: number;
};

/** A page of the viewer that has no picture. It is shorter than `EmptyState`, to fit a small phone. */
export default function PageNotice({
  icon,
  title,
  message,
  progress,
  actionLabel,
  actionIcon,
  onAction,
}: Props): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <IconTile icon={icon} size={72} />
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {progress !== undefined && <ProgressBar label={title} progress={progress} />}
      {message !== undefined && (
        <AppText variant="smallBody" isMuted isCentered>
          {message}
        </AppText>
      )}
      {actionLabel !== undefined && onAction && (
        <Button variant="secondary" icon={actionIcon} label={actionLabel} onPress={onAction} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.medium,
    paddingHorizontal: 2 * spacing.large,
  },
});
