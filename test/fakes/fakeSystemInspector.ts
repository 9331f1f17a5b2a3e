import type { SystemInspector, SystemQuery, SystemState } from '../../src/ports/systemInspector';

/** Starts as a stock phone. */
export class FakeSystemInspector implements SystemInspector {
  paths: string[] = [];
  packageNames: string[] = [];
  buildTags = 'release-keys';
  mountTable =
    '/dev/block/dm-0 / erofs ro,seclabel 0 0\n/dev/block/dm-9 /data f2fs rw,nosuid 0 0\n';
  shouldFail = false;

  async readSystemState(query: SystemQuery): Promise<SystemState> {
    if (this.shouldFail) {
      throw new Error('readSystemState failed because shouldFail is true');
    }
    return {
      platform: 'android',
      existingPaths: query.paths.filter((path) => this.paths.includes(path)),
      installedPackageNames: query.packageNames.filter((name) => this.packageNames.includes(name)),
      buildTags: this.buildTags,
      mountTable: this.mountTable,
    };
  }
}
