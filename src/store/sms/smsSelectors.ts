import type { PassphraseEntryStatus, StoredSms } from './smsSlice';
import type { TrustedContact } from '../../services/sms/trustedContact';
import type { Timestamp } from '../../services/time/timestamp';
import { selectIsPermissionGranted } from '../permissions/permissionsSlice';
import type { SliceStatus } from '../persistence/persistenceSlice';
import type { RootState } from '../types';

const NO_FAILURES: readonly Timestamp[] = [];

/** `absent`: the owner has never set one. */
export type PassphraseStatus = PassphraseEntryStatus | 'lost';

export function selectStoredSms({ sms }: RootState): StoredSms {
  const { contacts, failuresByContactId, wasPassphraseSet } = sms;
  return { contacts, failuresByContactId, wasPassphraseSet };
}

export function selectTrustedContacts(state: RootState): TrustedContact[] {
  return state.sms.contacts;
}

export function selectContactStorageStatus(state: RootState): SliceStatus | undefined {
  return state.persistence.sms;
}

export function selectContactFailures(state: RootState, contactId: string): readonly Timestamp[] {
  return state.sms.failuresByContactId[contactId] ?? NO_FAILURES;
}

export function selectPassphraseStatus({ sms }: RootState): PassphraseStatus {
  const isLost = sms.passphraseEntryStatus === 'absent' && sms.wasPassphraseSet;
  return isLost ? 'lost' : sms.passphraseEntryStatus;
}

export function selectAreCommandsSetUp(state: RootState): boolean {
  const { contacts, wasPassphraseSet } = state.sms;
  const hasPassphrase = wasPassphraseSet && selectPassphraseStatus(state) !== 'lost';
  return contacts.length > 0 && hasPassphrase && selectIsPermissionGranted(state, 'sms');
}
