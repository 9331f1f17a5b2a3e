import { findReleaseProblems } from '../../../scripts/native/releaseRules';
import { parseXml } from '../../../scripts/native/xml';
import { ALARM_SOUND_IDS } from '../../../src/ports/soundPlayer';

const EXCLUSIONS_XML = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');

/** Returns a valid project, with the first `searchText` of each file replaced. */
function createProject(searchText = '', replacementText = '') {
  const parseFile = (text) => parseXml(`<root>${text.replace(searchText, replacementText)}</root>`);
  return {
    mainManifest: parseFile(`
      <uses-permission android:name="android.permission.INTERNET" />
      <uses-permission android:name="ACTIVITY_RECOGNITION" tools:node="remove" />
      <uses-permission android:name="READ_MEDIA_IMAGES" tools:node="replace" />
      <application android:allowBackup="false">
        <activity android:configChanges="fontScale|density|locale|layoutDirection" />
      </application>`),
    releaseManifest: parseFile(
      '<uses-permission android:name="android.permission.INTERNET" tools:node="remove" />',
    ),
    moduleManifest: parseFile('<uses-permission android:name="VIBRATE" />'),
    libraryManifests: [
      parseFile(`
        <uses-permission android:name="USE_BIOMETRIC" />
        <uses-permission android:name="READ_MEDIA_IMAGES" android:maxSdkVersion="33" />`),
    ],
    permissionsPage: '`CAMERA` `INTERNET` `READ_MEDIA_IMAGES` `USE_BIOMETRIC` `VIBRATE`',
    dataExtractionRules: parseFile(`
      <device-transfer>${EXCLUSIONS_XML}</device-transfer>
      <cloud-backup>${EXCLUSIONS_XML}</cloud-backup>`),
    appResources: [
      'drawable/notification_icon',
      'raw/lapwing_keep',
      ...ALARM_SOUND_IDS.map((soundId) => `raw/lapwing_sound_${soundId}`),
    ].filter((name) => name !== searchText),
  };
}

it('accepts a project that follows every rule', () => {
  expect(findReleaseProblems(createProject())).toEqual([]);
});

it.each([
  ['Release builds keep android.permission.INTERNET', 'INTERNET" tools:node="remove"', 'INTERNET"'],
  ['Debug builds lack android.permission.INTERNET', 'INTERNET" />', 'CAMERA" />'],
  ['Release builds block VIBRATE, which the module declares', 'ACTIVITY_RECOGNITION', 'VIBRATE'],
  ['docs/permissions.md does not list READ_SMS', 'USE_BIOMETRIC', 'android.permission.READ_SMS'],
  ["A library's maxSdkVersion limits READ_MEDIA_IMAGES", ' tools:node="replace"', ''],
  ['The application needs allowBackup="false" and dataExtractionRules', '"false"', '"true"'],
  ['Section device-transfer does not exclude domain root', 'path="."', 'path="cache"'],
  ["The activity's configChanges lacks fontScale", 'fontScale|', ''],
  ['The app lacks resource raw/lapwing_sound_siren', 'raw/lapwing_sound_siren', ''],
])('reports: %s', (expectedProblem, searchText, replacementText) => {
  expect(findReleaseProblems(createProject(searchText, replacementText))).toEqual([
    expectedProblem,
  ]);
});
