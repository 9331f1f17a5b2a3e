import { isIP } from 'node:net';
import { domainToASCII } from 'node:url';

import { parse as parseCsv } from 'csv-parse/sync';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';

import type { Signature, Tracker } from '../../src/ports/signatures';
import { hasValidValue } from '../../src/services/signatures/signatureSchemas';

const MAX_POPULAR_RANK = 100_000;

const STIX_KINDS: Partial<Record<string, Signature['kind']>> = {
  'app:cert.md5': 'certificate',
  'app:cert.sha1': 'certificate',
  'app:cert.sha256': 'certificate',
  'app:id': 'package',
  'domain-name:value': 'domain',
};

const echapSchema = z.array(
  z.object({
    name: z.string(),
    type: z.enum(['stalkerware', 'watchware']),
    packages: z.array(z.string()).nullish(),
    certificates: z.array(z.string()).nullish(),
  }),
);
const stixSchema = z.object({
  objects: z.array(
    z.object({ type: z.string(), name: z.string().optional(), pattern: z.string().optional() }),
  ),
});
const exodusSchema = z.object({
  trackers: z.record(
    z.string(),
    z.object({ name: z.string().trim().min(1), code_signature: z.string() }),
  ),
});
const originsSchema = z.array(z.object({ origin: z.url(), rank: z.coerce.number().positive() }));

type Threat = Pick<Signature, 'name' | 'category' | 'severity'>;

/** Removes `www.`, which address bars hide. Returns an empty string for an IP address. */
function normalizeHost(text: string): string {
  const host = /[/?#\\]/.test(text) ? '' : domainToASCII(text).replace(/^www\.|\.$/g, '');
  return isIP(host) === 0 ? host : '';
}

function normalizeValue(kind: Signature['kind'], text: string): string {
  if (kind === 'certificate') {
    return text.replaceAll(':', '').toLowerCase();
  }
  return kind === 'domain' ? normalizeHost(text) : text;
}

/** Skips malformed values, of which the phishing feed always has some. */
function createSignatures(threat: Threat, kind: Signature['kind'], texts: string[]): Signature[] {
  return texts
    .map((text) => ({ kind, value: normalizeValue(kind, text.trim()), ...threat }))
    .filter(hasValidValue);
}

/** Leaves out vendors' websites: a visit to one says nothing about the phone. */
export function parseEchapFeed(text: string): Signature[] {
  return echapSchema.parse(parseYaml(text)).flatMap(({ name, type, packages, certificates }) => {
    const threat: Threat =
      type === 'stalkerware'
        ? { name, category: 'stalkerware', severity: 3 }
        : { name, category: 'monitoring', severity: 2 };
    return [
      ...createSignatures(threat, 'package', packages ?? []),
      ...createSignatures(threat, 'certificate', certificates ?? []),
    ];
  });
}

export function parseStixFeed(text: string): Signature[] {
  const { objects } = stixSchema.parse(JSON.parse(text));
  const name = objects.find(({ type }) => type === 'malware')?.name;
  if (name === undefined) {
    throw new Error('objects has no named item of type "malware"');
  }
  return objects.flatMap(({ pattern = '' }) => {
    const [, key = '', value = ''] = /^\[\s*(\S+?)\s*=\s*'([^']*)'\s*\]$/.exec(pattern) ?? [];
    const kind = STIX_KINDS[key];
    return kind ? createSignatures({ name, category: 'spyware', severity: 3 }, kind, [value]) : [];
  });
}

export function parsePhishingFeed(text: string): Signature[] {
  const threat: Threat = { name: 'Phishing', category: 'phishing', severity: 3 };
  return createSignatures(threat, 'domain', text.split(/[\r\n]+/));
}

export function parseExodusFeed(text: string): Tracker[] {
  return Object.values(exodusSchema.parse(JSON.parse(text)).trackers)
    .map(({ name, code_signature }) => ({
      name,
      classPatterns: code_signature
        .split('|')
        .map((pattern) => pattern.trim())
        .filter((pattern) => /\.\w/.test(pattern)),
    }))
    .filter(({ classPatterns }) => classPatterns.length > 0);
}

export function parsePopularHosts(text: string): string[] {
  return originsSchema
    .parse(parseCsv(text, { columns: true, skip_empty_lines: true, trim: true }))
    .filter(({ rank }) => rank <= MAX_POPULAR_RANK)
    .map(({ origin }) => new URL(origin).hostname);
}
