import { passphraseChanged, passphraseEntryRead } from './smsSlice';
import { i18n } from '../../i18n';
import {
  findPassphraseError,
  readPassphrase,
  writePassphrase,
  type PassphraseError,
} from '../../services/sms/passphrase';
import { formatSmsCommand } from '../../services/sms/smsCommand';
import type { AppThunk } from '../types';

export type PassphraseSaveError = PassphraseError | 'writeFailed';

/** Resolves to null when there is none to read; `selectPassphraseStatus` then gives the reason. */
export function loadPassphrase(): AppThunk<Promise<string | null>> {
  return async (dispatch, _getState, { ports }) => {
    try {
      const passphrase = await readPassphrase(ports.keystore);
      dispatch(passphraseEntryRead(passphrase === null ? 'absent' : 'present'));
      return passphrase;
    } catch {
      dispatch(passphraseEntryRead('unreadable'));
      return null;
    }
  };
}

/** Resolves to the reason when `text` was not saved. */
export function savePassphrase(text: string): AppThunk<Promise<PassphraseSaveError | null>> {
  return async (dispatch, _getState, { ports }) => {
    const error = findPassphraseError(text);
    if (error !== null) {
      return error;
    }
    try {
      await writePassphrase(ports.keystore, text);
    } catch {
      return 'writeFailed';
    }
    dispatch(passphraseChanged());
    return null;
  };
}

/** Rejects when the share sheet cannot be opened. */
export function shareInstructions(passphrase: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { ports }) =>
    ports.textSharing.shareText(
      i18n.t('sms.instructions', {
        alarm: formatSmsCommand({ passphrase, command: 'ALARM' }),
        lock: formatSmsCommand({ passphrase, command: 'LOCK' }),
        stop: formatSmsCommand({ passphrase, command: 'STOP' }),
      }),
    );
}
