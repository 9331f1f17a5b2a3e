import type { AppService, InstalledApp } from '../src/ports/packageInventory';
import type { Signature, SignatureList } from '../src/ports/signatures';
import type { WifiConnection } from '../src/ports/wifiInspector';
import { compileSignatureList } from '../src/services/signatures/compileSignatureList';

const INSTALLED_AT_MS = Date.UTC(2026, 2, 14, 9, 30);

/** Returns a harmless app that was installed from Google Play. */
export function createInstalledApp(overrides: Partial<InstalledApp> = {}): InstalledApp {
  return {
    packageName: 'com.example.notes',
    label: 'Notes',
    isSystemApp: false,
    hasLauncherIcon: true,
    versionName: '1.0',
    installedAtMs: INSTALLED_AT_MS,
    updatedAtMs: INSTALLED_AT_MS,
    installerPackageName: 'com.android.vending',
    certificateDigests: ['0f'.repeat(16), '0f'.repeat(20), '0f'.repeat(32)],
    requestedPermissions: overrides.grantedPermissions ?? [],
    grantedPermissions: [],
    services: [],
    componentNames: [],
    hasDeviceAdminReceiver: false,
    isDeviceAdmin: false,
    isAccessibilityEnabled: false,
    hasNotificationAccess: false,
    ...overrides,
  };
}

export function createAppService(overrides: Partial<AppService> = {}): AppService {
  return {
    className: 'com.example.notes.SyncService',
    permission: null,
    foregroundServiceTypes: [],
    ...overrides,
  };
}

/** Returns the package signature of a made-up stalkerware family. */
export function createSignature(overrides: Partial<Signature> = {}): Signature {
  return {
    kind: 'package',
    value: 'com.example.shadowtrack',
    severity: 3,
    category: 'stalkerware',
    name: 'ShadowTrack',
    ...overrides,
  };
}

export function createSignatureList(items: Signature[], version = 20270104): SignatureList {
  return compileSignatureList({ version, items });
}

/** Returns a connection to an ordinary WPA2 network. */
export function createWifiConnection(overrides: Partial<WifiConnection> = {}): WifiConnection {
  return {
    ssid: 'Home',
    bssid: '02:00:5e:10:00:01',
    reportedSecurity: 'wpa2',
    capabilities: null,
    hasProxy: false,
    userCertificateCount: 0,
    ...overrides,
  };
}
