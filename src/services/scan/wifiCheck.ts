import { z } from 'zod';

import { parseWifiCapabilities } from './wifiSecurity';
import { WIFI_SECURITIES, type WifiConnection } from '../../ports/wifiInspector';

export const MAX_KNOWN_NETWORK_COUNT = 100;
export const MAX_BSSIDS_PER_NETWORK = 16;

/** Most important first. */
export const WIFI_ISSUES = ['possibleSpoof', 'insecure', 'proxy', 'userCertificates'] as const;

const securitySchema = z.enum([...WIFI_SECURITIES, 'anyWpa']);

export const wifiResultSchema = z.object({
  ssid: z.string().nullable(),
  bssid: z.string().nullable(),
  security: securitySchema,
  issues: z.array(z.enum(WIFI_ISSUES)),
  /** Issues that the available information could neither confirm nor rule out. */
  uncheckedIssues: z.array(z.enum(WIFI_ISSUES)),
});

export const knownNetworkSchema = z.object({
  ssid: z.string(),
  /** The strongest that was seen. */
  security: securitySchema,
  bssids: z.array(z.string()),
});

export type WifiIssue = (typeof WIFI_ISSUES)[number];
export type WifiResult = z.infer<typeof wifiResultSchema>;
export type KnownNetwork = z.infer<typeof knownNetworkSchema>;
type Security = WifiResult['security'];

/**
 * OWE does not authenticate the access point, and transition networks alternate between WPA2 and
 * WPA3. A security that is not known exactly spans several ranks.
 */
const SECURITY_RANKS: Record<Security, { min: number; max: number }> = {
  open: { min: 0, max: 0 },
  owe: { min: 0, max: 0 },
  wep: { min: 1, max: 1 },
  wpa: { min: 2, max: 2 },
  anyWpa: { min: 2, max: 3 },
  wpa2: { min: 3, max: 3 },
  wpa3: { min: 3, max: 3 },
  unknown: { min: 0, max: 3 },
};

/** The connection's own security outranks what the access point advertises. */
function resolveSecurity({ reportedSecurity, capabilities }: WifiConnection): Security {
  const advertised = parseWifiCapabilities(capabilities);
  const addsVersion =
    reportedSecurity === 'anyWpa' && (advertised === 'wpa' || advertised === 'wpa2');
  return reportedSecurity === 'unknown' || addsVersion ? advertised : reportedSecurity;
}

export function assessConnection(
  connection: WifiConnection,
  knownNetworks: KnownNetwork[],
): WifiResult {
  const { ssid, bssid, hasProxy, userCertificateCount } = connection;
  const security = resolveSecurity(connection);

  function detectSpoof(): boolean | null {
    if (ssid === null || bssid === null || security === 'unknown') {
      return null;
    }
    const known = knownNetworks.find((network) => network.ssid === ssid);
    return (
      known !== undefined &&
      !known.bssids.includes(bssid) &&
      SECURITY_RANKS[security].max < SECURITY_RANKS[known.security].min
    );
  }

  const outcomes: Record<WifiIssue, boolean | null> = {
    possibleSpoof: detectSpoof(),
    insecure: security === 'unknown' ? null : security === 'open' || security === 'wep',
    proxy: hasProxy,
    userCertificates: userCertificateCount === null ? null : userCertificateCount > 0,
  };
  return {
    ssid,
    bssid,
    security,
    issues: WIFI_ISSUES.filter((issue) => outcomes[issue] === true),
    uncheckedIssues: WIFI_ISSUES.filter((issue) => outcomes[issue] === null),
  };
}

/** Returns the networks, most recent first. A possible spoof is never learned. */
export function learnNetwork(knownNetworks: KnownNetwork[], result: WifiResult): KnownNetwork[] {
  const { ssid, bssid, security, issues } = result;
  // Nothing is weaker than rank 0, and remembering such a BSSID would exempt it later.
  const rank = SECURITY_RANKS[security].min;
  if (ssid === null || bssid === null || rank === 0 || issues.includes('possibleSpoof')) {
    return knownNetworks;
  }
  const known = knownNetworks.find((network) => network.ssid === ssid);
  const learned: KnownNetwork = {
    ssid,
    security: known && SECURITY_RANKS[known.security].min >= rank ? known.security : security,
    bssids: [...new Set([bssid, ...(known?.bssids ?? [])])].slice(0, MAX_BSSIDS_PER_NETWORK),
  };
  const others = knownNetworks.filter((network) => network !== known);
  return [learned, ...others].slice(0, MAX_KNOWN_NETWORK_COUNT);
}
