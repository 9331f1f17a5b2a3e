import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { QuizMessage } from '../../services/courses/lesson';
import { spacing } from '../../theme/spacing';
import AppText from '../AppText';
import Card from '../Card';

type Props = { message: QuizMessage };

/** Scenario links use the reserved `.example` domain. The capture group keeps them in a split. */
const LINK_PATTERN = /(\S+\.example\S*)/;

/** Links are only styled as links: none can be opened. */
export default function MessageBubble({ message }: Props): ReactElement {
  return (
    <Card accessible style={styles.bubble}>
      <AppText variant="caption" isMuted>
        {message.sender}
      </AppText>
      <AppText>
        {message.text.split(LINK_PATTERN).map((segment, index) =>
          LINK_PATTERN.test(segment) ? (
            <AppText key={index} tone="information" style={styles.link}>
              {segment}
            </AppText>
          ) : (
            segment
          ),
        )}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '88%',
    gap: spacing.tiny,
    borderBottomLeftRadius: spacing.tiny,
  },
  link: { textDecorationLine: 'underline' },
});
