import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import NewCredentialForm from '../../components/credential/NewCredentialForm';
import RecoveryCodeForm from '../../components/credential/RecoveryCodeForm';
import Hero from '../../components/Hero';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useBackHandler } from '../../hooks/useBackHandler';
import { createCredential } from '../../store/session/credentialThunks';
import { checkRecoveryCode, recoverWithCode } from '../../store/session/recoveryThunks';
import { selectCredentialStatus } from '../../store/session/sessionSlice';

type Props = { onBack?: () => void };

type Step =
  { name: 'enterCode' } | { name: 'resetCredential'; codeText: string } | { name: 'startAgain' };

export default function RecoveryScreen({ onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectCredentialStatus);
  // An alarm leads here with `absent` when the recovery slot is gone too.
  const isCredentialLost = status === 'lost' || status === 'absent';
  const [step, setStep] = useState<Step>({ name: 'enterCode' });
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const goBack = step.name === 'enterCode' ? onBack : () => setStep({ name: 'enterCode' });
  useBackHandler(() => goBack?.());

  function startAgain(): void {
    setIsDialogVisible(false);
    setStep({ name: 'startAgain' });
  }

  const header = <ScreenHeader title={t('credential.recovery.title')} onBack={goBack} />;
  if (step.name !== 'enterCode') {
    return (
      <Screen header={header}>
        <NewCredentialForm
          onSubmit={(credential) =>
            dispatch(
              step.name === 'startAgain'
                ? createCredential(credential)
                : recoverWithCode(step.codeText, credential),
            )
          }
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <Hero
        icon="key-outline"
        title={t(
          isCredentialLost ? 'credential.recovery.lostTitle' : 'credential.recovery.enterTitle',
        )}
        message={t(
          isCredentialLost ? 'credential.recovery.lostMessage' : 'credential.recovery.enterMessage',
        )}
      />
      <RecoveryCodeForm
        checkCode={(codeText) => dispatch(checkRecoveryCode(codeText))}
        onAccepted={(codeText) => setStep({ name: 'resetCredential', codeText })}
      />
      <Button
        variant="text"
        label={t('credential.recovery.noCode')}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible && isCredentialLost}
        icon="refresh-outline"
        tone="dangerous"
        title={t('credential.recovery.restartTitle')}
        message={t('credential.recovery.restartMessage')}
        confirmLabel={t('credential.recovery.restart')}
        onConfirm={startAgain}
        onCancel={() => setIsDialogVisible(false)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible && !isCredentialLost}
        icon="lock-closed-outline"
        tone="unknown"
        title={t('credential.recovery.reinstallTitle')}
        message={t('credential.recovery.reinstallMessage')}
        confirmLabel={t('common.ok')}
        onConfirm={() => setIsDialogVisible(false)}
      />
    </Screen>
  );
}
