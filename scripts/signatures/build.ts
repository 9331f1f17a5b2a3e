import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildSignatures } from './buildSignatures';
import { DEFAULT_FEEDS_DIRECTORY, FEED_MANIFEST_PATH, OUTPUT_DIRECTORY } from './paths';
import { runCommand } from '../measurement/scriptRunner';

runCommand(async (args) => {
  const { values } = parseArgs({ args, options: { feeds: { type: 'string' } } });
  const downloadDirectory = existsSync(DEFAULT_FEEDS_DIRECTORY) ? DEFAULT_FEEDS_DIRECTORY : null;
  const { signatureList, trackers, feedPaths } = buildSignatures(values.feeds ?? downloadDirectory);

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  // The manifest is absent until the end, so that an interrupted build cannot be released.
  await rm(FEED_MANIFEST_PATH, { force: true });
  await writeFile(path.join(OUTPUT_DIRECTORY, 'signatures.json'), JSON.stringify(signatureList));
  await writeFile(path.join(OUTPUT_DIRECTORY, 'trackers.json'), JSON.stringify(trackers));
  await writeFile(FEED_MANIFEST_PATH, JSON.stringify(feedPaths));
  console.log(
    `Built signature list ${signatureList.listVersion}: ${signatureList.entryCount} entries, ` +
      `${trackers.items.length} trackers, ${feedPaths.length} signature feeds`,
  );
});
