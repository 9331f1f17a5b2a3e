import { z } from 'zod';

import type { IosDevice } from '../../../modules/lapwing/src/iosDevice';
import type { WifiConnection, WifiInspector } from '../../ports/wifiInspector';

const SECURITIES_BY_TYPE: Partial<Record<string, WifiConnection['reportedSecurity']>> = {
  open: 'open',
  wep: 'wep',
  personal: 'anyWpa',
  enterprise: 'anyWpa',
};

const connectionSchema = z
  .object({
    ssid: z.string().optional(),
    bssid: z.string().optional(),
    securityType: z.string().default('unknown'),
    hasProxy: z.boolean(),
  })
  .transform(({ ssid = null, bssid = null, securityType, hasProxy }): WifiConnection => ({
    ssid,
    bssid,
    reportedSecurity: SECURITIES_BY_TYPE[securityType] ?? 'unknown',
    capabilities: null,
    hasProxy,
    userCertificateCount: null,
  }));

export function createWifiInspector(device: Pick<IosDevice, 'getWifiConnection'>): WifiInspector {
  return {
    getConnection: async () => connectionSchema.nullable().parse(await device.getWifiConnection()),
    openWifiSettings: null,
  };
}
