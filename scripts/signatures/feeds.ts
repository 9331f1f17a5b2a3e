import { gunzipSync } from 'node:zlib';

import { z } from 'zod';

import {
  parseEchapFeed,
  parseExodusFeed,
  parsePhishingFeed,
  parsePopularHosts,
  parseStixFeed,
} from './feedParsers';
import type { Signature } from '../../src/ports/signatures';

export interface Feed<Entry> {
  /** Relative to the feeds directory. */
  filePath: string;
  url: string;
  parseText: (text: string) => Entry[];
}

const GITHUB_URL = 'https://raw.githubusercontent.com';

const MVT_PATHS = [
  '2022-06-23_rcs_lab/rcs.stix2',
  '2023-04-11_quadream/kingspawn.stix2',
  '2023-06_01_operation_triangulation/operation_triangulation.stix2',
  '2023-07-25_wyrmspy_dragonegg/wyrmspy_dragonegg.stix2',
  '2024-12-25_eaglemsgspy/eaglemsgspy.stix2',
  '2026-03-03_coruna_cryptowaters/coruna.stix2',
  '2026-03-30_darksword/darksword.stix2',
  '2026-04-09_sio_spyrtacus/spyrtacus.stix2',
  '2026-04-23_ips_morpheus/morpheus.stix2',
  '2026-05-26_btmob/btmob.stix2',
  '2026-12-03_robco_ultramob/ultramob.stix2',
  'ResidentBat/residentbat.stix2',
  'candiru/candiru.stix2',
  'cellebrite/cellebrite.stix2',
  'intellexa_predator/predator.stix2',
];

const AMNESTY_PATHS = [
  '2021-07-18_nso/pegasus.stix2',
  '2021-12-16_cytrox/cytrox.stix2',
  '2023-03-29_android_campaign/malware.stix2',
  '2024-05-02_wintego_helios/wintego_helios.stix2',
  '2024-12-16_serbia_novispy/novispy.stix2',
];

function createStixFeeds(branchPath: string, remotePaths: string[]): Feed<Signature>[] {
  return remotePaths.map((remotePath) => ({
    filePath: remotePath.replace(/^[^/]+/, 'stix2'),
    url: `${GITHUB_URL}/${branchPath}/${remotePath}`,
    parseText: parseStixFeed,
  }));
}

export const SIGNATURE_FEEDS: Feed<Signature>[] = [
  ...['ioc.yaml', 'watchware.yaml'].map((filePath) => ({
    filePath,
    url: `${GITHUB_URL}/AssoEchap/stalkerware-indicators/master/${filePath}`,
    parseText: parseEchapFeed,
  })),
  ...createStixFeeds('mvt-project/mvt-indicators/main', MVT_PATHS),
  ...createStixFeeds('AmnestyTech/investigations/master', AMNESTY_PATHS),
  {
    filePath: 'phishing-domains-ACTIVE.txt',
    url: 'https://phish.co.za/latest/phishing-domains-ACTIVE.txt',
    parseText: parsePhishingFeed,
  },
];

export const TRACKER_FEED = {
  filePath: 'exodus_trackers.json',
  url: 'https://reports.exodus-privacy.eu.org/api/trackers',
  parseText: parseExodusFeed,
};

export const POPULAR_HOST_FEED = {
  filePath: 'current.csv.gz',
  url: `${GITHUB_URL}/zakird/crux-top-lists/main/data/global/current.csv.gz`,
  parseText: parsePopularHosts,
};

export const ALL_FEEDS: Feed<unknown>[] = [...SIGNATURE_FEEDS, TRACKER_FEED, POPULAR_HOST_FEED];

export function describeError(error: unknown): string {
  if (error instanceof z.ZodError) {
    return z.prettifyError({ issues: error.issues.slice(0, 1) });
  }
  return error instanceof Error ? error.message : String(error);
}

/** Throws when `bytes` are malformed or hold no entry, as a server's error page would. */
export function parseFeed<Entry>(feed: Feed<Entry>, bytes: Uint8Array): Entry[] {
  let entries: Entry[];
  try {
    const content = feed.filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes;
    entries = feed.parseText(new TextDecoder().decode(content));
  } catch (error) {
    throw new Error(`Feed ${feed.filePath} is malformed: ${describeError(error)}`);
  }
  if (entries.length === 0) {
    throw new Error(`Feed ${feed.filePath} has no valid entry when read as UTF-8`);
  }
  return entries;
}
