import type * as LinkServices from '../../services/links';

/** Keeps the Unicode, public suffix and word tables out of start-up. */
export function loadLinkServices(): typeof LinkServices {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro evaluates an import eagerly.
  return require('../../services/links') as typeof LinkServices;
}
