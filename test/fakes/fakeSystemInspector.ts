import type { SystemInspector, SystemQuery, SystemState } from '../../src/ports/systemInspector';

/** Starts as a stock phone. */
export class FakeSystemInspector implements SystemInspector {
  platform: SystemState['platform'] = 'android';
  paths: string[] = [];
  packageNames: string[] = [];
  buildTags = 'release-keys';
  mountTable =
    '/dev/block/dm-0 / erofs ro,seclabel 0 0\n/dev/block/dm-9 /data f2fs rw,nosuid 0 0\n';
  libraryPaths = ['/usr/lib/libSystem.B.dylib'];
  shouldFail = false;

  async readSystemState(query: SystemQuery): Promise<SystemState> {
    if (this.shouldFail) {
      throw new Error('readSystemState failed because shouldFail is true');
    }
    const isExistingPath = (path: string): boolean => this.paths.includes(path);
    if (this.platform === 'ios') {
      const existingPaths = query.iosPaths.filter(isExistingPath);
      return { platform: 'ios', existingPaths, libraryPaths: this.libraryPaths };
    }
    return {
      platform: 'android',
      existingPaths: query.androidPaths.filter(isExistingPath),
      installedPackageNames: query.packageNames.filter((name) => this.packageNames.includes(name)),
      buildTags: this.buildTags,
      mountTable: this.mountTable,
    };
  }
}
