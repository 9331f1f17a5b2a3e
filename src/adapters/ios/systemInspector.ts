import { z } from 'zod';

import type { SystemInspector } from '../../ports/systemInspector';

export function createSystemInspector(jailMonkey: { isJailBroken(): unknown }): SystemInspector {
  return {
    readSystemState: async () => ({
      platform: 'ios',
      isJailbroken: await z.boolean().parseAsync(jailMonkey.isJailBroken()),
    }),
  };
}
