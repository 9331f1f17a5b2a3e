export interface SystemQuery {
  androidPaths: string[];
  iosPaths: string[];
  packageNames: string[];
}

interface AndroidSystemState {
  platform: 'android';
  /** Those of `SystemQuery.androidPaths` that exist. */
  existingPaths: string[];
  /** Those of `SystemQuery.packageNames` that are installed. */
  installedPackageNames: string[];
  /** `Build.TAGS`, separated by commas. */
  buildTags: string;
  /** The content of `/proc/self/mounts`. */
  mountTable: string;
}

interface IosSystemState {
  platform: 'ios';
  /** Those of `SystemQuery.iosPaths` that exist. */
  existingPaths: string[];
  /** The dynamic libraries that are loaded into this process. */
  libraryPaths: string[];
}

export type SystemState = AndroidSystemState | IosSystemState;

export interface SystemInspector {
  readSystemState(query: SystemQuery): Promise<SystemState>;
}
