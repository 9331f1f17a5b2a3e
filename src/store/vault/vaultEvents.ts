import { z } from 'zod';

export const vaultEventSchemas = [
  z.object({ kind: z.literal('vaultBackedUp'), itemCount: z.number() }),
  z.object({ kind: z.literal('vaultRestored'), itemCount: z.number() }),
] as const;
