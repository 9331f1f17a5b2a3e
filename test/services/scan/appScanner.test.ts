import { compareByRisk } from '../../../src/services/scan/appResult';
import { createAppScanner } from '../../../src/services/scan/appScanner';
import { createAppService, createInstalledApp } from '../../builders';
import { OWN_PACKAGE_NAME } from '../../fakes/fakePackageInventory';
import { FAKE_THREATS, FakeBundledSignatures } from '../../fakes/fakeSignatures';

const scanner = createAppScanner(new FakeBundledSignatures());

function scanApp(overrides = {}) {
  return scanner.scanApp(createInstalledApp(overrides));
}

function requestPermissions(...names) {
  return { requestedPermissions: names.map((name) => `android.permission.${name}`) };
}

const SIDELOADED = { installerPackageName: null };
const THREE_COMBINATIONS = {
  ...requestPermissions(
    'RECEIVE_SMS',
    'SYSTEM_ALERT_WINDOW',
    'CAMERA',
    'RECORD_AUDIO',
    'RECEIVE_BOOT_COMPLETED',
  ),
  services: [createAppService({ permission: 'android.permission.BIND_ACCESSIBILITY_SERVICE' })],
  hasDeviceAdminReceiver: true,
};
const STALKERWARE_CERTIFICATE = { certificateDigests: [FAKE_THREATS.stalkerwareCertificateDigest] };

it.each([
  ['a store app', 'safe', {}],
  ['an F-Droid app', 'safe', { installerPackageName: 'org.fdroid.fdroid' }],
  ['a store app with accessibility enabled', 'safe', { isAccessibilityEnabled: true }],
  ['a store app with trackers', 'safe', { componentNames: ['com.example.adharbor.Banner'] }],
  ['two combinations', 'safe', { ...THREE_COMBINATIONS, hasDeviceAdminReceiver: false }],
  [
    'a preinstalled app with three combinations',
    'safe',
    { ...THREE_COMBINATIONS, ...SIDELOADED, isSystemApp: true },
  ],
  [
    'Lapwing itself',
    'safe',
    { ...THREE_COMBINATIONS, ...SIDELOADED, packageName: OWN_PACKAGE_NAME },
  ],
  [
    'a longer name than a listed package',
    'safe',
    { packageName: `${FAKE_THREATS.stalkerwarePackageName}er` },
  ],
  ['a sideloaded app', 'unknown', SIDELOADED],
  ['an app installed by a browser', 'unknown', { installerPackageName: 'com.android.chrome' }],
  [
    'a sideloaded app with a system prefix',
    'unknown',
    { ...SIDELOADED, packageName: 'com.android.sync' },
  ],
  ['a severity-2 package', 'unknown', { packageName: FAKE_THREATS.monitoringPackageName }],
  ['a severity-3 package', 'dangerous', { packageName: FAKE_THREATS.stalkerwarePackageName }],
  [
    'a preinstalled severity-3 package',
    'dangerous',
    { packageName: FAKE_THREATS.spywarePackageName, isSystemApp: true },
  ],
  ['a severity-3 certificate', 'dangerous', STALKERWARE_CERTIFICATE],
  [
    'a severity-2 package with a severity-3 certificate',
    'dangerous',
    { ...STALKERWARE_CERTIFICATE, packageName: FAKE_THREATS.monitoringPackageName },
  ],
  ['three combinations', 'dangerous', THREE_COMBINATIONS],
])('rates %s as %s', (_description, expectedVerdict, overrides) => {
  expect(scanApp(overrides).verdict).toBe(expectedVerdict);
});

it('names the family of a renamed app by its certificate', () => {
  expect(scanApp(STALKERWARE_CERTIFICATE).reasons).toEqual([
    { kind: 'signature', matchedBy: 'certificate', category: 'stalkerware', name: 'ShadowTrack' },
  ]);
});

it.each([
  ['deviceAdmin', { isDeviceAdmin: true }],
  ['notificationAccess', { hasNotificationAccess: true }],
])('gives the reason %s', (kind, overrides) => {
  expect(scanApp(overrides).reasons).toEqual([{ kind }]);
});

describe('a renamed, re-signed, sideloaded app with a hidden icon and accessibility', () => {
  const disguised = scanApp({
    ...SIDELOADED,
    hasLauncherIcon: false,
    isAccessibilityEnabled: true,
  });

  it('ranks above an ordinary sideloaded app', () => {
    const ordinary = scanApp({
      ...SIDELOADED,
      ...requestPermissions('CAMERA', 'RECORD_AUDIO', 'RECEIVE_BOOT_COMPLETED'),
      componentNames: ['com.example.adharbor.Banner'],
    });

    expect([ordinary, disguised].sort(compareByRisk)).toEqual([disguised, ordinary]);
  });

  it('has reasons that say why', () => {
    expect(disguised.reasons.map(({ kind }) => kind)).toEqual([
      'hiddenIcon',
      'accessibility',
      'sideloaded',
    ]);
  });
});

describe('trackers', () => {
  it.each([
    [['com.example.adharbor.A', 'com.example.adharbor.B'], ['AdHarbor']],
    [['net.vendor.pinpointsdk.Receiver'], ['PinPoint Audience']],
    [['com.example.adharborview.Main', 'org.com.example.metricly.Main', 'Main'], undefined],
  ])('in %j are %j', (componentNames, expectedNames) => {
    expect(scanApp({ componentNames }).reasons[0]?.names).toEqual(expectedNames);
  });

  it('are found in services', () => {
    const services = [createAppService({ className: 'com.example.metricly.UploadService' })];

    expect(scanApp({ services }).reasons).toEqual([{ kind: 'trackers', names: ['Metricly'] }]);
  });
});
