import { z } from 'zod';

import type { NativeEventQueue } from './eventQueue';
import type { SmsBinding } from '../../../modules/lapwing/src/sms';
import type { SmsGateway } from '../../ports/smsGateway';
import { logFailure } from '../common/logFailure';

/** Android reports a region in lower case, and an empty string without a SIM. */
const regionCodeSchema = z
  .string()
  .nullish()
  .transform((regionCode) => (regionCode ? regionCode.toUpperCase() : null));

const incomingSmsSchema = z.object({
  sender: z.string(),
  body: z.string(),
  regionCode: regionCodeSchema,
  subscriptionId: z.int().nullable(),
});

const failedSmsSchema = z.object({ phoneE164: z.string(), body: z.string() });

export function createSmsGateway(binding: SmsBinding, eventQueue: NativeEventQueue): SmsGateway {
  return {
    onReceive: (handler) =>
      eventQueue.subscribeToQueuedEvent('smsReceived', incomingSmsSchema, handler),
    onSendFailure: (handler) =>
      eventQueue.subscribeToQueuedEvent('smsSendFailed', failedSmsSchema, handler),
    sendMessage: ({ phoneE164, body, subscriptionId }) => {
      binding
        .sendMessage(phoneE164, body, subscriptionId)
        .catch((error: unknown) => logFailure('sendMessage', error));
    },
    getRegionCode: () => regionCodeSchema.parse(binding.getSimRegionCode()),
  };
}
