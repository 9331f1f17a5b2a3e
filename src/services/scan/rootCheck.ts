import type { SystemQuery, SystemState } from '../../ports/systemInspector';

export const ROOT_INDICATORS = [
  'suBinary',
  'rootManager',
  'testKeys',
  'writableSystem',
  'jailbreak',
  'injectedLibrary',
] as const;

export interface RootFinding {
  indicator: (typeof ROOT_INDICATORS)[number];
  isFound: boolean;
}

/** BusyBox and developer options are not asked about: stock phones have them too. */
export const ROOT_QUERY: SystemQuery = {
  androidPaths: [
    '/data/local/bin/su',
    '/data/local/su',
    '/data/local/xbin/su',
    '/debug_ramdisk/su',
    '/product/bin/su',
    '/sbin/su',
    '/su/bin/su',
    '/system/bin/su',
    '/system/xbin/su',
    '/system_ext/bin/su',
    '/vendor/bin/su',
  ],
  iosPaths: [
    '/Applications/Cydia.app',
    '/Applications/Sileo.app',
    '/Applications/Zebra.app',
    '/Library/MobileSubstrate',
    '/etc/apt',
    '/private/var/lib/apt',
    '/var/binpack',
    '/var/jb',
  ],
  packageNames: [
    'com.kingroot.kinguser',
    'com.koushikdutta.superuser',
    'com.topjohnwu.magisk',
    'eu.chainfire.supersu',
    'me.bmax.apatch',
    'me.weishu.kernelsu',
  ],
};

/** The libraries through which jailbreaks load their extensions into apps. */
const INJECTED_LIBRARY_PATTERN =
  /\/(MobileSubstrate|CydiaSubstrate|TweakInject|libellekit|libhooker|libsubstitute|systemhook)\b/;

const SYSTEM_MOUNT_POINTS = ['/', '/system', '/vendor'];
/** A root file system in memory is writable on some stock phones. */
const MEMORY_FILE_SYSTEMS = ['rootfs', 'tmpfs'];

function isWritableSystemMount(line: string): boolean {
  const [, mountPoint = '', fileSystem = '', options = ''] = line.split(' ');
  return (
    SYSTEM_MOUNT_POINTS.includes(mountPoint) &&
    !MEMORY_FILE_SYSTEMS.includes(fileSystem) &&
    options.split(',').includes('rw')
  );
}

/** Returns one finding for each indicator that the platform has. */
export function assessSystemState(state: SystemState): RootFinding[] {
  if (state.platform === 'ios') {
    return [
      { indicator: 'jailbreak', isFound: state.existingPaths.length > 0 },
      {
        indicator: 'injectedLibrary',
        isFound: state.libraryPaths.some((path) => INJECTED_LIBRARY_PATTERN.test(path)),
      },
    ];
  }
  return [
    { indicator: 'suBinary', isFound: state.existingPaths.length > 0 },
    { indicator: 'rootManager', isFound: state.installedPackageNames.length > 0 },
    { indicator: 'testKeys', isFound: state.buildTags.split(',').includes('test-keys') },
    {
      indicator: 'writableSystem',
      isFound: state.mountTable.split('\n').some(isWritableSystemMount),
    },
  ];
}
