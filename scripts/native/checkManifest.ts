import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { findComponentProblems } from './components';
import { runExpoCli } from './expoCli';
import {
  findImportProblems,
  findModuleRegistrationProblems,
  parseSubclasses,
} from './kotlinDeclarations';
import { type AndroidProject, findReleaseProblems, getReleasePermissions } from './releaseRules';
import { findResourceProblems, listResources } from './resources';
import { MODULE_SOURCE_DIRECTORY, readSourceFiles } from './sourceFiles';
import { findElements, parseXml, type XmlElement } from './xml';
import moduleConfig from '../../modules/lapwing/expo-module.config.json';

const PREBUILD_INPUT_PATHS = ['app.config.ts', 'assets', 'modules', 'package.json', 'plugins'];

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

function readAndroidProject(appDirectory: string): AndroidProject {
  const mainManifest = readXml(appDirectory, 'main/AndroidManifest.xml');
  const [application] = findElements(mainManifest, 'application');
  const rulesPath = application?.attributes['android:dataExtractionRules']?.replace('@', 'res/');
  return {
    mainManifest,
    releaseManifest: readXml(appDirectory, 'release/AndroidManifest.xml'),
    moduleManifest: readXml(MODULE_SOURCE_DIRECTORY, 'AndroidManifest.xml'),
    dataExtractionRules: rulesPath ? readXml(MODULE_SOURCE_DIRECTORY, `${rulesPath}.xml`) : null,
    appResources: listResources(join(appDirectory, 'main/res')),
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
    ...findReleaseProblems(project),
  ];
}
