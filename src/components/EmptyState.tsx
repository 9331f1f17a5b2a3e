import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import Icon from './Icon';
import Rings from './Rings';
import type { IconName } from '../theme/icons';
import { spacing } from '../theme/spacing';

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  actionLabel?: string;
  actionIcon?: IconName;
  onAction?: () => void;
};

const CIRCLE_SIZE = 76;
const MAX_RINGS_SIZE = 190;
/** Of the window's height. It keeps the action in view on a short display. */
const RINGS_HEIGHT_RATIO = 0.22;

export default function EmptyState({
  icon,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
}: Props): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.frame}>
      <Rings size={Math.min(MAX_RINGS_SIZE, height * RINGS_HEIGHT_RATIO)} tone="neutral">
        <Card style={styles.circle}>
          <Icon name={icon} size={36} />
        </Card>
      </Rings>
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText variant="smallBody" isMuted isCentered>
            {message}
          </AppText>
        ) : null}
      </View>
      {actionLabel && onAction ? (
        <Button label={actionLabel} icon={actionIcon} onPress={onAction} style={styles.action} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.medium,
    paddingTop: spacing.large,
    paddingBottom: '20%',
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    padding: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CIRCLE_SIZE / 2,
  },
  action: { minWidth: 160 },
  texts: { width: '100%', maxWidth: 310, gap: 6, marginBottom: spacing.small },
});
