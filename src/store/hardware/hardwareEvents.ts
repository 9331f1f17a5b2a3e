import { z } from 'zod';

export const hardwareEventSchemas = [
  z.object({ kind: z.literal('hardwareAppFlagged'), backgroundUseCount: z.number() }),
] as const;
