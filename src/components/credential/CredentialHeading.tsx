import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import AppText from '../AppText';

type Props = {
  /** Left out on a short screen, where the keypad needs the room. */
  illustration?: ReactNode;
  title: string;
  message: string;
};

const MIN_ILLUSTRATED_WINDOW_HEIGHT = 720;

export default function CredentialHeading({ illustration, title, message }: Props): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const hasRoom = height / fontScale >= MIN_ILLUSTRATED_WINDOW_HEIGHT;
  return (
    <View style={styles.heading}>
      {hasRoom && illustration ? <View style={styles.illustration}>{illustration}</View> : null}
      <AppText role="heading" variant={hasRoom ? 'title' : 'smallTitle'} isCentered>
        {title}
      </AppText>
      <AppText variant="smallBody" isMuted isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 0.6, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.small },
  illustration: { paddingBottom: spacing.medium },
});
