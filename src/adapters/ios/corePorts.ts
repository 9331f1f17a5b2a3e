import * as Audio from 'expo-audio';
import * as Battery from 'expo-battery';
import * as ScreenCapture from 'expo-screen-capture';
import { Accelerometer } from 'expo-sensors';
import { Linking, Vibration } from 'react-native';

import { createAccelerationSubscription } from './accelerometer';
import { createIosAlarmPlayer } from './alarmPlayer';
import { createIosClock } from './clock';
import { createPlugSensor } from './plugSensor';
import { createProximitySubscription } from './proximity';
import { createIosScheduler } from './scheduler';
import { startScreenProtection } from './screenProtection';
import { getIosDevice } from '../../../modules/lapwing/src/iosDevice';
import { SOUND_ASSETS } from '../../constants/soundAssets';
import type { CorePorts } from '../../ports/corePorts';
import {
  createCommonPermissionHandlers,
  createCommonPorts,
  createMicrophoneSensor,
} from '../common/commonPorts';
import { logFailure, runLoggingFailure } from '../common/logFailure';

/** Call once at start-up: it also applies the screen and storage protections. */
export function createIosCorePorts(): CorePorts {
  const device = getIosDevice();
  // The keychain outlives an uninstall while the recovery slot does not. Without a namespace per
  // installation, a reinstall would ask for the old PIN and offer no way to reset it.
  const commonPorts = createCommonPorts(device, () => `lapwing.${device.getInstallationId()}`);
  const { appLifecycle, cryptography, soundPlayer } = commonPorts;
  const clock = createIosClock(device, () => cryptography.createUuid());
  const scheduler = createIosScheduler(clock, appLifecycle);

  startScreenProtection(ScreenCapture, appLifecycle);
  device
    .excludeDocumentsFromBackup()
    .catch((error) => logFailure('excludeDocumentsFromBackup', error));
  device.deletePickerCopies().catch((error) => logFailure('deletePickerCopies', error));

  return {
    ...commonPorts,
    activityControl: null,
    alarmPlayer: createIosAlarmPlayer({
      audio: Audio,
      device,
      scheduler,
      soundAssets: SOUND_ASSETS,
      vibration: Vibration,
    }),
    clock,
    eventQueue: null,
    guardService: null,
    permissions: {
      handlers: createCommonPermissionHandlers(),
      openAppSettings: () => Linking.openSettings(),
    },
    privacyCover: null,
    scheduler,
    screenMonitor: null,
    sensorSource: {
      ...createPlugSensor(Battery),
      onAccelerationBatch: createAccelerationSubscription(Accelerometer, device),
      ...createMicrophoneSensor(),
      onProximityReading: createProximitySubscription(device),
    },
    soundPlayer: {
      ...soundPlayer,
      playSound: (source) => {
        // expo-audio's microphone stream leaves the session in a category that has no output.
        runLoggingFailure('prepareAudioOutput', () => device.prepareAudioOutput(false));
        soundPlayer.playSound(source);
      },
    },
    telephony: null,
  };
}
