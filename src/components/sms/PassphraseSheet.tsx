import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import { MAX_PASSPHRASE_LENGTH, MIN_PASSPHRASE_LENGTH } from '../../services/sms/passphrase';
import { savePassphrase, type PassphraseSaveError } from '../../store/sms/passphraseThunks';
import AppText from '../AppText';
import FormSheet from '../FormSheet';
import SheetTextField from '../SheetTextField';

type Props = { purpose: 'set' | 'change'; onClose: () => void };

const LENGTH_LIMITS = { minLength: MIN_PASSPHRASE_LENGTH, maxLength: MAX_PASSPHRASE_LENGTH };

export default function PassphraseSheet({ purpose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [error, setError] = useState<PassphraseSaveError | null>(null);

  function changeText(newText: string): void {
    setText(newText);
    setError(null);
  }

  async function submitForm(): Promise<void> {
    const newError = await dispatch(savePassphrase(text));
    if (newError === null) {
      onClose();
    } else {
      setError(newError);
    }
  }

  return (
    <FormSheet
      title={t(`sms.passphrase.${purpose}`)}
      hasChanges={text !== ''}
      onSave={() => void submitForm()}
      onClose={onClose}
    >
      <AppText variant="smallBody" isMuted>
        {t(`sms.passphrase.${purpose}Message`)}
      </AppText>
      <SheetTextField
        isSecret
        autoFocus
        label={t('sms.passphrase.label')}
        initialText={text}
        onChangeText={changeText}
        error={error && t(`sms.passphrase.errors.${error}`, LENGTH_LIMITS)}
        hint={t('sms.passphrase.hint', LENGTH_LIMITS)}
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
    </FormSheet>
  );
}
