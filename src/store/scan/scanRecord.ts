import { utf8 } from '@scure/base';
import { z } from 'zod';

import { appResultSchema } from '../../services/scan/appResult';
import { ROOT_INDICATORS } from '../../services/scan/rootCheck';
import { knownNetworkSchema, wifiResultSchema } from '../../services/scan/wifiCheck';

/** In the order of a full scan. */
export const CHECK_KINDS = ['root', 'apps', 'wifi'] as const;

export type CheckKind = (typeof CHECK_KINDS)[number];

/** With the known networks at their caps, the stored record stays below 512 KB. */
const MAX_STORED_APP_BYTES = 420_000;

const checkSchema = z.object({
  /** The time of the latest complete check. */
  completedAtMs: z.number().nullable(),
  /** The latest attempt is running, or it failed or was stopped. */
  isIncomplete: z.boolean(),
});

export const scanRecordSchema = z.object({
  checks: z.record(z.enum(CHECK_KINDS), checkSchema),
  /** The end of the latest scan that the owner started and that completed a check. */
  lastScanAtMs: z.number().nullable(),
  /** Highest risk first. */
  apps: z.array(appResultSchema),
  rootFindings: z.array(z.object({ indicator: z.enum(ROOT_INDICATORS), isFound: z.boolean() })),
  /** Null when the phone was not connected. */
  wifi: wifiResultSchema.nullable(),
  knownNetworks: z.array(knownNetworkSchema),
  isBackgroundScanEnabled: z.boolean(),
});

export type ScanRecord = z.infer<typeof scanRecordSchema>;

/** Leaves out the apps of lowest risk that do not fit. The next start scans them again as new. */
export function limitRecordSize(record: ScanRecord): ScanRecord {
  let sizeBytes = 0;
  const apps = record.apps.filter((app) => {
    sizeBytes += utf8.decode(JSON.stringify(app)).length;
    return sizeBytes <= MAX_STORED_APP_BYTES;
  });
  return { ...record, apps };
}
