export const WIFI_SECURITIES = ['open', 'owe', 'wep', 'wpa', 'wpa2', 'wpa3', 'unknown'] as const;

export type WifiSecurity = (typeof WIFI_SECURITIES)[number];

export interface WifiConnection {
  /** Null without precise location, or while location is switched off. So is `bssid`. */
  ssid: string | null;
  bssid: string | null;
  /** `anyWpa`: the system does not say which version of WPA is in use. */
  reportedSecurity: WifiSecurity | 'anyWpa';
  /** `ScanResult.capabilities` of the access point, when Android has one. */
  capabilities: string | null;
  hasProxy: boolean;
  /** Certificate authorities that were added to the phone; null when the system does not say. */
  userCertificateCount: number | null;
}

export interface WifiInspector {
  /** Resolves to null when the phone is not connected to Wi-Fi. */
  getConnection(): Promise<WifiConnection | null>;
  /** Null on a platform where an app cannot open that page. */
  openWifiSettings: (() => Promise<void>) | null;
}
