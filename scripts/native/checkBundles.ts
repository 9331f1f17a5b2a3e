import { join } from 'node:path';

import { z } from 'zod';

import { runExpoCli } from './expoCli';
import { readSourceFiles } from './sourceFiles';

const PLATFORMS = ['android', 'ios'];

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** `sourcePaths` are a source map's, where `/` is the project root. */
export function findBundleProblems(platform: string, sourcePaths: string[]): string[] {
  // Without this guard, an empty map or another path format would pass the check below.
  if (!sourcePaths.includes('/index.ts')) {
    return [`The ${platform} source map does not list /index.ts`];
  }
  return sourcePaths
    .filter((path) => /^\/(dev|test)\//.test(path))
    .map((path) => `The ${platform} bundle contains ${path}`);
}

export function checkBundles(outputDirectory: string): string[] {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no binary for Linux on Arm.
  const isLinuxOnArm = process.platform === 'linux' && process.arch === 'arm64';
  const options = [...platformOptions, ...(isLinuxOnArm ? ['--no-bytecode'] : [])];
  runExpoCli(['export', ...options, '--source-maps', '--output-dir', outputDirectory], '.');
  return PLATFORMS.flatMap((platform) => {
    const sourceMaps = readSourceFiles(join(outputDirectory, '_expo/static/js', platform), '.map');
    const sourcePaths = sourceMaps.flatMap(
      ({ text }) => sourceMapSchema.parse(JSON.parse(text)).sources,
    );
    return findBundleProblems(platform, sourcePaths);
  });
}
