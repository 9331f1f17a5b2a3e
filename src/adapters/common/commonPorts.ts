import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Audio from 'expo-audio';
import * as Crypto from 'expo-crypto';
import * as DocumentPicker from 'expo-document-picker';
import * as FileSystem from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import * as LocalAuthentication from 'expo-local-authentication';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import { hkdf, scrypt } from 'react-native-quick-crypto';

import { createAppLifecycle } from './appLifecycle';
import { createBiometrics } from './biometrics';
import { createCryptography } from './cryptography';
import { createDocumentPicker } from './documentPicker';
import { createExpoPermissionHandler } from './expoPermissionHandler';
import type { NativeFiles } from './fileHandles';
import { createHaptics } from './haptics';
import { createKeystore } from './keystore';
import { createMicrophoneSource } from './microphone';
import { createNotifier } from './notifier';
import { createPrivateFiles } from './privateFiles';
import { createScreenWake } from './screenWake';
import { createSoundPlayer } from './soundPlayer';
import { SOUND_ASSETS } from '../../constants/soundAssets';
import { i18n } from '../../i18n';
import type { CorePorts } from '../../ports/corePorts';
import type { PermissionHandler } from '../../ports/permissions';
import type { MicrophoneSensor } from '../../ports/sensorSource';
import { observeSubscribers } from '../../utils/observeSubscribers';

export type CommonPorts = Pick<
  CorePorts,
  | 'appLifecycle'
  | 'biometrics'
  | 'cryptography'
  | 'documentPicker'
  | 'haptics'
  | 'keystore'
  | 'keyValueStorage'
  | 'notifier'
  | 'privateFiles'
  | 'screenWake'
  | 'soundPlayer'
>;

/**
 * Creates the ports that Android and iOS share. Keystore entries are stored under the result of
 * `getKeychainNamespace`, so it must not change while the app is installed.
 */
export function createCommonPorts(
  nativeFiles: NativeFiles,
  getKeychainNamespace: () => string = () => 'lapwing',
): CommonPorts {
  const appLifecycle = createAppLifecycle(AppState);
  return {
    appLifecycle,
    biometrics: createBiometrics(SecureStore, LocalAuthentication, getKeychainNamespace),
    cryptography: createCryptography(Crypto, { hkdf, scrypt }),
    documentPicker: createDocumentPicker(DocumentPicker),
    haptics: createHaptics(Haptics),
    keystore: createKeystore(SecureStore, getKeychainNamespace),
    keyValueStorage: AsyncStorage,
    notifier: createNotifier(Notifications, i18n.t('common.appName')),
    privateFiles: createPrivateFiles(FileSystem, nativeFiles),
    screenWake: createScreenWake(KeepAwake, appLifecycle),
    soundPlayer: createSoundPlayer(Audio, SOUND_ASSETS),
  };
}

export function createCommonPermissionHandlers(): Record<
  'microphone' | 'notifications',
  PermissionHandler
> {
  return {
    microphone: createExpoPermissionHandler(
      Audio.getRecordingPermissionsAsync,
      Audio.requestRecordingPermissionsAsync,
    ),
    notifications: createExpoPermissionHandler(
      Notifications.getPermissionsAsync,
      Notifications.requestPermissionsAsync,
    ),
  };
}

export function createMicrophoneSensor(): MicrophoneSensor {
  const { subscribe, onActiveChange } = observeSubscribers(
    createMicrophoneSource(Audio.AudioModule),
  );
  return { onAudioChunk: subscribe, onRecordingChange: onActiveChange };
}
