import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { format } from 'date-fns/format';
import { getPublicSuffix } from 'tldts';

import { parseFeed, POPULAR_HOST_FEED, SIGNATURE_FEEDS, TRACKER_FEED, type Feed } from './feeds';
import { readExclusions, readOwnSignatures, readOwnTrackers } from './ownEntries';
import type { Signature, SignatureList, Tracker, TrackerList } from '../../src/ports/signatures';
import { compileSignatureList } from '../../src/services/signatures/compileSignatureList';
import { listHostSuffixes } from '../../src/services/signatures/domainLookup';

const EXODUS_ATTRIBUTION =
  'Derived from the Exodus Privacy tracker database. Open Database License 1.0: https://opendatacommons.org/licenses/odbl/1-0/';

export interface SignatureBuild {
  signatureList: SignatureList;
  trackers: TrackerList;
  /** The `filePath` of each signature feed that was merged. */
  feedPaths: string[];
}

/** A listed domain also blocks its subdomains, so the parents of a protected host go too. */
function removeFalseEntries(signatures: Signature[], popularHosts: string[]): Signature[] {
  const { sharedPlatforms, testCertificates } = readExclusions();
  const protectedHosts = new Set([...sharedPlatforms, ...popularHosts].flatMap(listHostSuffixes));
  return signatures.filter(({ kind, value }) => {
    if (kind !== 'domain') {
      return !testCertificates.includes(value);
    }
    const publicSuffix = getPublicSuffix(value, { allowPrivateDomains: true });
    return value !== publicSuffix && !protectedHosts.has(value);
  });
}

/** Leaves out an own tracker whose classes the feed covers, which would count twice. */
function mergeTrackers(feedTrackers: Tracker[], ownTrackers: Tracker[]): Tracker[] {
  const feedPatterns = feedTrackers.flatMap(({ classPatterns }) => classPatterns);
  const isInFeed = (pattern: string): boolean =>
    feedPatterns.some((other) => other.startsWith(pattern) || pattern.includes(other));
  const newTrackers = ownTrackers.filter(({ classPatterns }) => !classPatterns.some(isInFeed));
  return [...feedTrackers, ...newTrackers];
}

function readFeed<Entry>(feedsDirectory: string, feed: Feed<Entry>): Entry[] {
  const filePath = path.join(feedsDirectory, feed.filePath);
  if (!existsSync(filePath)) {
    throw new Error(`Feed ${filePath} does not exist. Run "npm run signatures:download".`);
  }
  return parseFeed(feed, readFileSync(filePath));
}

/** The list is only as current as its oldest download. */
function getFeedsVersion(feedsDirectory: string): number {
  const modifiedTimesMs = SIGNATURE_FEEDS.map(
    ({ filePath }) => statSync(path.join(feedsDirectory, filePath)).mtimeMs,
  );
  return Number(format(Math.min(...modifiedTimesMs), 'yyyyMMdd'));
}

/** Merges the project's entries with every feed in `feedsDirectory`; with none when it is null. */
export function buildSignatures(feedsDirectory: string | null): SignatureBuild {
  const own = readOwnSignatures();
  if (feedsDirectory === null) {
    return {
      signatureList: compileSignatureList({ ...own, items: removeFalseEntries(own.items, []) }),
      trackers: { attribution: 'Lapwing', items: readOwnTrackers() },
      feedPaths: [],
    };
  }
  const feedItems = SIGNATURE_FEEDS.flatMap((feed) => readFeed(feedsDirectory, feed));
  const popularHosts = readFeed(feedsDirectory, POPULAR_HOST_FEED);
  return {
    signatureList: compileSignatureList({
      version: getFeedsVersion(feedsDirectory),
      items: removeFalseEntries([...own.items, ...feedItems], popularHosts),
    }),
    trackers: {
      attribution: EXODUS_ATTRIBUTION,
      items: mergeTrackers(readFeed(feedsDirectory, TRACKER_FEED), readOwnTrackers()),
    },
    feedPaths: SIGNATURE_FEEDS.map(({ filePath }) => filePath),
  };
}
