import { z } from 'zod';

import type { IosDevice } from '../../../modules/lapwing/src/iosDevice';
import type { SystemInspector } from '../../ports/systemInspector';

const stateSchema = z.object({
  existingPaths: z.array(z.string()),
  libraryPaths: z.array(z.string()),
});

export function createSystemInspector(device: Pick<IosDevice, 'readSystemState'>): SystemInspector {
  return {
    readSystemState: async ({ iosPaths }) => ({
      platform: 'ios',
      ...stateSchema.parse(await device.readSystemState(iosPaths)),
    }),
  };
}
