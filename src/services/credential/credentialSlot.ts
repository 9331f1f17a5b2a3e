import { z } from 'zod';

import { CREDENTIAL_METHODS, isValidCredential, type Credential } from './credentialRules';
import { sealBytes, sealedBytesSchema, unsealBytes } from './sealedBytes';
import { createHashParameters, hashParametersSchema, hashSecret } from './secretHash';
import type { Ports } from '../../ports';
import { readJsonEntry } from '../../utils/readJsonEntry';

const ENTRY_NAME = 'credential';

const credentialRecordSchema = z.object({
  version: z.literal(1),
  method: z.enum(CREDENTIAL_METHODS),
  scrypt: hashParametersSchema,
  hash: z.base64(),
  wrappedKey: sealedBytesSchema,
});

export type CredentialRecord = z.infer<typeof credentialRecordSchema>;

type SlotPorts = Pick<Ports, 'cryptography' | 'keystore'>;

/** Resolves to null when the keystore has no usable record; rejects when it cannot be read. */
export function readCredentialRecord({ keystore }: SlotPorts): Promise<CredentialRecord | null> {
  return readJsonEntry(keystore, ENTRY_NAME, credentialRecordSchema);
}

/** Sets or changes the credential in one write, so that exactly one credential works at any time. */
export async function writeCredentialSlot(
  { cryptography, keystore }: SlotPorts,
  credential: Credential,
  masterKey: Uint8Array,
): Promise<void> {
  if (!isValidCredential(credential)) {
    throw new RangeError(`credential.secret is not valid for method ${credential.method}`);
  }
  const scrypt = createHashParameters(cryptography);
  const { hash, wrappingKey } = await hashSecret(cryptography, credential.secret, scrypt);
  const wrappedKey = await sealBytes(cryptography, wrappingKey, masterKey);
  const record: CredentialRecord = {
    version: 1,
    method: credential.method,
    scrypt,
    hash,
    wrappedKey,
  };
  await keystore.setEntry(ENTRY_NAME, JSON.stringify(record));
}

/** Resolves to `masterKey`; to null when `secret` is wrong. Rejects when there is no record. */
export async function openCredentialSlot(
  ports: SlotPorts,
  secret: string,
): Promise<Uint8Array | null> {
  const record = await readCredentialRecord(ports);
  if (record === null) {
    throw new Error(`Keystore entry ${ENTRY_NAME} is absent or malformed`);
  }
  const { hash, wrappingKey } = await hashSecret(ports.cryptography, secret, record.scrypt);
  return hash === record.hash
    ? unsealBytes(ports.cryptography, wrappingKey, record.wrappedKey)
    : null;
}
