import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import { MAX_ALLOWED_DOMAIN_COUNT } from '../../store/links/linksSlice';
import { allowDomain, type AllowlistRefusal } from '../../store/links/linkThunks';
import FormSheet from '../FormSheet';
import SheetTextField from '../SheetTextField';

type Props = { onClose: () => void };

export default function AllowSiteSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [addressText, setAddressText] = useState('');
  const [refusal, setRefusal] = useState<AllowlistRefusal | null>(null);

  function submitAddress(): void {
    const result = dispatch(allowDomain(addressText));
    setRefusal(result);
    if (result === null) {
      onClose();
    }
  }

  return (
    <FormSheet
      title={t('links.allowlist.sheetTitle')}
      hasChanges={addressText !== ''}
      saveLabel={t('links.allowlist.submit')}
      onSave={submitAddress}
      onClose={onClose}
    >
      <SheetTextField
        label={t('links.allowlist.field')}
        placeholder={t('links.allowlist.placeholder')}
        hint={t('links.allowlist.hint')}
        error={
          refusal &&
          t(`links.allowlist.refusals.${refusal}`, { maxCount: MAX_ALLOWED_DOMAIN_COUNT })
        }
        initialText={addressText}
        onChangeText={(text) => {
          setAddressText(text);
          setRefusal(null);
        }}
        onSubmitEditing={submitAddress}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </FormSheet>
  );
}
