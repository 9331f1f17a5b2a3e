import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePorts } from '../../hooks/usePorts';
import {
  MAX_PIN_LENGTH,
  MIN_PIN_LENGTH,
  type CredentialMethod,
} from '../../services/credential/credentialRules';
import { spacing } from '../../theme/spacing';
import AppText from '../AppText';
import Button from '../Button';
import PinDots from '../PinDots';
import PinPad from '../PinPad';
import Shake from '../Shake';
import TextField from '../TextField';

type Props = {
  method: CredentialMethod;
  error: string | null;
  /** Each increase shakes the entry. */
  rejectionCount: number;
  isDisabled?: boolean;
  /** Shown directly above the keypad, or below the password's button. */
  accessory?: ReactNode;
  /** The entry is cleared when the promise settles. */
  onSubmit: (secret: string) => Promise<void>;
};

/** The keypad or password field of every screen that asks for the credential. */
export default function CredentialEntry({
  method,
  error,
  rejectionCount,
  isDisabled = false,
  accessory,
  onSubmit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { haptics } = usePorts();
  const [secret, setSecret] = useState('');
  const [isSubmitting, setIsSubmitting] = useState(false);
  const canSubmit =
    !isDisabled && !isSubmitting && secret.length >= (method === 'pin' ? MIN_PIN_LENGTH : 1);

  async function submitSecret(): Promise<void> {
    if (!canSubmit) {
      return;
    }
    setIsSubmitting(true);
    try {
      await onSubmit(secret);
    } finally {
      setSecret('');
      setIsSubmitting(false);
    }
  }

  function appendDigit(digit: string): void {
    haptics.playFeedback('selection');
    setSecret((digits) => (digits + digit).slice(0, MAX_PIN_LENGTH));
  }

  if (method === 'password') {
    return (
      <View style={styles.passwordForm}>
        <Shake triggerCount={rejectionCount}>
          <TextField
            label={t('credential.passwordLabel')}
            value={secret}
            error={error}
            isSecret
            autoFocus
            autoComplete="off"
            importantForAutofill="no"
            submitBehavior="submit"
            onChangeText={setSecret}
            onSubmitEditing={submitSecret}
          />
        </Shake>
        <Button
          label={t('common.confirm')}
          isDisabled={!canSubmit}
          isLoading={isSubmitting}
          onPress={submitSecret}
        />
        {accessory}
      </View>
    );
  }
  return (
    <View style={styles.pinForm}>
      <Shake triggerCount={rejectionCount}>
        <View style={styles.feedback}>
          {error !== null && secret === '' ? (
            <AppText role="alert" variant="smallBody" tone="dangerous" isBold isCentered>
              {error}
            </AppText>
          ) : (
            <PinDots digitCount={secret.length} />
          )}
        </View>
      </Shake>
      <View style={styles.keypad}>
        {accessory}
        <PinPad
          digitCount={secret.length}
          isDisabled={isDisabled}
          isSubmitDisabled={!canSubmit}
          onDigit={appendDigit}
          onDelete={() => setSecret((digits) => digits.slice(0, -1))}
          onSubmit={submitSecret}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  passwordForm: { flexGrow: 1, gap: spacing.medium },
  pinForm: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.tiny },
  feedback: { minHeight: 32, justifyContent: 'center' },
  keypad: { gap: spacing.tiny },
});
