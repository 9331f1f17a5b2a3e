import type { LinkThreat } from './linkThreat';
import type { UrlChecker } from './urlChecker';
import { parseWebAddress } from './webAddress';
import type { LinkObservation, LinkOrigin } from '../../ports/linkSource';

export interface ObservedThreat {
  threat: LinkThreat;
  /** Without the query and the fragment. */
  path: string;
}

export interface LinkObserver {
  /** Takes the observations in the order in which they were made. */
  findThreats(observation: LinkObservation, checker: UrlChecker): ObservedThreat[];
}

interface Navigation {
  host: string;
  elapsedMs: number;
  redirectCount: number;
  /** Whether the owner has interacted since the browser reached `host`. */
  hasInteraction: boolean;
}

const REDIRECT_INTERVAL_MS = 3000;

/** A search for `3.14`, or `2.0.1.4` in a message, would parse as an IP address. */
function isPlainNumber(url: string, origin: LinkOrigin): boolean {
  return /^[\d.]+$/.test(url) && (origin === 'message' || url.split('.').length < 4);
}

export function createLinkObserver(): LinkObserver {
  const navigationsByPackageName = new Map<string, Navigation>();

  /** A redirect is a change of host soon after the previous one, with no interaction between. */
  function countRedirects(host: string, observation: LinkObservation): number {
    const { packageName, elapsedMs } = observation;
    const previous = navigationsByPackageName.get(packageName);
    if (previous?.host === host) {
      previous.hasInteraction ||= observation.hasInteraction;
      return 0;
    }
    const isRedirect =
      previous !== undefined &&
      !previous.hasInteraction &&
      !observation.hasInteraction &&
      elapsedMs - previous.elapsedMs < REDIRECT_INTERVAL_MS;
    const redirectCount = isRedirect ? previous.redirectCount + 1 : 0;
    navigationsByPackageName.set(packageName, {
      host,
      elapsedMs,
      redirectCount,
      hasInteraction: false,
    });
    return redirectCount;
  }

  return {
    findThreats: (observation, checker) =>
      observation.urls.flatMap((url) => {
        const address = isPlainNumber(url, observation.origin) ? null : parseWebAddress(url);
        if (address === null) {
          return [];
        }
        const redirectCount =
          observation.origin === 'addressBar' ? countRedirects(address.host, observation) : 0;
        const threat = checker.findThreat(url, { redirectCount });
        return threat === null ? [] : [{ threat, path: address.path }];
      }),
  };
}
