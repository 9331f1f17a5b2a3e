import { z } from 'zod';

import { coreEventSchemas } from './coreEvents';
import { appLockEventSchemas } from '../appLock/appLockEvents';
import { batteryEventSchemas } from '../battery/batteryEvents';
import { hardwareEventSchemas } from '../hardware/hardwareEvents';
import { intruderEventSchemas } from '../intruders/intruderEvents';
import { linkEventSchemas } from '../links/linkEvents';
import { protectionEventSchemas } from '../protection/protectionEvents';
import { scanEventSchemas } from '../scan/scanEvents';
import { smsEventSchemas } from '../sms/smsEvents';
import { spamEventSchemas } from '../spam/spamEvents';
import { vaultEventSchemas } from '../vault/vaultEvents';

export const EVENT_TYPES = [
  'alarm',
  'remoteCmd',
  'intruder',
  'threatApp',
  'threatLink',
  'spam',
  'wifi',
  'root',
  'battery',
  'credential',
  'privacy',
  'protection',
  'system',
] as const;

export type EventType = (typeof EVENT_TYPES)[number];

/** Facts rather than sentences, so that the log follows the language setting. */
const eventDetailSchema = z.discriminatedUnion('kind', [
  ...coreEventSchemas,
  ...intruderEventSchemas,
  ...smsEventSchemas,
  ...vaultEventSchemas,
  ...scanEventSchemas,
  ...appLockEventSchemas,
  ...hardwareEventSchemas,
  ...linkEventSchemas,
  ...spamEventSchemas,
  ...batteryEventSchemas,
  ...protectionEventSchemas,
]);

export type EventDetail = z.infer<typeof eventDetailSchema>;

export const loggedEventSchema = z.object({
  id: z.string(),
  type: z.enum(EVENT_TYPES),
  detail: eventDetailSchema,
  createdAtMs: z.number(),
  /** The id of a related record, such as an intruder photo. */
  referenceId: z.string().optional(),
});

export type LoggedEvent = z.infer<typeof loggedEventSchema>;
