import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecoveryCodeStatus } from '../../store/session/recoveryThunks';
import Button from '../Button';
import TextField from '../TextField';

type Props = {
  checkCode: (codeText: string) => Promise<RecoveryCodeStatus>;
  onAccepted: (codeText: string) => void;
};

export default function RecoveryCodeForm({ checkCode, onAccepted }: Props): ReactElement {
  const { t } = useTranslation();
  const [codeText, setCodeText] = useState('');
  const [error, setError] = useState<string | null>(null);

  async function submitCode(): Promise<void> {
    const status = await checkCode(codeText);
    if (status === 'accepted') {
      onAccepted(codeText);
    } else {
      setError(t(`credential.recovery.errors.${status}`));
    }
  }

  function changeText(text: string): void {
    setCodeText(text);
    setError(null);
  }

  return (
    <>
      <TextField
        label={t('credential.recovery.title')}
        hint={t('credential.recovery.fieldHint')}
        error={error}
        value={codeText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        // Android keyboards do not learn text of this type.
        keyboardType="visible-password"
        onChangeText={changeText}
        onSubmitEditing={submitCode}
      />
      <Button label={t('common.continue')} onPress={submitCode} />
    </>
  );
}
