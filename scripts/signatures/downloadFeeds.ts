import { statSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ALL_FEEDS, describeError, parseFeed, type Feed } from './feeds';
import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';

/** Publishers limit their request rates, and every phone build starts with a download. */
const MAX_FEED_AGE_MS = 12 * HOUR_MS;
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

function isFileCurrent(filePath: string): boolean {
  const status = statSync(filePath, { throwIfNoEntry: false });
  return status !== undefined && Date.now() - status.mtimeMs < MAX_FEED_AGE_MS;
}

async function fetchFeed(feed: Feed<unknown>, fetchUrl: typeof fetch): Promise<Uint8Array> {
  try {
    const response = await fetchUrl(feed.url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    if (!response.ok) {
      throw new Error(`HTTP status ${response.status}`);
    }
    const bytes = new Uint8Array(await response.arrayBuffer());
    parseFeed(feed, bytes);
    return bytes;
  } catch (error) {
    throw new Error(`Download of ${feed.url} failed: ${describeError(error)}`);
  }
}

/** Resolves to the number of feeds saved. Writes nothing unless every download is valid. */
export async function downloadFeeds(
  outputDirectory: string,
  fetchUrl: typeof fetch,
): Promise<number> {
  const bytesByPath = new Map<string, Uint8Array>();
  for (const feed of ALL_FEEDS) {
    const filePath = path.join(outputDirectory, feed.filePath);
    if (!isFileCurrent(filePath)) {
      bytesByPath.set(filePath, await fetchFeed(feed, fetchUrl));
    }
  }
  for (const [filePath, bytes] of bytesByPath) {
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(`${filePath}.partial`, bytes);
    await rename(`${filePath}.partial`, filePath);
  }
  return bytesByPath.size;
}
