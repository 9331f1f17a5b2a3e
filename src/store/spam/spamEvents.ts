import { z } from 'zod';

import { BLOCK_CAUSES } from '../../services/spam/blockedItems';
import { SPAM_CHANNELS } from '../../services/spam/spamRules';

/** Events outlive the log's retention and are exported, so they hold no sender and no text. */
export const spamEventSchemas = [
  z.object({
    kind: z.literal('spamBlocked'),
    channel: z.enum(SPAM_CHANNELS),
    cause: z.enum(BLOCK_CAUSES),
  }),
] as const;
