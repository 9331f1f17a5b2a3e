import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import RecoveryCodeCard from '../../components/credential/RecoveryCodeCard';
import RecoveryCodeCheck from '../../components/credential/RecoveryCodeCheck';
import Hero from '../../components/Hero';
import Screen from '../../components/Screen';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useRecoveryCode } from '../../hooks/useRecoveryCode';
import { settingsChanged } from '../../store/settings/settingsSlice';

export default function OnboardingRecoveryCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const recoveryCode = useRecoveryCode();
  const [isChecking, setIsChecking] = useState(false);

  function finishOnboarding(): void {
    dispatch(settingsChanged({ isOnboardingComplete: true }));
  }

  if (isChecking) {
    return <RecoveryCodeCheck onConfirmed={finishOnboarding} onBack={() => setIsChecking(false)} />;
  }
  const footer = (
    <>
      <Button
        label={t('credential.recovery.check')}
        isDisabled={recoveryCode.code === null}
        onPress={() => setIsChecking(true)}
      />
      <Button
        variant="text"
        label={t('credential.recovery.checkLater')}
        onPress={finishOnboarding}
      />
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
