import { z } from 'zod';

export const appLockEventSchemas = [
  z.object({ kind: z.literal('lockServiceStopped') }),
  z.object({ kind: z.literal('lockOverlayDenied') }),
  z.object({ kind: z.literal('guardAdminDeactivated') }),
  z.object({ kind: z.literal('protectedAppRemoved'), label: z.string() }),
] as const;
