import { assessSystemState, ROOT_QUERY } from '../../../src/services/scan/rootCheck';
import { FakeSystemInspector } from '../../fakes/fakeSystemInspector';

async function findIndicators(platform, overrides) {
  const inspector = Object.assign(new FakeSystemInspector(), { platform }, overrides);
  const findings = assessSystemState(await inspector.readSystemState(ROOT_QUERY));
  return findings.filter(({ isFound }) => isFound).map(({ indicator }) => indicator);
}

it.each([
  ['a stock phone', [], {}],
  [
    'BusyBox and developer tools',
    [],
    {
      paths: ['/system/xbin/busybox'],
      packageNames: ['stericson.busybox', 'com.android.development'],
    },
  ],
  ['a writable root in memory', [], { mountTable: 'rootfs / rootfs rw,seclabel 0 0' }],
  [
    'a read-only system that remounts on errors',
    [],
    { mountTable: '/dev/a /system ext4 ro,errors=remount-rw 0 0' },
  ],
  ['dev-keys', [], { buildTags: 'dev-keys' }],
  ['a su binary', ['suBinary'], { paths: ['/system/xbin/su'] }],
  ['Magisk', ['rootManager'], { packageNames: ['com.topjohnwu.magisk'] }],
  ['test-keys', ['testKeys'], { buildTags: 'debug,test-keys' }],
  ['a writable system', ['writableSystem'], { mountTable: '/dev/a /system ext4 rw,seclabel 0 0' }],
  ['a writable system as root', ['writableSystem'], { mountTable: '/dev/a / ext4 rw 0 0' }],
])('finds on Android, for %s, the indicators %j', async (_description, expected, overrides) => {
  expect(await findIndicators('android', overrides)).toEqual(expected);
});

it.each([
  ['a stock phone', [], {}],
  ['a rootless jailbreak', ['jailbreak'], { paths: ['/var/jb'] }],
  ['a package manager', ['jailbreak'], { paths: ['/Applications/Sileo.app'] }],
  ['a hidden jailbreak', ['injectedLibrary'], { libraryPaths: ['/usr/lib/systemhook.dylib'] }],
])('finds on iOS, for %s, the indicators %j', async (_description, expected, overrides) => {
  expect(await findIndicators('ios', overrides)).toEqual(expected);
});
