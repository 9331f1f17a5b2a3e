import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { z } from 'zod';

import { findComponentProblems } from './components';
import { runExpoCli } from './expoCli';
import {
  findImportProblems,
  findModuleRegistrationProblems,
  parseSubclasses,
} from './kotlinDeclarations';
import {
  type AndroidProject,
  findReleaseProblems,
  getReleasePermissions,
  PERMISSIONS_PAGE_PATH,
} from './releaseRules';
import { findResourceProblems, findTranslationProblems, listResources } from './resources';
import { MODULE_SOURCE_DIRECTORY, readSourceFiles } from './sourceFiles';
import { findElements, parseXml, type XmlElement } from './xml';
import moduleConfig from '../../modules/lapwing/expo-module.config.json';

const PREBUILD_INPUT_PATHS = ['app.config.ts', 'assets', 'modules', 'package.json', 'plugins'];

const lockFileSchema = z.object({ packages: z.record(z.string(), z.unknown()) });

/** Prebuild writes into its project, so it runs on a copy. Returns the app's `src` directory. */
function runPrebuild(outputDirectory: string): string {
  for (const path of PREBUILD_INPUT_PATHS) {
    cpSync(path, join(outputDirectory, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(outputDirectory, 'node_modules'), 'junction');
  runExpoCli(['prebuild', '--platform', 'android', '--no-install'], outputDirectory);
  return join(outputDirectory, 'android/app/src');
}

function readXml(...pathSegments: string[]): XmlElement {
  return parseXml(readFileSync(join(...pathSegments), 'utf8'));
}

/** Covers the npm packages. The manifests of their Maven dependencies exist only in a Gradle build. */
function readLibraryManifests(): XmlElement[] {
  const { packages } = lockFileSchema.parse(JSON.parse(readFileSync('package-lock.json', 'utf8')));
  return Object.keys(packages)
    .map((packageDirectory) => join(packageDirectory, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .map((path) => readXml(path));
}

function readAndroidProject(appDirectory: string): AndroidProject {
  const mainManifest = readXml(appDirectory, 'main/AndroidManifest.xml');
  const [application] = findElements(mainManifest, 'application');
  const rulesPath = application?.attributes['android:dataExtractionRules']?.replace('@', 'res/');
  return {
    mainManifest,
    releaseManifest: readXml(appDirectory, 'release/AndroidManifest.xml'),
    moduleManifest: readXml(MODULE_SOURCE_DIRECTORY, 'AndroidManifest.xml'),
    libraryManifests: readLibraryManifests(),
    dataExtractionRules: rulesPath ? readXml(MODULE_SOURCE_DIRECTORY, `${rulesPath}.xml`) : null,
    appResources: listResources(join(appDirectory, 'main/res')),
    permissionsPage: readFileSync(PERMISSIONS_PAGE_PATH, 'utf8'),
  };
}

export function checkManifest(outputDirectory: string): string[] {
  const appDirectory = runPrebuild(outputDirectory);
  const project = readAndroidProject(appDirectory);
  const kotlinFiles = readSourceFiles(MODULE_SOURCE_DIRECTORY, '.kt');
  const subclasses = kotlinFiles.flatMap(parseSubclasses);
  const moduleFiles = [...kotlinFiles, ...readSourceFiles(MODULE_SOURCE_DIRECTORY, '.xml')];
  const moduleResources = listResources(join(MODULE_SOURCE_DIRECTORY, 'res'));
  const appManifests = readSourceFiles(appDirectory, 'AndroidManifest.xml');
  return [
    ...findComponentProblems(project.moduleManifest, subclasses, getReleasePermissions(project)),
    ...findModuleRegistrationProblems(subclasses, moduleConfig.android.modules),
    ...findImportProblems(kotlinFiles),
    ...findResourceProblems(moduleFiles, moduleResources),
    ...findResourceProblems(appManifests, [...project.appResources, ...moduleResources]),
    ...findTranslationProblems(
      readSourceFiles(join(MODULE_SOURCE_DIRECTORY, 'res/values'), '.xml'),
      readSourceFiles(join(MODULE_SOURCE_DIRECTORY, 'res/values-hi'), '.xml'),
    ),
    ...findReleaseProblems(project),
  ];
}
