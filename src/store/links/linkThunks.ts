import { lruMemoize } from '@reduxjs/toolkit';

import { loadLinkServices } from './linkServices';
import {
  type AllowedDomain,
  domainAllowed,
  MAX_ALLOWED_DOMAIN_COUNT,
  selectLinkSettings,
} from './linksSlice';
import type { SignatureList } from '../../ports/signatures';
import type { LinkThreat } from '../../services/links/linkThreat';
import type { UrlChecker } from '../../services/links/urlChecker';
import { loadSignatureList } from '../signatures/signatureThunks';
import type { AppThunk } from '../types';

export type AllowlistRefusal = 'blank' | 'invalid' | 'sharedSuffix' | 'duplicate' | 'full';

const getUrlChecker = lruMemoize((signatureList: SignatureList, allowlist: AllowedDomain[]) =>
  loadLinkServices().createUrlChecker({
    signatureList,
    allowedDomains: allowlist.map(({ domain }) => domain),
  }),
);

/** Resolves to a checker with the current signature list and allowlist. */
export function loadUrlChecker(): AppThunk<Promise<UrlChecker>> {
  return async (dispatch, getState) => {
    const signatureList = await dispatch(loadSignatureList());
    return getUrlChecker(signatureList, selectLinkSettings(getState()).allowlist);
  };
}

/** Judges one URL on any platform, whether or not link protection is on. It logs nothing. */
export function checkUrl(urlText: string): AppThunk<Promise<LinkThreat | null>> {
  return async (dispatch) => (await dispatch(loadUrlChecker())).findThreat(urlText);
}

/** Adds the domain of `addressText` to the allowlist. Returns null on success. */
export function allowDomain(addressText: string): AppThunk<AllowlistRefusal | null> {
  return (dispatch, getState) => {
    const { decodeHost, parseAllowlistEntry } = loadLinkServices();
    const { allowlist } = selectLinkSettings(getState());
    const entry = parseAllowlistEntry(addressText);
    if (entry.status !== 'valid') {
      return entry.status;
    }
    if (allowlist.some(({ domain }) => domain === entry.domain)) {
      return 'duplicate';
    }
    if (allowlist.length >= MAX_ALLOWED_DOMAIN_COUNT) {
      return 'full';
    }
    dispatch(domainAllowed({ domain: entry.domain, displayDomain: decodeHost(entry.domain) }));
    return null;
  };
}
