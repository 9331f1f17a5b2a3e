import type { WifiSecurity } from '../../ports/wifiInspector';

/** The first match decides, so an access point with several modes gets its strongest. */
const CAPABILITY_RULES: [RegExp, WifiSecurity][] = [
  [/SAE|SUITE[_-]B|WPA3/, 'wpa3'],
  // WPA3-Enterprise offers SHA-256 alone, and requires protected management frames.
  [/RSN-EAP\/SHA256.*\[MFPR\]/, 'wpa3'],
  // The unencrypted half of a transition pair. Its encrypted half has another BSSID.
  [/OWE_TRANSITION/, 'open'],
  [/OWE/, 'owe'],
  [/WPA2|RSN/, 'wpa2'],
  [/WPA/, 'wpa'],
  [/WEP/, 'wep'],
  [/WAPI|PSK|EAP|OSEN/, 'unknown'],
  [/\[(ESS|IBSS)\]/, 'open'],
];

/** Parses Android's `ScanResult.capabilities`, such as `[WPA2-PSK-CCMP][ESS]`. */
export function parseWifiCapabilities(capabilities: string | null): WifiSecurity {
  const text = capabilities?.toUpperCase() ?? '';
  return CAPABILITY_RULES.find(([pattern]) => pattern.test(text))?.[1] ?? 'unknown';
}
