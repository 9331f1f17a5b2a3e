import { z } from 'zod';

export const scanEventSchemas = [
  // It does not name the app: whoever installed stalkerware may see Home.
  z.object({ kind: z.literal('dangerousAppsFound'), appCount: z.number() }),
  z.object({ kind: z.literal('suspiciousAppsFound'), appCount: z.number() }),
  z.object({ kind: z.literal('rootDetected') }),
  z.object({
    kind: z.literal('unsafeWifiDetected'),
    ssid: z.string().nullable(),
    isPossibleSpoof: z.boolean(),
  }),
] as const;
