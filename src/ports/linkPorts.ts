import type { LinkSource } from './linkSource';

export interface LinkPorts {
  /** Null on iOS, where an app cannot see the links of another. */
  linkSource: LinkSource | null;
}
