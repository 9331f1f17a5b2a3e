import { z } from 'zod';

import { ALARM_MODES } from '../../services/alarms/alarmModes';

export const coreEventSchemas = [
  z.object({ kind: z.literal('alarmTriggered'), mode: z.enum(ALARM_MODES) }),
  z.object({ kind: z.literal('alarmStopped'), mode: z.enum(ALARM_MODES), durationMs: z.number() }),
  z.object({ kind: z.literal('credentialRecovered') }),
  z.object({ kind: z.literal('notificationRefused'), title: z.string() }),
] as const;
