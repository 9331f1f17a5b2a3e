import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import LockPrompt from '../../components/appLock/LockPrompt';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ThemedStatusBar from '../../components/shell/ThemedStatusBar';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useBackHandler } from '../../hooks/useBackHandler';
import { selectLockState, selectPromptTarget } from '../../store/appLock/appLockSlice';
import { cancelPrompt } from '../../store/appLock/promptThunks';
import { selectCredentialStatus } from '../../store/session/sessionSlice';
import PaletteScope from '../../theme/PaletteScope';
import { spacing } from '../../theme/spacing';
import RecoveryScreen from '../unlock/RecoveryScreen';

export default function LockOverlayScreen(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const target = useAppSelector(selectPromptTarget);
  const promptId = useAppSelector((state) => selectLockState(state).promptCount);
  const isCredentialLost = useAppSelector(selectCredentialStatus) === 'lost';
  const [recoveringPromptId, setRecoveringPromptId] = useState<number | null>(null);
  const closePrompt = (): void => dispatch(cancelPrompt());
  useBackHandler(closePrompt);

  if (target === null) {
    return null;
  }
  if (isCredentialLost) {
    return <RecoveryScreen onBack={closePrompt} />;
  }
  if (recoveringPromptId === promptId) {
    return <RecoveryScreen onBack={() => setRecoveringPromptId(null)} />;
  }
  return (
    <PaletteScope paletteName="dark">
      <ThemedStatusBar />
      <Screen>
        <View style={styles.closeButton}>
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.close')}
            onPress={closePrompt}
          />
        </View>
        <LockPrompt
          key={promptId}
          target={target}
          onForgotCredential={() => setRecoveringPromptId(promptId)}
        />
      </Screen>
    </PaletteScope>
  );
}

const styles = StyleSheet.create({
  // Cancels the gap of `Screen`, which the keypad needs on a short display.
  closeButton: { alignSelf: 'flex-start', marginBottom: -spacing.medium },
});
