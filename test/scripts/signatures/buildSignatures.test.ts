import { rmSync, utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { fetchSampleFeed, setUpTemporaryDirectory } from './sampleFeeds';
import { buildSignatures } from '../../../scripts/signatures/buildSignatures';
import { downloadFeeds } from '../../../scripts/signatures/downloadFeeds';
import { assertFeedsIncluded } from '../../../scripts/signatures/releaseCheck';
import { createTrackerMatcher } from '../../../src/services/scan/trackerMatcher';
import { findListedDomain } from '../../../src/services/signatures/domainLookup';
import { FAKE_SIGNATURES } from '../../fakes/fakeSignatures';

const getDirectory = setUpTemporaryDirectory();

beforeEach(() => downloadFeeds(getDirectory(), fetchSampleFeed));

function buildList() {
  return buildSignatures(getDirectory()).signatureList;
}

it.each([
  'first.example',
  'mixed-case.example',
  'prefixed.example',
  'xn--bnk-qla.example',
  'customer.weebly.com',
  'rare.example',
  'nightjar.example',
])('lists the domain %s', (host) => {
  expect(findListedDomain(buildList(), host)?.domain).toBe(host);
});

it.each([
  ['a public suffix', 'pages.dev'],
  ['a shared platform', 'sites.google.com'],
  ['a paste site', 'pastebin.com'],
  ['a file host', 'mediafire.com'],
  ['the parent of a shared platform', 'google.com'],
  ['the parent of a popular host', 'popular.example'],
  ['the host of a single listed page', 'shared.example'],
  ['an IP address', '192.0.2.7'],
  ['a stalkerware vendor’s website', 'shadowtrack.example'],
])('does not list %s', (_description, host) => {
  expect(findListedDomain(buildList(), host)).toBeNull();
});

it.each([
  ['com.example.shadowtrack', 3],
  ['com.example.familybeacon', 2],
  ['com.example.nightjar', 3],
  ['ba'.repeat(20), 3],
  ['cd'.repeat(32), 3],
  ['/.well-known/acme-challenge/', 3],
])('lists %s once, with severity %i', (value, severity) => {
  expect(buildList().signatures.filter((signature) => signature.value === value)).toMatchObject([
    { severity },
  ]);
});

it('does not list a public test certificate', () => {
  expect(JSON.stringify(buildList())).not.toMatch(/61ed377e/i);
});

it('skips empty tracker patterns', () => {
  expect(buildSignatures(getDirectory()).trackers.items).toContainEqual({
    name: 'AdHarbor',
    classPatterns: ['com.example.adharbor.', '.adharborsdk.'],
  });
});

it.each([
  ['only the project lists', 'com.appsflyer.Receiver', ['AppsFlyer']],
  ['the feed lists under another name', 'com.adjust.sdk.Receiver', ['Adjust SDK']],
])('reports once a tracker that %s', (_description, className, expectedNames) => {
  const findTrackers = createTrackerMatcher(buildSignatures(getDirectory()).trackers.items);

  expect(findTrackers([className])).toEqual(expectedNames);
});

it('dates the list by its oldest feed', () => {
  const downloadedAt = new Date(2020, 9, 14, 12);
  utimesSync(path.join(getDirectory(), 'ioc.yaml'), downloadedAt, downloadedAt);

  expect(buildList().listVersion).toBe(20201014);
});

it('names a missing feed', () => {
  rmSync(path.join(getDirectory(), 'current.csv.gz'));

  expect(buildList).toThrow('current.csv.gz does not exist');
});

it('names a malformed feed', () => {
  writeFileSync(path.join(getDirectory(), 'ioc.yaml'), '- name: NoType');

  expect(buildList).toThrow('ioc.yaml is malformed');
});

it('ships the permission combinations that the other tests use', () => {
  const isCombination = ({ kind }) => kind === 'permissionCombo';

  expect(buildSignatures(null).signatureList.signatures.filter(isCombination)).toEqual(
    FAKE_SIGNATURES.filter(isCombination),
  );
});

describe('the release check', () => {
  function checkBuild(feedsDirectory) {
    const manifestPath = path.join(getDirectory(), 'feeds.json');
    writeFileSync(manifestPath, JSON.stringify(buildSignatures(feedsDirectory).feedPaths));
    return assertFeedsIncluded(manifestPath);
  }

  it('accepts a build with the feeds', async () => {
    await expect(checkBuild(getDirectory())).resolves.toBeUndefined();
  });

  it('refuses a build without the feeds', async () => {
    await expect(checkBuild(null)).rejects.toThrow('npm run signatures:update');
  });

  it('refuses when nothing was built', async () => {
    await expect(assertFeedsIncluded(path.join(getDirectory(), 'feeds.json'))).rejects.toThrow(
      'lacks',
    );
  });
});
