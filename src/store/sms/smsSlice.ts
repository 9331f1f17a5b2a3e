import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { trustedContactSchema, type TrustedContact } from '../../services/sms/trustedContact';
import { timestampSchema, type Timestamp } from '../../services/time/timestamp';

export const storedSmsSchema = z.object({
  contacts: trustedContactSchema.array(),
  failuresByContactId: z.record(z.string(), timestampSchema.array()),
  /** Distinguishes a passphrase that the keystore lost from one that was never set. */
  wasPassphraseSet: z.boolean(),
});

export type StoredSms = z.infer<typeof storedSmsSchema>;

/** The outcome of the latest keystore access. */
export type PassphraseEntryStatus = 'loading' | 'present' | 'absent' | 'unreadable';

interface SmsState extends StoredSms {
  passphraseEntryStatus: PassphraseEntryStatus;
}

const initialState: SmsState = {
  contacts: [],
  failuresByContactId: {},
  wasPassphraseSet: false,
  passphraseEntryStatus: 'loading',
};

/** Tests and failures hold only for the passphrase that they were checked against. */
function clearCommandHistory(state: SmsState): void {
  for (const contact of state.contacts) {
    contact.testedAtMs = null;
    delete state.failuresByContactId[contact.id];
  }
}

export const smsSlice = createSlice({
  name: 'sms',
  initialState,
  reducers: {
    smsLoaded: (state, action: PayloadAction<StoredSms>) => ({ ...state, ...action.payload }),
    contactAdded(state, action: PayloadAction<TrustedContact>) {
      state.contacts.push(action.payload);
    },
    contactEdited(
      state,
      { payload }: PayloadAction<Pick<TrustedContact, 'id' | 'label' | 'phoneE164'>>,
    ) {
      const contact = state.contacts.find(({ id }) => id === payload.id);
      if (contact === undefined) {
        return;
      }
      if (contact.phoneE164 !== payload.phoneE164) {
        contact.testedAtMs = null;
        delete state.failuresByContactId[contact.id];
      }
      Object.assign(contact, payload);
    },
    contactDeleted(state, { payload: contactId }: PayloadAction<string>) {
      state.contacts = state.contacts.filter(({ id }) => id !== contactId);
      delete state.failuresByContactId[contactId];
    },
    commandAccepted(state, action: PayloadAction<{ contactId: string; acceptedAtMs: number }>) {
      const contact = state.contacts.find(({ id }) => id === action.payload.contactId);
      if (contact !== undefined) {
        contact.testedAtMs = action.payload.acceptedAtMs;
      }
    },
    commandRejected(state, action: PayloadAction<{ contactId: string; failures: Timestamp[] }>) {
      state.failuresByContactId[action.payload.contactId] = action.payload.failures;
    },
    passphraseEntryRead(state, action: PayloadAction<PassphraseEntryStatus>) {
      state.passphraseEntryStatus = action.payload;
      state.wasPassphraseSet ||= action.payload === 'present';
      if (action.payload === 'absent') {
        clearCommandHistory(state);
      }
    },
    passphraseChanged(state) {
      state.passphraseEntryStatus = 'present';
      state.wasPassphraseSet = true;
      clearCommandHistory(state);
    },
  },
});

export const {
  commandAccepted,
  commandRejected,
  contactAdded,
  contactDeleted,
  contactEdited,
  passphraseChanged,
  passphraseEntryRead,
  smsLoaded,
} = smsSlice.actions;
