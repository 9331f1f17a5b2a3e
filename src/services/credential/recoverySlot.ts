import { base64 } from '@scure/base';
import { z } from 'zod';

import { formatRecoveryCode, RECOVERY_CODE_SIZE_BYTES } from './recoveryCode';
import {
  KEY_SIZE_BYTES,
  SALT_SIZE_BYTES,
  sealBytes,
  sealedBytesSchema,
  unsealBytes,
} from './sealedBytes';
import { DIRECTORIES } from '../../constants/directories';
import type { Ports } from '../../ports';
import type { Cryptography } from '../../ports/cryptography';
import { parseJson } from '../../utils/parseJson';

export const RECOVERY_SLOT_PATH = `${DIRECTORIES.keys}/recovery.json`;
const HKDF_INFO = 'lapwing recovery slot';

const recoverySlotSchema = z.object({
  version: z.literal(1),
  salt: z.base64(),
  /** `masterKey` under the key derived from the code. */
  wrappedKey: sealedBytesSchema,
  /** The code under `masterKey`, so that the owner can view it again. */
  sealedCode: sealedBytesSchema,
});

export type RecoverySlot = z.infer<typeof recoverySlotSchema>;

type SlotPorts = Pick<Ports, 'cryptography' | 'privateFiles'>;

function deriveWrappingKey(
  cryptography: Cryptography,
  code: Uint8Array,
  salt: Uint8Array,
): Promise<Uint8Array> {
  const info = new TextEncoder().encode(HKDF_INFO);
  return cryptography.deriveHkdfKey(code, { salt, info, outputLength: KEY_SIZE_BYTES });
}

/** Returns null when `bytes` is not a recovery slot. */
export function parseRecoverySlot(bytes: Uint8Array): RecoverySlot | null {
  return parseJson(new TextDecoder().decode(bytes), recoverySlotSchema);
}

/** Resolves to null when the file is absent or malformed; rejects when it cannot be read. */
export async function readRecoverySlot({ privateFiles }: SlotPorts): Promise<RecoverySlot | null> {
  const bytes = await privateFiles.readFile(RECOVERY_SLOT_PATH);
  return bytes && parseRecoverySlot(bytes);
}

/** Replaces the slot with one for a new random code, and resolves to the formatted code. */
export async function writeRecoverySlot(
  { cryptography, privateFiles }: SlotPorts,
  masterKey: Uint8Array,
): Promise<string> {
  const code = cryptography.getRandomBytes(RECOVERY_CODE_SIZE_BYTES);
  const salt = cryptography.getRandomBytes(SALT_SIZE_BYTES);
  const wrappingKey = await deriveWrappingKey(cryptography, code, salt);
  const slot: RecoverySlot = {
    version: 1,
    salt: base64.encode(salt),
    wrappedKey: await sealBytes(cryptography, wrappingKey, masterKey),
    sealedCode: await sealBytes(cryptography, masterKey, code),
  };
  await privateFiles.replaceFile(
    RECOVERY_SLOT_PATH,
    new TextEncoder().encode(JSON.stringify(slot)),
  );
  return formatRecoveryCode(code);
}

/** Resolves to `masterKey`; to null when `code` is wrong. */
export async function openRecoverySlot(
  cryptography: Cryptography,
  slot: RecoverySlot,
  code: Uint8Array,
): Promise<Uint8Array | null> {
  const wrappingKey = await deriveWrappingKey(cryptography, code, base64.decode(slot.salt));
  return unsealBytes(cryptography, wrappingKey, slot.wrappedKey);
}

/** Resolves to the formatted code; to null unless that code opens the stored slot. */
export async function readRecoveryCode(
  ports: SlotPorts,
  masterKey: Uint8Array,
): Promise<string | null> {
  const slot = await readRecoverySlot(ports);
  const code = slot && (await unsealBytes(ports.cryptography, masterKey, slot.sealedCode));
  if (slot === null || code === null) {
    return null;
  }
  const recoveredKey = await openRecoverySlot(ports.cryptography, slot, code);
  return recoveredKey && formatRecoveryCode(code);
}
