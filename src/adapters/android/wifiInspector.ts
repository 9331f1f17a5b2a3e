import { z } from 'zod';

import type { WifiBinding } from '../../../modules/lapwing/src/wifi';
import type { WifiConnection, WifiInspector } from '../../ports/wifiInspector';

const REDACTED_SSID = '<unknown ssid>';
const REDACTED_BSSID = '02:00:00:00:00:00';

/** By the value of `WifiInfo.SECURITY_TYPE_*`. */
const SECURITIES_BY_TYPE: Partial<Record<number, WifiConnection['reportedSecurity']>> = {
  0: 'open',
  1: 'wep',
  2: 'anyWpa', // PSK
  3: 'anyWpa', // EAP
  4: 'wpa3', // SAE
  5: 'wpa3', // EAP_WPA3_ENTERPRISE_192_BIT
  6: 'owe',
  9: 'wpa3', // EAP_WPA3_ENTERPRISE
  10: 'wpa2', // OSEN
  11: 'wpa2', // PASSPOINT_R1_R2
  12: 'wpa3', // PASSPOINT_R3
  13: 'anyWpa', // DPP
};

const connectionSchema = z
  .object({
    ssid: z.string().nullable(),
    bssid: z.string().nullable(),
    securityType: z.number(),
    capabilities: z.string().nullable(),
    hasProxy: z.boolean(),
    userCertificateCount: z.number(),
  })
  .transform(({ ssid, bssid, securityType, ...connection }): WifiConnection => ({
    ...connection,
    // Android puts a name that is valid UTF-8 in quotation marks.
    ssid: !ssid || ssid === REDACTED_SSID ? null : ssid.replace(/^"|"$/g, ''),
    bssid: !bssid || bssid === REDACTED_BSSID ? null : bssid.toLowerCase(),
    reportedSecurity: SECURITIES_BY_TYPE[securityType] ?? 'unknown',
  }));

export function createWifiInspector(binding: WifiBinding): WifiInspector {
  return {
    getConnection: async () => connectionSchema.nullable().parse(await binding.getConnection()),
    openWifiSettings: () => binding.openWifiSettings(),
  };
}
