import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import CredentialHeading from './CredentialHeading';
import CredentialPrompt from './CredentialPrompt';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { AttemptResult } from '../../store/attempts/attemptThunks';
import { verifyCredential } from '../../store/session/credentialThunks';
import { selectCredentialMethod, selectIsUnlocked } from '../../store/session/sessionSlice';
import Logo from '../Logo';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';

type Props = { title: string; children: ReactNode };

/** Asks for the credential before it mounts the screen in `children`, and again after a relock. */
export default function CredentialGate({ title, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const method = useAppSelector(selectCredentialMethod);
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const [isVerified, setIsVerified] = useState(false);
  if (isVerified && !isUnlocked) {
    setIsVerified(false);
  }

  async function submitSecret(secret: string): Promise<AttemptResult> {
    const result = await dispatch(verifyCredential(secret, 'appUnlock'));
    setIsVerified(result === 'accepted');
    return result;
  }

  if (isVerified) {
    return children;
  }
  return (
    <Screen header={<ScreenHeader title={title} onBack={() => navigation.goBack()} />}>
      <CredentialPrompt
        heading={
          <CredentialHeading
            illustration={<Logo size={72} />}
            title={t(`credential.${method}.enter`)}
            message={t('credential.confirmIdentity')}
          />
        }
        onSubmitSecret={submitSecret}
      />
    </Screen>
  );
}
