import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse as parseYaml } from 'yaml';
import { z } from 'zod';

import { describeError } from './feeds';
import { OWN_ENTRIES_DIRECTORY } from './paths';
import type { SignatureUpdate, Tracker } from '../../src/ports/signatures';
import { listVersionSchema, signatureSchema } from '../../src/services/signatures/signatureSchemas';

export interface Exclusions {
  sharedPlatforms: string[];
  testCertificates: string[];
}

const entrySchema = z
  .looseObject({ kind: z.string(), values: z.array(z.string()), report: z.url().optional() })
  .refine(({ kind, report }) => kind === 'permissionCombo' || report, 'report is required')
  .transform(({ values, ...entry }): unknown => values.map((value) => ({ ...entry, value })))
  .pipe(z.array(signatureSchema));
const signaturesSchema = z.object({
  listVersion: listVersionSchema,
  entries: z.array(entrySchema),
});
const trackersSchema = z.array(
  z.object({ name: z.string(), classPatterns: z.array(z.string()), report: z.url() }),
);
const groupsSchema = z
  .record(z.string(), z.array(z.string().toLowerCase()))
  .transform((groups) => Object.values(groups).flat());
const exclusionsSchema = z.object({
  sharedPlatforms: groupsSchema,
  testCertificates: groupsSchema,
});

function readYamlFile<Content>(fileName: string, schema: z.ZodType<Content>): Content {
  try {
    return schema.parse(
      parseYaml(readFileSync(path.join(OWN_ENTRIES_DIRECTORY, fileName), 'utf8')),
    );
  } catch (error) {
    throw new Error(`signatures/${fileName} is malformed: ${describeError(error)}`);
  }
}

export function readOwnSignatures(): SignatureUpdate {
  const { listVersion, entries } = readYamlFile('signatures.yaml', signaturesSchema);
  return { version: listVersion, items: entries.flat() };
}

export function readOwnTrackers(): Tracker[] {
  const trackers = readYamlFile('trackers.yaml', trackersSchema);
  return trackers.map(({ name, classPatterns }) => ({ name, classPatterns }));
}

export function readExclusions(): Exclusions {
  return readYamlFile('exclusions.yaml', exclusionsSchema);
}
