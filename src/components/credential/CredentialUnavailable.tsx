import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PromptAction } from './CredentialPrompt';
import { useAppDispatch } from '../../hooks/useAppStore';
import { loadCredentialStatus } from '../../store/session/credentialThunks';
import { spacing } from '../../theme/spacing';
import Button from '../Button';

type Props = { actions: PromptAction[]; onRecover: () => void };

/** Takes the keypad's place while there is no credential record to check a PIN against. */
export default function CredentialUnavailable({ actions, onRecover }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.buttons}>
      <Button label={t('common.tryAgain')} onPress={() => dispatch(loadCredentialStatus())} />
      <Button variant="secondary" label={t('credential.recovery.use')} onPress={onRecover} />
      {actions.map(({ label, onPress }) => (
        <Button key={label} variant="text" label={label} onPress={onPress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.small },
});
