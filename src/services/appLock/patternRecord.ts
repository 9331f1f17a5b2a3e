import { z } from 'zod';

import { MIN_PATTERN_LENGTH, serializePattern, type Pattern } from './pattern';
import type { CorePorts } from '../../ports/corePorts';
import { readJsonEntry } from '../../utils/readJsonEntry';
import { createHashParameters, hashParametersSchema, hashSecret } from '../credential/secretHash';

type PatternPorts = Pick<CorePorts, 'cryptography' | 'keystore'>;

const recordSchema = z.object({
  version: z.literal(1),
  parameters: hashParametersSchema,
  hash: z.base64(),
});

type PatternRecord = z.infer<typeof recordSchema>;

function getEntryName(patternId: string): string {
  return `pattern.${patternId}`;
}

/** Stores the salted hash of `pattern` in the keystore, and resolves to its `patternId`. */
export async function writePatternRecord(
  { cryptography, keystore }: PatternPorts,
  pattern: Pattern,
): Promise<string> {
  if (pattern.length < MIN_PATTERN_LENGTH) {
    throw new RangeError(
      `pattern length ${pattern.length} is below MIN_PATTERN_LENGTH ${MIN_PATTERN_LENGTH}`,
    );
  }
  const patternId = cryptography.createUuid();
  const parameters = createHashParameters(cryptography);
  const { hash } = await hashSecret(cryptography, serializePattern(pattern), parameters);
  const record: PatternRecord = { version: 1, parameters, hash };
  await keystore.setEntry(getEntryName(patternId), JSON.stringify(record));
  return patternId;
}

/** Resolves to null when the keystore has lost the record. Rejects when it does not answer. */
export function readPatternRecord(
  { keystore }: PatternPorts,
  patternId: string,
): Promise<PatternRecord | null> {
  return readJsonEntry(keystore, getEntryName(patternId), recordSchema);
}

export function deletePatternRecord({ keystore }: PatternPorts, patternId: string): Promise<void> {
  return keystore.deleteEntry(getEntryName(patternId));
}

export async function verifyPattern(
  { cryptography }: PatternPorts,
  record: PatternRecord,
  pattern: Pattern,
): Promise<boolean> {
  const { hash } = await hashSecret(cryptography, serializePattern(pattern), record.parameters);
  return hash === record.hash;
}
