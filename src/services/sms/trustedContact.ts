import { z } from 'zod';

import { isSamePhoneNumber, normalizePhoneNumber } from './phoneNumber';
import { normalizeTypedText } from './typedText';

export const MAX_CONTACT_COUNT = 20;
export const MAX_LABEL_LENGTH = 40;

export const trustedContactSchema = z.object({
  id: z.string(),
  label: z.string(),
  phoneE164: z.string(),
  createdAtMs: z.number(),
  /** When a command last arrived from this number with the current passphrase. */
  testedAtMs: z.number().nullable(),
});

export type TrustedContact = z.infer<typeof trustedContactSchema>;

/** The fields of the contact form, as typed. */
export interface ContactInput {
  label: string;
  phoneText: string;
}

export interface ContactErrors {
  label: 'empty' | 'tooLong' | null;
  phone: 'empty' | 'hasLetters' | 'needsCountryCode' | 'malformed' | 'duplicate' | null;
}

export type ContactValidation =
  | { status: 'valid'; label: string; phoneE164: string }
  | { status: 'invalid'; errors: ContactErrors };

/** Returns the contact whose number is `phoneText`, however it is written. */
export function findContactByNumber(
  contacts: readonly TrustedContact[],
  phoneText: string,
  regionCode: string | null,
): TrustedContact | undefined {
  const phoneE164 = normalizePhoneNumber(phoneText, regionCode);
  return phoneE164 === null
    ? undefined
    : contacts.find((contact) => isSamePhoneNumber(contact.phoneE164, phoneE164));
}

function findLabelError(label: string): ContactErrors['label'] {
  if (normalizeTypedText(label) === '') {
    return 'empty';
  }
  return [...label].length > MAX_LABEL_LENGTH ? 'tooLong' : null;
}

function findPhoneError(
  phoneText: string,
  otherContacts: readonly TrustedContact[],
  regionCode: string | null,
): ContactErrors['phone'] {
  if (normalizePhoneNumber(phoneText, regionCode) !== null) {
    return findContactByNumber(otherContacts, phoneText, regionCode) ? 'duplicate' : null;
  }
  const text = normalizeTypedText(phoneText);
  if (text === '') {
    return 'empty';
  }
  if (/\p{L}/u.test(text)) {
    return 'hasLetters';
  }
  return regionCode === null && !text.includes('+') ? 'needsCountryCode' : 'malformed';
}

export function validateContact(
  input: ContactInput,
  otherContacts: readonly TrustedContact[],
  regionCode: string | null,
): ContactValidation {
  const label = input.label.trim().replace(/\s+/g, ' ');
  const phoneE164 = normalizePhoneNumber(input.phoneText, regionCode);
  const errors = {
    label: findLabelError(label),
    phone: findPhoneError(input.phoneText, otherContacts, regionCode),
  };
  return phoneE164 === null || errors.label !== null || errors.phone !== null
    ? { status: 'invalid', errors }
    : { status: 'valid', label, phoneE164 };
}
