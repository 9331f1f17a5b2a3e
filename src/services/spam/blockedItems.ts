import { z } from 'zod';

import { getSpamKind, SPAM_KINDS } from './scamOutcome';
import { MAX_RULE_LENGTH, SPAM_CHANNELS, type IncomingMessage } from './spamRules';
import { WARNING_SIGNS } from './warningSigns';
import { DAY_MS } from '../../constants/time';
import { truncateText } from '../../utils/truncateText';
import { linkThreatSchema } from '../links/linkThreat';

const RETENTION_DAY_COUNT = 30;
export const MAX_BLOCKED_ITEM_COUNT = 1000;
const MAX_LOG_SIZE_BYTES = 480_000;
const MAX_BODY_LENGTH = 2000;

export const BLOCK_CAUSES = ['keyword', 'sender', ...SPAM_KINDS] as const;

const blockReasonSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['keyword', 'sender']), value: z.string() }),
  z.object({
    kind: z.literal('detection'),
    reasons: z.enum(WARNING_SIGNS).array(),
    linkThreats: linkThreatSchema.array(),
  }),
]);

export const blockedItemSchema = z.object({
  id: z.string(),
  channel: z.enum(SPAM_CHANNELS),
  sender: z.string(),
  body: z.string(),
  app: z.object({ packageName: z.string(), label: z.string() }).nullable(),
  reason: blockReasonSchema,
  blockedAtMs: z.number(),
  isRestored: z.boolean(),
  /** The size of the other fields as JSON. */
  sizeBytes: z.number(),
});

export type BlockReason = z.infer<typeof blockReasonSchema>;
export type BlockedItem = z.infer<typeof blockedItemSchema>;
export type BlockCause = (typeof BLOCK_CAUSES)[number];

export function getBlockCause(reason: BlockReason): BlockCause {
  return reason.kind === 'detection' ? getSpamKind(reason) : reason.kind;
}

function truncateMessage({ channel, sender, body, app }: IncomingMessage): IncomingMessage {
  return {
    channel,
    sender: truncateText(sender, MAX_RULE_LENGTH),
    body: truncateText(body, MAX_BODY_LENGTH),
    app: app && { ...app, label: truncateText(app.label, MAX_RULE_LENGTH) },
  };
}

export function createBlockedItem(
  message: IncomingMessage,
  fields: Pick<BlockedItem, 'id' | 'reason' | 'blockedAtMs'>,
): BlockedItem {
  const item = { ...fields, ...truncateMessage(message), isRestored: false };
  return { ...item, sizeBytes: new TextEncoder().encode(JSON.stringify(item)).length };
}

/** Returns the newest item that was made from `message`. */
export function findLoggedItem(
  items: readonly BlockedItem[],
  message: IncomingMessage,
): BlockedItem | undefined {
  const { sender, body, app } = truncateMessage(message);
  return items.find(
    (item) =>
      item.body === body && item.sender === sender && item.app?.packageName === app?.packageName,
  );
}

export function getExpiryTimeMs({ blockedAtMs }: BlockedItem): number {
  return blockedAtMs + RETENTION_DAY_COUNT * DAY_MS;
}

/** Returns the leading items that fit both the count and the size cap. */
export function capBlockedItems(items: BlockedItem[]): BlockedItem[] {
  let totalBytes = 0;
  const excessIndex = items.findIndex(({ sizeBytes }, index) => {
    totalBytes += sizeBytes;
    return index === MAX_BLOCKED_ITEM_COUNT || totalBytes > MAX_LOG_SIZE_BYTES;
  });
  return excessIndex === -1 ? items : items.slice(0, excessIndex);
}
