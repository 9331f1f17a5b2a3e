import { z } from 'zod';

import type { PackagesBinding } from '../../../modules/lapwing/src/packages';
import type { SystemInspector } from '../../ports/systemInspector';

const stateSchema = z.object({
  existingPaths: z.array(z.string()),
  installedPackageNames: z.array(z.string()),
  buildTags: z.string(),
  mountTable: z.string(),
});

export function createSystemInspector(binding: PackagesBinding): SystemInspector {
  return {
    readSystemState: async ({ androidPaths, packageNames }) => ({
      platform: 'android',
      ...stateSchema.parse(await binding.readSystemState(androidPaths, packageNames)),
    }),
  };
}
