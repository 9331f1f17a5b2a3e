import type { TFunction } from 'i18next';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import ContactStatusBanner from './ContactStatusBanner';
import { useAppDispatch } from '../../hooks/useAppStore';
import { usePorts } from '../../hooks/usePorts';
import {
  formatPhoneNumber,
  isKnownMobileNumber,
  normalizePhoneNumber,
} from '../../services/sms/phoneNumber';
import {
  MAX_LABEL_LENGTH,
  type ContactErrors,
  type TrustedContact,
} from '../../services/sms/trustedContact';
import { saveContact } from '../../store/sms/contactThunks';
import { contactDeleted } from '../../store/sms/smsSlice';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';
import FormSheet from '../FormSheet';
import SheetTextField from '../SheetTextField';

type Props = {
  /** Without it the sheet adds a contact. */
  contact?: TrustedContact;
  onClose: () => void;
};

function getPhoneHint(phoneE164: string | null, t: TFunction): string {
  if (phoneE164 === null) {
    return t('sms.contact.phoneHint');
  }
  const number = formatPhoneNumber(phoneE164);
  return isKnownMobileNumber(phoneE164)
    ? t('sms.contact.phonePreview', { number })
    : t('sms.contact.phoneDoubt', { number });
}

export default function ContactSheet({ contact, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { smsGateway } = usePorts();
  const phoneInput = useRef<TextInput>(null);
  const savedLabel = contact?.label ?? '';
  const savedPhoneText = contact ? formatPhoneNumber(contact.phoneE164) : '';
  const [regionCode] = useState(() => smsGateway?.getRegionCode() ?? null);
  const [label, setLabel] = useState(savedLabel);
  const [phoneText, setPhoneText] = useState(savedPhoneText);
  const [errors, setErrors] = useState<ContactErrors>({ label: null, phone: null });
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function changeLabel(text: string): void {
    setLabel(text);
    setErrors({ ...errors, label: null });
  }

  function changePhoneText(text: string): void {
    setPhoneText(text);
    setErrors({ ...errors, phone: null });
  }

  function submitForm(): void {
    const newErrors = dispatch(saveContact({ label, phoneText }, contact?.id));
    if (newErrors === null) {
      onClose();
    } else {
      setErrors(newErrors);
    }
  }

  function deleteContact(contactId: string): void {
    dispatch(contactDeleted(contactId));
    onClose();
  }

  if (contact && isConfirmingDeletion) {
    return (
      <ConfirmDialog
        isVisible
        icon="trash-outline"
        tone="dangerous"
        title={t('sms.contact.deleteTitle', { name: contact.label })}
        message={t('sms.contact.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => deleteContact(contact.id)}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    );
  }
  return (
    <FormSheet
      title={t(contact ? 'sms.contact.editTitle' : 'sms.contact.addTitle')}
      hasChanges={label !== savedLabel || phoneText !== savedPhoneText}
      onSave={submitForm}
      onClose={onClose}
      footer={
        contact && (
          <Button
            variant="text"
            icon="trash-outline"
            label={t('sms.contact.delete')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
    >
      {contact && <ContactStatusBanner contact={contact} />}
      <SheetTextField
        label={t('sms.contact.name')}
        initialText={label}
        onChangeText={changeLabel}
        error={
          errors.label &&
          t(`sms.contact.nameErrors.${errors.label}`, { maxLength: MAX_LABEL_LENGTH })
        }
        autoFocus={!contact}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneInput.current?.focus()}
      />
      <SheetTextField
        ref={phoneInput}
        label={t('sms.contact.phone')}
        initialText={phoneText}
        onChangeText={changePhoneText}
        error={errors.phone && t(`sms.contact.phoneErrors.${errors.phone}`)}
        hint={getPhoneHint(normalizePhoneNumber(phoneText, regionCode), t)}
        inputMode="tel"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
