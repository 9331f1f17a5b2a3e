import { z } from 'zod';

import { normalizeTypedText } from './typedText';
import type { Keystore } from '../../ports/keystore';
import { readJsonEntry } from '../../utils/readJsonEntry';

export const MIN_PASSPHRASE_LENGTH = 6;
export const MAX_PASSPHRASE_LENGTH = 20;

const ENTRY_NAME = 'smsPassphrase';

const entrySchema = z.object({ version: z.literal(1), passphrase: z.string() });

export type PassphraseError = 'tooShort' | 'tooLong' | 'hasSpace';

/** Also reverts smart punctuation, which the sender's keyboard applies unasked. Case is kept. */
function normalizePassphrase(text: string): string {
  return normalizeTypedText(text)
    .replace(/[‘’‚]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .replace(/\u2014/g, '--')
    .replace(/[\u2010-\u2013]/g, '-');
}

export function findPassphraseError(text: string): PassphraseError | null {
  const passphrase = normalizePassphrase(text);
  const characterCount = [...passphrase].length;
  if (/\s/.test(passphrase)) {
    return 'hasSpace';
  }
  if (characterCount < MIN_PASSPHRASE_LENGTH) {
    return 'tooShort';
  }
  return characterCount > MAX_PASSPHRASE_LENGTH ? 'tooLong' : null;
}

export function isSamePassphrase(left: string, right: string): boolean {
  return normalizePassphrase(left) === normalizePassphrase(right);
}

/** Resolves to null when the keystore has no usable entry, and rejects when the read fails. */
export async function readPassphrase(keystore: Keystore): Promise<string | null> {
  const entry = await readJsonEntry(keystore, ENTRY_NAME, entrySchema);
  return entry?.passphrase ?? null;
}

export function writePassphrase(keystore: Keystore, text: string): Promise<void> {
  const entry = { version: 1, passphrase: normalizePassphrase(text) };
  return keystore.setEntry(ENTRY_NAME, JSON.stringify(entry));
}
