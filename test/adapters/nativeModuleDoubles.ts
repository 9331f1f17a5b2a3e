import { parseNativeModules } from '../../scripts/native/moduleInterfaces';
import { MODULE_DIRECTORY, readSourceFiles } from '../../scripts/native/sourceFiles';

const DENIED_PERMISSION = { granted: false, canAskAgain: true, status: 'undetermined' };

/** What the native functions return on a fresh install. The other functions return null. */
const RESULTS_BY_FUNCTION_NAME = {
  canDrawOverlays: false,
  getBootCount: 1,
  getBootSessionId: '0a1b2c3d-0000-4000-8000-000000000000',
  getElapsedMs: 1000,
  getInstallationId: 'installation',
  getManufacturer: 'Google',
  getOwnPackageName: 'app.lapwing.security',
  getPackageRoles: {},
  getRuntimePermissions: DENIED_PERMISSION,
  getSoundingCauses: [],
  getStatus: { isRunning: false, hasMicrophoneAccess: false, hasCameraAccess: false },
  getStoredPolicy: { lockedPackageNames: [], protectedPackageNames: [] },
  getWindows: [],
  hasBatteryExemption: false,
  hasScope: false,
  hasUsageAccess: false,
  isAdminActive: false,
  isAlarmStreamMuted: false,
  isBackgroundRestricted: false,
  isListenerConnected: false,
  isScreenOn: false,
  isServiceConnected: false,
  listPackages: [],
  listProcessExits: [],
  readBattery: { level: 80, scale: 100, plugType: 0, temperature: 300, chargeCounter: 0 },
  takeEvents: [],
};

function installModule(name, members) {
  globalThis.expo.modules[name] = members;
}

/** Installs one double per Kotlin or Swift module, with only the functions that it defines. */
export function installLapwingModules(extension: '.kt' | '.swift') {
  const sourceFiles = readSourceFiles(MODULE_DIRECTORY, extension);
  for (const { name, members } of sourceFiles.flatMap(parseNativeModules)) {
    const functions = {};
    for (const [, kind, functionName] of members.join().matchAll(/(a?sync) function (\w+)/g)) {
      const result = RESULTS_BY_FUNCTION_NAME[functionName] ?? null;
      functions[functionName] = jest.fn(() =>
        kind === 'async' ? Promise.resolve(result) : result,
      );
    }
    installModule(name, functions);
  }
}

export function removeLapwingModules() {
  for (const name of Object.keys(globalThis.expo.modules)) {
    if (name.startsWith('Lapwing')) {
      delete globalThis.expo.modules[name];
    }
  }
}

/** Supplies the native parts of Expo's libraries that jest-expo lacks, or leaves without results. */
export function installLibraryModules() {
  const getPermissionsAsync = async () => DENIED_PERMISSION;
  const resolveNull = async () => null;
  installModule('ExpoAudio', {
    AudioPlayer: class {},
    AudioRecorder: class {},
    getRecordingPermissionsAsync: getPermissionsAsync,
    setAudioModeAsync: resolveNull,
  });
  installModule('ExpoBattery', {
    getBatteryLevelAsync: async () => 0.8,
    getBatteryStateAsync: async () => 1,
  });
  installModule('ExpoCamera', { getCameraPermissionsAsync: getPermissionsAsync });
  // jest-expo otherwise poses as Expo Go, where expo-notifications logs a warning.
  installModule('ExpoGo', false);
  installModule('ExpoIntentLauncher', {});
  installModule('ExpoLightSensor', {});
  installModule('ExpoMediaLibraryNext', {
    Album: class {},
    Asset: class {},
    Query: class {},
    getPermissionsAsync,
  });
  installModule('ExpoNotificationChannelGroupManager', {});
  installModule('ExpoNotificationChannelManager', {});
  installModule('ExpoNotificationPermissionsModule', { getPermissionsAsync });
  installModule('ExpoNotificationPresenter', {
    dismissNotificationAsync: resolveNull,
    getPresentedNotificationsAsync: async () => [],
  });
  installModule('ExpoSecureStore', { getValueWithKeyAsync: jest.fn(resolveNull) });
  installModule('ExpoVideo', { VideoPlayer: class {} });
}
