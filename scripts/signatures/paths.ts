import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

export const OWN_ENTRIES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'signatures');
export const DEFAULT_FEEDS_DIRECTORY = path.join(OWN_ENTRIES_DIRECTORY, 'feeds');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/generated');
/** Lists the feeds in the latest build. It is not bundled. */
export const FEED_MANIFEST_PATH = path.join(OUTPUT_DIRECTORY, 'feeds.json');
