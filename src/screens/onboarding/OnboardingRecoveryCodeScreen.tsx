import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import RecoveryCodeCard from '../../components/credential/RecoveryCodeCard';
import RecoveryCodeCheck from '../../components/credential/RecoveryCodeCheck';
import Hero from '../../components/Hero';
import Screen from '../../components/Screen';
import RestoreFlow from '../../components/vault/RestoreFlow';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useRecoveryCode } from '../../hooks/useRecoveryCode';
import { settingsChanged } from '../../store/settings/settingsSlice';
import { selectVaultSummary, vaultSummaryChanged } from '../../store/vault/vaultSlice';

export default function OnboardingRecoveryCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const recoveryCode = useRecoveryCode();
  const { isRestoreRequested } = useAppSelector(selectVaultSummary);
  const [step, setStep] = useState<'view' | 'check' | 'restore'>('view');

  function finishOnboarding(): void {
    dispatch(vaultSummaryChanged({ isRestoreRequested: false }));
    dispatch(settingsChanged({ isOnboardingComplete: true }));
  }

  function leaveCode(): void {
    if (isRestoreRequested) {
      setStep('restore');
    } else {
      finishOnboarding();
    }
  }

  if (step === 'restore') {
    return <RestoreFlow isOnboarding onClose={finishOnboarding} />;
  }
  if (step === 'check') {
    return <RecoveryCodeCheck onConfirmed={leaveCode} onBack={() => setStep('view')} />;
  }
  const footer = (
    <>
      <Button
        label={t('credential.recovery.check')}
        isDisabled={recoveryCode.code === null}
        onPress={() => setStep('check')}
      />
      <Button variant="text" label={t('credential.recovery.checkLater')} onPress={leaveCode} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Hero
        icon="key-outline"
        title={t('credential.recovery.saveTitle')}
        message={t('credential.recovery.saveMessage')}
      />
      <RecoveryCodeCard recoveryCode={recoveryCode} />
    </Screen>
  );
}
