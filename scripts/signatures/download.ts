import { downloadFeeds } from './downloadFeeds';
import { DEFAULT_FEEDS_DIRECTORY } from './paths';
import { runCommand } from '../measurement/scriptRunner';

runCommand(async () => {
  const feedCount = await downloadFeeds(DEFAULT_FEEDS_DIRECTORY, fetch);
  console.log(`Downloaded ${feedCount} feeds; ${DEFAULT_FEEDS_DIRECTORY} is current`);
});
