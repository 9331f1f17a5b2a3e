import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import RecoveryCodeForm from './RecoveryCodeForm';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useBackHandler } from '../../hooks/useBackHandler';
import { confirmRecoveryCode } from '../../store/session/recoveryThunks';
import Hero from '../Hero';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';

type Props = { onConfirmed: () => void; onBack: () => void };

/** Replaces the screen that shows the code, so that the owner types it from their own copy. */
export default function RecoveryCodeCheck({ onConfirmed, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  useBackHandler(onBack);
  return (
    <Screen header={<ScreenHeader title={t('credential.recovery.check')} onBack={onBack} />}>
      <Hero
        title={t('credential.recovery.checkTitle')}
        message={t('credential.recovery.checkMessage')}
      />
      <RecoveryCodeForm
        checkCode={(codeText) => dispatch(confirmRecoveryCode(codeText))}
        onAccepted={onConfirmed}
      />
    </Screen>
  );
}
