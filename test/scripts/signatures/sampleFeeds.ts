import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

const ECHAP_SAMPLE = `
- name: ShadowTrack
  type: stalkerware
  packages: [com.example.shadowtrack]
  certificates: [${'BA'.repeat(20)}, 61ED377E85D386A8DFEE6B864BD85B0BFAA5AF81]
  websites: [shadowtrack.example]
- name: Family Beacon
  type: watchware
  packages: [com.example.familybeacon, com.example.shadowtrack]
`;

const STIX_SAMPLE = JSON.stringify({
  objects: [
    { type: 'malware', name: 'Nightjar' },
    { type: 'indicator', pattern: "[app:id='com.example.nightjar']" },
    { type: 'indicator', pattern: `[app:cert.sha256 = '${'CD'.repeat(32)}']` },
    { type: 'indicator', pattern: "[domain-name:value='nightjar.example']" },
    { type: 'indicator', pattern: "[process:name='night.jar']" },
  ],
});

const PHISHING_SAMPLE = [
  '\ufefffirst.example',
  'Mixed-Case.example. \t',
  'www.prefixed.example',
  'bänk.example',
  'customer.weebly.com',
  'rare.example',
  'shared.example/phishing-page',
  '192.0.2.7',
  'pages.dev',
  'sites.google.com',
  'google.com',
  'pastebin.com',
  'www.mediafire.com',
  'popular.example',
].join('\r\n');

const EXODUS_SAMPLE = JSON.stringify({
  trackers: {
    1: { name: 'AdHarbor', code_signature: 'com.example.adharbor. | |.adharborsdk.' },
    2: { name: 'Network only', code_signature: '' },
    3: { name: 'Adjust SDK', code_signature: 'com.adjust.' },
  },
});

const SAMPLES_BY_EXTENSION = {
  '.yaml': ECHAP_SAMPLE,
  '.stix2': STIX_SAMPLE,
  '.txt': PHISHING_SAMPLE,
  '.gz': gzipSync('origin,rank\nhttps://www.popular.example,100000\nhttps://rare.example,500000\n'),
  '': EXODUS_SAMPLE,
};

/** Stands in for `fetch`, with a made-up feed in each publisher's format. */
export async function fetchSampleFeed(url) {
  return new Response(SAMPLES_BY_EXTENSION[path.extname(url)]);
}

/** Returns a function that gives the current test's own empty directory. */
export function setUpTemporaryDirectory() {
  let directory;
  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'lapwing-feeds-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));
  return () => directory;
}
