import { z } from 'zod';

import { ATTEMPT_TRIGGERS } from '../../services/credential/attemptTrigger';

const triggerSchema = z.enum(ATTEMPT_TRIGGERS);

const missedPhotoReasonSchema = z.enum([
  'refused',
  'busy',
  'failed',
  'timeout',
  'backgroundRestricted',
  'interrupted',
  'galleryFull',
  'storageFailed',
]);

export type MissedPhotoReason = z.infer<typeof missedPhotoReasonSchema>;

export const intruderEventSchemas = [
  z.object({ kind: z.literal('intruderPhotographed'), trigger: triggerSchema }),
  z.object({
    kind: z.literal('intruderPhotoMissed'),
    trigger: triggerSchema,
    reason: missedPhotoReasonSchema,
  }),
] as const;
