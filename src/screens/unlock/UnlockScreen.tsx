import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import RecoveryScreen from './RecoveryScreen';
import Button from '../../components/Button';
import CredentialHeading from '../../components/credential/CredentialHeading';
import CredentialPrompt from '../../components/credential/CredentialPrompt';
import EmptyState from '../../components/EmptyState';
import Logo from '../../components/Logo';
import Screen from '../../components/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useBackHandler } from '../../hooks/useBackHandler';
import { usePorts } from '../../hooks/usePorts';
import { selectIsAnyTheftModeOn } from '../../store/alarms/alarmSelectors';
import { selectIsTaskRaised } from '../../store/app/appSlice';
import { unlockWithBiometrics } from '../../store/session/biometricThunks';
import { loadCredentialStatus, unlockWithCredential } from '../../store/session/credentialThunks';
import { selectCredentialMethod, selectCredentialStatus } from '../../store/session/sessionSlice';

export default function UnlockScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { activityControl } = usePorts();
  const status = useAppSelector(selectCredentialStatus);
  const method = useAppSelector(selectCredentialMethod);
  // After a countdown or another overlay this screen appears without the owner asking for it.
  const isRequested = useAppSelector(
    (state) => !selectIsAnyTheftModeOn(state) && !selectIsTaskRaised(state),
  );
  const [isRecovering, setIsRecovering] = useState(false);
  useBackHandler(() => activityControl?.moveToBack());

  if (status === 'lost') {
    return <RecoveryScreen />;
  }
  if (isRecovering) {
    return <RecoveryScreen onBack={() => setIsRecovering(false)} />;
  }
  if (status === 'unreadable') {
    return (
      <Screen
        footer={
          <Button
            variant="text"
            label={t('credential.recovery.use')}
            onPress={() => setIsRecovering(true)}
          />
        }
      >
        <EmptyState
          icon="lock-closed-outline"
          title={t('credential.unreadableTitle')}
          message={t('credential.unreadableMessage')}
          actionLabel={t('common.tryAgain')}
          onAction={() => dispatch(loadCredentialStatus())}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <CredentialPrompt
        heading={
          <CredentialHeading
            illustration={<Logo size={72} />}
            title={t(`credential.${method}.enter`)}
            message={t('credential.locked')}
          />
        }
        actions={[
          { label: t(`credential.${method}.forgot`), onPress: () => setIsRecovering(true) },
        ]}
        shouldPromptBiometric={isRequested}
        onSubmitSecret={(secret) => dispatch(unlockWithCredential(secret))}
        onRequestBiometric={() => dispatch(unlockWithBiometrics())}
      />
    </Screen>
  );
}
