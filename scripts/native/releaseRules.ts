import { getMergedPermissions } from './components';
import { getDifference } from './sourceFiles';
import { findElements, getAndroidName, type XmlElement } from './xml';
import { HANDLED_CONFIG_CHANGES } from '../../plugins/withConfigChanges';
import { ALARM_SOUND_IDS } from '../../src/ports/soundPlayer';

export const PERMISSIONS_PAGE_PATH = 'docs/permissions.md';

const INTERNET_PERMISSION = 'android.permission.INTERNET';
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** Kotlin looks these up in the app by name, so no build step would report their absence. */
const REQUIRED_APP_RESOURCES = [
  'drawable/notification_icon',
  'raw/lapwing_keep',
  ...ALARM_SOUND_IDS.map((soundId) => `raw/lapwing_sound_${soundId}`),
];

export interface AndroidProject {
  mainManifest: XmlElement;
  releaseManifest: XmlElement;
  moduleManifest: XmlElement;
  libraryManifests: XmlElement[];
  /** The file that the main manifest's `android:dataExtractionRules` names; null without one. */
  dataExtractionRules: XmlElement | null;
  appResources: string[];
  /** The text of the file at `PERMISSIONS_PAGE_PATH`. */
  permissionsPage: string;
}

export function getReleasePermissions(project: AndroidProject): string[] {
  return getMergedPermissions([
    project.releaseManifest,
    project.mainManifest,
    project.moduleManifest,
    ...project.libraryManifests,
  ]);
}

function findPermissionProblems(project: AndroidProject): string[] {
  const releasePermissions = getReleasePermissions(project);
  const modulePermissions = getMergedPermissions([project.moduleManifest]);
  const problems = getDifference(modulePermissions, releasePermissions).map(
    (name) => `Release builds block ${name}, which the module declares`,
  );
  if (releasePermissions.includes(INTERNET_PERMISSION)) {
    problems.push(`Release builds keep ${INTERNET_PERMISSION}`);
  }
  if (!getMergedPermissions([project.mainManifest]).includes(INTERNET_PERMISSION)) {
    problems.push(`Debug builds lack ${INTERNET_PERMISSION}`);
  }
  return problems;
}

function findUndocumentedPermissions(project: AndroidProject): string[] {
  return getReleasePermissions(project)
    .map((name) => name.replace('android.permission.', ''))
    .filter((name) => !project.permissionsPage.includes(`\`${name}\``));
}

/** Gradle merges a library's `maxSdkVersion` into a declaration that has none. */
function findLimitedPermissions(project: AndroidProject): string[] {
  const limitedNames = project.libraryManifests
    .flatMap((manifest) => findElements(manifest, 'uses-permission'))
    .filter(({ attributes }) => attributes['android:maxSdkVersion'] !== undefined)
    .map(getAndroidName);
  return [project.mainManifest, project.moduleManifest]
    .flatMap((manifest) => findElements(manifest, 'uses-permission'))
    .filter(({ attributes }) => !attributes['android:maxSdkVersion'] && !attributes['tools:node'])
    .map(getAndroidName)
    .filter((name) => limitedNames.includes(name));
}

function findBackupProblems({ mainManifest, dataExtractionRules }: AndroidProject): string[] {
  const [application] = findElements(mainManifest, 'application');
  if (application?.attributes['android:allowBackup'] !== 'false' || dataExtractionRules === null) {
    return ['The application needs allowBackup="false" and dataExtractionRules'];
  }
  return ['cloud-backup', 'device-transfer'].flatMap((sectionName) => {
    const excludedDomains = findElements(dataExtractionRules, sectionName)
      .flatMap((section) => findElements(section, 'exclude'))
      .filter(({ attributes }) => attributes.path === '.')
      .flatMap(({ attributes }) => attributes.domain ?? []);
    return getDifference(BACKUP_DOMAINS, excludedDomains).map(
      (domain) => `Section ${sectionName} does not exclude domain ${domain}`,
    );
  });
}

export function findReleaseProblems(project: AndroidProject): string[] {
  const [activity] = findElements(project.mainManifest, 'activity');
  const configChanges = activity?.attributes['android:configChanges']?.split('|') ?? [];
  return [
    ...findPermissionProblems(project),
    ...findUndocumentedPermissions(project).map(
      (name) => `${PERMISSIONS_PAGE_PATH} does not list ${name}`,
    ),
    ...findLimitedPermissions(project).map((name) => `A library's maxSdkVersion limits ${name}`),
    ...findBackupProblems(project),
    ...getDifference(HANDLED_CONFIG_CHANGES, configChanges).map(
      (name) => `The activity's configChanges lacks ${name}`,
    ),
    ...getDifference(REQUIRED_APP_RESOURCES, project.appResources).map(
      (name) => `The app lacks resource ${name}`,
    ),
  ];
}
