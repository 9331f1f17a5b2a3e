import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { SIGNATURE_FEEDS } from './feeds';

/** Rejects unless the build that wrote `manifestPath` merged every signature feed. */
export async function assertFeedsIncluded(manifestPath: string): Promise<void> {
  const manifest = existsSync(manifestPath) ? await readFile(manifestPath, 'utf8') : '[]';
  const feedPaths = z.array(z.string()).parse(JSON.parse(manifest));
  const missingFeeds = SIGNATURE_FEEDS.filter(({ filePath }) => !feedPaths.includes(filePath));
  if (missingFeeds.length > 0) {
    throw new Error(
      `The signature list lacks ${missingFeeds.length} of ${SIGNATURE_FEEDS.length} feeds, and a ` +
        'release needs all of them. Run "npm run signatures:update".',
    );
  }
}
