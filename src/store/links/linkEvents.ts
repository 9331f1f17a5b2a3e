import { z } from 'zod';

import { LINK_RULES } from '../../services/links/linkThreat';

export const linkEventSchemas = [
  z.object({ kind: z.literal('linkBlocked'), rule: z.enum(LINK_RULES), host: z.string() }),
] as const;
