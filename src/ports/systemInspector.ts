export interface SystemQuery {
  paths: string[];
  packageNames: string[];
}

export interface AndroidSystemState {
  platform: 'android';
  /** Those of `SystemQuery.paths` that exist. */
  existingPaths: string[];
  /** Those of `SystemQuery.packageNames` that are installed. */
  installedPackageNames: string[];
  /** `Build.TAGS`, separated by commas. */
  buildTags: string;
  /** The content of `/proc/self/mounts`. */
  mountTable: string;
}

export type SystemState = AndroidSystemState | { platform: 'ios'; isJailbroken: boolean };

export interface SystemInspector {
  readSystemState(query: SystemQuery): Promise<SystemState>;
}
