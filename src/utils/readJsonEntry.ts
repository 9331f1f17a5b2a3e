import type { ZodType } from 'zod';

import { parseJson } from './parseJson';
import type { Keystore } from '../ports/keystore';

/** Resolves to null when the entry is absent or does not match `schema`; rejects when the read fails. */
export async function readJsonEntry<Value>(
  keystore: Keystore,
  entryName: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const text = await keystore.getEntry(entryName);
  return text === null ? null : parseJson(text, schema);
}
