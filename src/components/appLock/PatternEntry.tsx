import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import PatternPad from './PatternPad';
import { appendDot, MIN_PATTERN_LENGTH, type Pattern } from '../../services/appLock/pattern';
import { spacing } from '../../theme/spacing';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Shake from '../Shake';

type Props = {
  error: string | null;
  /** Each increase shakes the error. */
  rejectionCount: number;
  isDisabled?: boolean;
  /** Shown below the pad, except while dots are being tapped one by one. */
  action?: ReactNode;
  /** Never called with a short pattern. The pad is cleared when the promise settles. */
  onSubmit: (pattern: Pattern) => Promise<void>;
};

const MIN_PAD_SIZE = 210;
const MAX_PAD_SIZE = 300;
/** The height in dp that the system bars, the heading and the buttons need on a short screen. */
const RESERVED_HEIGHT = 310;

/** The pad with its feedback. A drawn pattern is submitted on release, a tapped one by a button. */
export default function PatternEntry({
  error,
  rejectionCount,
  isDisabled = false,
  action,
  onSubmit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [pattern, setPattern] = useState<Pattern>([]);
  const [isTooShort, setIsTooShort] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const availableSize = Math.min(width - 2 * spacing.large, height - RESERVED_HEIGHT);
  const message = isTooShort ? t('appLock.pattern.tooShort') : error;

  async function submitPattern(submittedPattern: Pattern): Promise<void> {
    const isLongEnough = submittedPattern.length >= MIN_PATTERN_LENGTH;
    setIsTooShort(!isLongEnough);
    if (!isLongEnough) {
      setPattern([]);
      return;
    }
    setPattern(submittedPattern);
    setIsSubmitting(true);
    try {
      await onSubmit(submittedPattern);
    } finally {
      setPattern([]);
      setIsSubmitting(false);
    }
  }

  return (
    <View style={styles.entry}>
      <Shake triggerCount={rejectionCount}>
        <View style={styles.feedback}>
          {message !== null && pattern.length === 0 && (
            <AppText role="alert" variant="smallBody" tone="dangerous" isBold isCentered>
              {message}
            </AppText>
          )}
        </View>
      </Shake>
      <View style={isDisabled && styles.disabled}>
        <PatternPad
          size={Math.max(MIN_PAD_SIZE, Math.min(MAX_PAD_SIZE, availableSize))}
          pattern={pattern}
          isDisabled={isDisabled || isSubmitting}
          onTapDot={(dotIndex) => setPattern((tappedDots) => appendDot(tappedDots, dotIndex))}
          onDraw={submitPattern}
        />
      </View>
      <View style={styles.actions}>
        {pattern.length > 0 && !isSubmitting ? (
          <ButtonRow>
            <Button
              variant="outline"
              label={t('appLock.pattern.clear')}
              onPress={() => setPattern([])}
            />
            <Button label={t('common.confirm')} onPress={() => submitPattern(pattern)} />
          </ButtonRow>
        ) : (
          action
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.tiny },
  // Both heights are reserved, so that the pad does not move under the finger.
  feedback: { minHeight: 42, justifyContent: 'center' },
  actions: { minHeight: 50, justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
