import { selectTrustedContacts } from './smsSelectors';
import { contactAdded, contactEdited } from './smsSlice';
import {
  MAX_CONTACT_COUNT,
  validateContact,
  type ContactErrors,
  type ContactInput,
} from '../../services/sms/trustedContact';
import type { AppThunk } from '../types';

/**
 * Adds a contact, or edits the one with `contactId`. Returns the reasons when `input` is refused.
 * Throws when the list is full.
 */
export function saveContact(
  input: ContactInput,
  contactId?: string,
): AppThunk<ContactErrors | null> {
  return (dispatch, getState, { ports }) => {
    const otherContacts = selectTrustedContacts(getState()).filter(({ id }) => id !== contactId);
    if (otherContacts.length >= MAX_CONTACT_COUNT) {
      throw new RangeError(`The contact count has reached MAX_CONTACT_COUNT ${MAX_CONTACT_COUNT}`);
    }
    const regionCode = ports.smsGateway?.getRegionCode() ?? null;
    const validation = validateContact(input, otherContacts, regionCode);
    if (validation.status === 'invalid') {
      return validation.errors;
    }
    const { label, phoneE164 } = validation;
    if (contactId === undefined) {
      const id = ports.cryptography.createUuid();
      const createdAtMs = ports.clock.getWallTimeMs();
      dispatch(contactAdded({ id, label, phoneE164, createdAtMs, testedAtMs: null }));
    } else {
      dispatch(contactEdited({ id: contactId, label, phoneE164 }));
    }
    return null;
  };
}
