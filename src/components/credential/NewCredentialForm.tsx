import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import CredentialEntry from './CredentialEntry';
import CredentialHeading from './CredentialHeading';
import { useAppSelector } from '../../hooks/useAppStore';
import { usePorts } from '../../hooks/usePorts';
import {
  isValidCredential,
  normalizeSecret,
  type Credential,
} from '../../services/credential/credentialRules';
import { selectCredentialMethod } from '../../store/session/sessionSlice';
import Button from '../Button';
import Logo from '../Logo';

type Props = {
  /** A rejection is shown as a failed save. */
  onSubmit: (credential: Credential) => Promise<void>;
};

/** Asks for a new PIN or password twice. Fills a `Screen`. */
export default function NewCredentialForm({ onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const { haptics } = usePorts();
  const [method, setMethod] = useState(useAppSelector(selectCredentialMethod));
  const [firstSecret, setFirstSecret] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const [rejectionCount, setRejectionCount] = useState(0);
  const otherMethod = method === 'pin' ? 'password' : 'pin';

  function rejectEntry(message: string): void {
    haptics.playFeedback('error');
    setError(message);
    setFirstSecret(null);
    setRejectionCount((count) => count + 1);
  }

  async function submitSecret(secret: string): Promise<void> {
    setError(null);
    if (firstSecret !== null && normalizeSecret(secret) !== normalizeSecret(firstSecret)) {
      rejectEntry(t(`credential.${method}.mismatch`));
    } else if (!isValidCredential({ method, secret })) {
      rejectEntry(t(`credential.${method}.invalid`));
    } else if (firstSecret === null) {
      setFirstSecret(secret);
    } else {
      await onSubmit({ method, secret }).catch(() => setError(t('credential.saveFailed')));
    }
  }

  function switchMethod(): void {
    setMethod(otherMethod);
    setFirstSecret(null);
    setError(null);
  }

  return (
    <>
      <CredentialHeading
        illustration={<Logo size={72} />}
        title={t(`credential.${method}.${firstSecret === null ? 'create' : 'repeat'}`)}
        message={firstSecret === null ? t(`credential.${method}.rule`) : t('credential.repeatHint')}
      />
      <CredentialEntry
        key={method}
        method={method}
        error={error}
        rejectionCount={rejectionCount}
        onSubmit={submitSecret}
      />
      <Button
        variant="text"
        label={t(`credential.${otherMethod}.switchTo`)}
        onPress={switchMethod}
      />
    </>
  );
}
