import { assessSystemState, ROOT_QUERY } from '../../../src/services/scan/rootCheck';
import { FakeSystemInspector } from '../../fakes/fakeSystemInspector';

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
])('finds for %s the indicators %j', async (_description, expected, overrides) => {
  const inspector = Object.assign(new FakeSystemInspector(), overrides);

  const findings = assessSystemState(await inspector.readSystemState(ROOT_QUERY));

  expect(findings.filter(({ isFound }) => isFound).map(({ indicator }) => indicator)).toEqual(
    expected,
  );
});

it('has the jailbreak as its only finding on iOS', () => {
  expect(assessSystemState({ platform: 'ios', isJailbroken: true })).toEqual([
    { indicator: 'jailbreak', isFound: true },
  ]);
});
