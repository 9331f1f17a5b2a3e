import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { useRecoveryCode } from '../../hooks/useRecoveryCode';
import { selectSettings } from '../../store/settings/settingsSlice';
import Banner from '../Banner';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';
import RecoveryCodeCard from '../credential/RecoveryCodeCard';
import RecoveryCodeCheck from '../credential/RecoveryCodeCheck';
import Hero from '../Hero';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';

export default function RecoveryCodeDetails(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recoveryCode = useRecoveryCode();
  const { isRecoveryCodeConfirmed } = useAppSelector(selectSettings);
  const [step, setStep] = useState<'view' | 'check' | 'confirmReplacement'>('view');

  function replaceCode(): void {
    setStep('view');
    recoveryCode.replaceCode();
  }

  if (step === 'check') {
    return <RecoveryCodeCheck onConfirmed={() => setStep('view')} onBack={() => setStep('view')} />;
  }
  const footer = (
    <>
      {isRecoveryCodeConfirmed ? (
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      ) : (
        <Button
          label={t('credential.recovery.check')}
          isDisabled={recoveryCode.code === null}
          onPress={() => setStep('check')}
        />
      )}
      <Button
        variant="text"
        label={t('credential.recovery.replace')}
        onPress={() => setStep('confirmReplacement')}
      />
    </>
  );
  return (
    <Screen
      header={
        <ScreenHeader title={t('credential.recovery.title')} onBack={() => navigation.goBack()} />
      }
      footer={footer}
    >
      <Hero
        icon="key-outline"
        title={t('credential.recovery.saveTitle')}
        message={t('credential.recovery.saveMessage')}
      />
      <RecoveryCodeCard recoveryCode={recoveryCode} />
      {isRecoveryCodeConfirmed && (
        <Banner
          tone="safe"
          icon="checkmark-circle-outline"
          title={t('credential.recovery.confirmedTitle')}
          message={t('credential.recovery.confirmed')}
        />
      )}
      <ConfirmDialog
        isVisible={step === 'confirmReplacement'}
        icon="refresh-outline"
        tone="dangerous"
        title={t('credential.recovery.replaceTitle')}
        message={t('credential.recovery.replaceMessage')}
        confirmLabel={t('common.continue')}
        onConfirm={replaceCode}
        onCancel={() => setStep('view')}
      />
    </Screen>
  );
}
