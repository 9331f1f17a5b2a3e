import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import {
  SIGNATURE_KINDS,
  THREAT_CATEGORIES,
  type Signature,
  type SignatureList,
  type SignatureUpdate,
} from '../../ports/signatures';

const MAX_VALUE_LENGTH = 255;
const MAX_NAME_LENGTH = 80;

const VALUE_FORMATS: Record<Signature['kind'], RegExp> = {
  package: /^[A-Za-z]\w*(\.\w+)+$/,
  certificate: /^([0-9a-f]{32}|[0-9a-f]{40}|[0-9a-f]{64})$/,
  permissionCombo: /^[A-Z_]+([+|][A-Z_]+)+$/,
  domain: /^[a-z0-9_-]+(\.[a-z0-9_-]+)+$/,
  // Shorter literal text would match ordinary addresses.
  urlPattern: /[^*]{6}/,
};

export function hasValidValue({ kind, value }: Pick<Signature, 'kind' | 'value'>): boolean {
  return value.length <= MAX_VALUE_LENGTH && VALUE_FORMATS[kind].test(value);
}

/** Returns local midnight of the date that `listVersion` encodes; NaN when it encodes none. */
export function getListDateMs(listVersion: number): number {
  const digits = String(listVersion);
  return /^\d{8}$/.test(digits) ? parseISO(digits).getTime() : NaN;
}

export const listVersionSchema = z
  .int()
  .refine((version) => !Number.isNaN(getListDateMs(version)), 'Expected a date as YYYYMMDD');

export const signatureSchema = z
  .object({
    kind: z.enum(SIGNATURE_KINDS),
    value: z.string(),
    severity: z.literal([1, 2, 3]),
    category: z.enum(THREAT_CATEGORIES),
    name: z.string().min(1).max(MAX_NAME_LENGTH),
  })
  .refine(
    hasValidValue,
    'value does not have the format of its kind',
  ) satisfies z.ZodType<Signature>;

export const signatureUpdateSchema = z.object({
  version: listVersionSchema,
  items: z.array(signatureSchema).min(1),
}) satisfies z.ZodType<SignatureUpdate>;

export const signatureListSchema = z.object({
  listVersion: listVersionSchema,
  entryCount: z.int().positive(),
  signatures: z.array(signatureSchema),
  phishingDomains: z.string(),
  spywareDomains: z.string(),
}) satisfies z.ZodType<SignatureList>;
