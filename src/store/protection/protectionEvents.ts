import { z } from 'zod';

import { interruptionSchema } from '../../services/protection/interruptions';

export const protectionEventSchemas = [
  interruptionSchema.extend({ kind: z.literal('protectionInterrupted') }),
] as const;
