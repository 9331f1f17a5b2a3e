import { z } from 'zod';

import { SMS_COMMANDS } from '../../services/sms/smsCommand';

const commandFields = { contactLabel: z.string(), command: z.enum(SMS_COMMANDS) };

export const smsEventSchemas = [
  z.object({ kind: z.literal('smsCommandExecuted'), ...commandFields }),
  z.object({ kind: z.literal('smsCommandUnavailable'), ...commandFields }),
  /** The stored passphrase was absent or unreadable. */
  z.object({ kind: z.literal('smsCommandUnverified'), ...commandFields }),
  z.object({ kind: z.literal('smsPassphraseRejected'), ...commandFields }),
  z.object({ kind: z.literal('smsSenderLockedOut'), contactLabel: z.string() }),
  z.object({ kind: z.literal('smsReplyFailed'), contactLabel: z.string(), reply: z.string() }),
] as const;
