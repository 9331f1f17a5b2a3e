import type { FakePermissions } from './fakePermissions';
import type { WifiConnection, WifiInspector } from '../../src/ports/wifiInspector';
import { createWifiConnection } from '../builders';

export class FakeWifiInspector implements WifiInspector {
  connection: WifiConnection | null = createWifiConnection();
  shouldFail = false;
  settingsOpenCount = 0;

  constructor(private readonly permissions: FakePermissions) {}

  /** Without location it hides the names but reports the security, as Android 12 does. */
  async getConnection(): Promise<WifiConnection | null> {
    if (this.shouldFail) {
      throw new Error('getConnection failed because shouldFail is true');
    }
    if (this.connection === null || this.permissions.isGranted('location')) {
      return this.connection;
    }
    return { ...this.connection, ssid: null, bssid: null, capabilities: null };
  }

  async openWifiSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
