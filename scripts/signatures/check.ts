import { FEED_MANIFEST_PATH } from './paths';
import { assertFeedsIncluded } from './releaseCheck';
import { runCommand } from '../measurement/scriptRunner';

runCommand(() => assertFeedsIncluded(FEED_MANIFEST_PATH));
