import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { SIGNATURE_FEEDS } from './feeds';

/** Counts the signature feeds that the build which wrote `manifestPath` did not merge. */
export async function countMissingFeeds(manifestPath: string): Promise<number> {
  const manifest = existsSync(manifestPath) ? await readFile(manifestPath, 'utf8') : '[]';
  const feedPaths = z.array(z.string()).parse(JSON.parse(manifest));
  return SIGNATURE_FEEDS.filter(({ filePath }) => !feedPaths.includes(filePath)).length;
}

export async function assertFeedsIncluded(manifestPath: string): Promise<void> {
  const missingCount = await countMissingFeeds(manifestPath);
  if (missingCount > 0) {
    throw new Error(
      `The signature list lacks ${missingCount} of ${SIGNATURE_FEEDS.length} feeds, and a ` +
        'release needs all of them. Run "npm run signatures:update".',
    );
  }
}
