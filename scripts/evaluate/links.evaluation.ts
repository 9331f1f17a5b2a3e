import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { createUrlChecker, type UrlChecker } from '../../src/services/links/urlChecker';
import { parseWebAddress } from '../../src/services/links/webAddress';
import { printRate, type Target } from '../measurement/printFigure';
import { readTable } from '../measurement/readTable';
import { buildSignatures } from '../signatures/buildSignatures';

const LOOKALIKE_CATEGORIES = ['brand_skeleton', 'ascii_skeleton'];
const NEVER_WARNED_HOSTS = ['sites.google.com', 'bit.ly', 'amazon.ie'];
const FEED_SAMPLE_INTERVAL = 10;

const hostRowSchema = z.object({ host: z.string(), category: z.string().default('') });
const urlCaseSchema = z.object({
  input: z.string(),
  base: z.string().nullable(),
  protocol: z.enum(['http:', 'https:']),
  hostname: z.string(),
});

/** The rules are written against the other half only. */
function isHeldOut(host: string): boolean {
  return createHash('sha256').update(host).digest().readUInt8() % 2 === 1;
}

function printWarningRate(
  label: string,
  checker: UrlChecker,
  hosts: string[],
  target?: Target,
): void {
  printRate(label, hosts.filter((host) => checker.findThreat(host)).length, hosts.length, target);
}

function printSplitRates(
  label: string,
  checker: UrlChecker,
  hosts: string[],
  target?: Target,
): void {
  printWarningRate(label, checker, hosts, target);
  printWarningRate('  held-out half', checker, hosts.filter(isHeldOut));
}

function evaluateHostExtraction(filePath: string): void {
  const cases = z
    .array(z.unknown())
    .parse(JSON.parse(readFileSync(filePath, 'utf8')))
    .flatMap((entry) => urlCaseSchema.safeParse(entry).data ?? [])
    .filter(({ input, base }) => base === null || /^[\0- ]*https?:[/\\]{2}/i.test(input))
    .map(({ input, hostname }) => ({ input, expectedHost: hostname.replace(/(.)\.$/, '$1') }));
  const matches = cases.filter(
    ({ input, expectedHost }) => parseWebAddress(input)?.host === expectedHost,
  );
  printRate('Same host as a browser', matches.length, cases.length, { atLeast: 100 });
}

export default function evaluateUrlChecker(dataDirectory: string): void {
  const getPath = (fileName: string): string => path.join(dataDirectory, 'links', fileName);
  const readHosts = (fileName: string, categories = ['']): string[] =>
    readTable(getPath(fileName), hostRowSchema)
      .filter(({ category }) => categories.includes(category))
      .map(({ host }) => host);
  const topSites = readTable(getPath('top_sites.tsv'), z.object({ domain: z.string() })).map(
    ({ domain }) => domain,
  );
  const { signatureList } = buildSignatures(path.join(dataDirectory, 'feeds'));
  const fullChecker = createUrlChecker({ signatureList, allowedDomains: [] });
  const ruleChecker = createUrlChecker({
    signatureList: { ...signatureList, phishingDomains: '', spywareDomains: '' },
    allowedDomains: [],
  });

  const lookalikes = readHosts('phishing_idns.tsv', LOOKALIKE_CATEGORIES);
  printSplitRates('No list: look-alike IDNs', ruleChecker, lookalikes, { atLeast: 90 });
  for (const category of LOOKALIKE_CATEGORIES) {
    const hosts = readHosts('phishing_idns.tsv', [category]);
    printSplitRates(`No list: ${category} IDNs`, ruleChecker, hosts);
  }
  printSplitRates('No list: legitimate IDNs', ruleChecker, readHosts('legitimate_idns.tsv'), {
    atMost: 1,
  });
  const feedSample = signatureList.phishingDomains
    .split('\n')
    .filter((_, index) => index % FEED_SAMPLE_INTERVAL === 0);
  printSplitRates('No list: phishing feed sample', ruleChecker, feedSample);

  printSplitRates('Full list: popular hosts', fullChecker, readHosts('popular_hosts.tsv'), {
    atMost: 0.1,
  });
  printSplitRates('Full list: top sites', fullChecker, topSites, { atMost: 0.1 });
  printWarningRate('Full list: hosts that must never warn', fullChecker, NEVER_WARNED_HOSTS, {
    atMost: 0,
  });
  evaluateHostExtraction(getPath('urltestdata.json'));
}
