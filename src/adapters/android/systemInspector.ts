import { z } from 'zod';

import type { PackagesBinding } from '../../../modules/lapwing/src/packages';
import type { SystemInspector } from '../../ports/systemInspector';

const stateSchema = z.object({
  existingPaths: z.array(z.string()),
  installedPackageNames: z.array(z.string()),
  buildTags: z.string(),
  mountTable: z.string(),
});

/**
 * jail-monkey 3.0.0 cannot report separate indicators under the New Architecture: its
 * `rootedDetectionMethods` casts a map to Boolean.
 */
export function createSystemInspector(binding: PackagesBinding): SystemInspector {
  return {
    readSystemState: async ({ paths, packageNames }) => ({
      platform: 'android',
      ...stateSchema.parse(await binding.readSystemState(paths, packageNames)),
    }),
  };
}
