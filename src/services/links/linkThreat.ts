import { z } from 'zod';

/** In the order in which they are checked. */
export const LINK_RULES = [
  'spywareDomain',
  'phishingDomain',
  'urlPattern',
  'homograph',
  'ipAddress',
  'redirects',
  'brandImitation',
] as const;

export type LinkRule = (typeof LINK_RULES)[number];

export const linkThreatSchema = z.object({
  rule: z.enum(LINK_RULES),
  /** The host that a browser opens, in ASCII. */
  host: z.string(),
  /** `host` with its punycode decoded. */
  displayHost: z.string(),
  /** The deceptive characters of `displayHost`, as code point indexes. */
  markedIndexes: z.array(z.number().int()),
  imitatedDomain: z.string().nullable(),
});

export type LinkThreat = z.infer<typeof linkThreatSchema>;

export type Imitation = Pick<LinkThreat, 'markedIndexes' | 'imitatedDomain'>;
