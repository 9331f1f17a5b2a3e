import type * as ExpoAudio from 'expo-audio';
import type { Vibration } from 'react-native';

import { createAlarmSound } from './alarmSound';
import type { IosDevice } from '../../../modules/lapwing/src/iosDevice';
import type { AlarmOutput, AlarmPlayer } from '../../ports/alarmPlayer';
import type { CancelTask, Scheduler } from '../../ports/scheduler';
import { logFailure, runLoggingFailure } from '../common/logFailure';
import { createPeakLevelMeter } from '../common/peakLevel';
import type { SoundAssets } from '../common/soundPlayer';

interface AlarmDependencies {
  audio: Pick<typeof ExpoAudio, 'createAudioPlayer' | 'setAudioModeAsync'>;
  device: Pick<IosDevice, 'measurePeakLevel' | 'prepareAudioOutput' | 'setTorchEnabled'>;
  scheduler: Scheduler;
  soundAssets: SoundAssets;
  vibration: Pick<typeof Vibration, 'vibrate'>;
}

/** The torch toggles at each tick: 2 flashes per second, below WCAG's limit of 3. */
const TICK_INTERVAL_MS = 250;
const TICKS_PER_VIBRATION = 4;

/** Returns the function that stops the alarm. */
function startOutput(
  { audio, device, scheduler, soundAssets, vibration }: AlarmDependencies,
  output: AlarmOutput,
): () => void {
  const sound = createAlarmSound(audio, soundAssets, output);
  let tickCount = 0;
  let cancelNextTick: CancelTask;

  function setTorchEnabled(isEnabled: boolean): void {
    if (output.shouldFlash) {
      device.setTorchEnabled(isEnabled).catch((error) => logFailure('setTorchEnabled', error));
    }
  }

  function runTick(): void {
    cancelNextTick = scheduler.scheduleTask(TICK_INTERVAL_MS, runTick);
    // Siri, a call and unplugged headphones pause the player, and expo-audio's microphone stream
    // disables output when it starts or stops. Each tick recovers from all of them.
    runLoggingFailure('prepareAudioOutput', () => device.prepareAudioOutput(true));
    runLoggingFailure('ensurePlaying', () => sound.ensurePlaying());
    if (output.shouldVibrate && tickCount % TICKS_PER_VIBRATION === 0) {
      vibration.vibrate();
    }
    setTorchEnabled(tickCount % 2 === 0);
    tickCount += 1;
  }

  runTick();

  return () => {
    cancelNextTick();
    sound.release();
    setTorchEnabled(false);
    runLoggingFailure('prepareAudioOutput', () => device.prepareAudioOutput(false));
  };
}

/** An iOS app cannot set the system volume, so `volumePercent` is relative to it. */
export function createIosAlarmPlayer(dependencies: AlarmDependencies): AlarmPlayer {
  let stopOutput: (() => void) | null = null;

  // By default, expo-audio pauses every player when the screen locks.
  dependencies.audio
    .setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'mixWithOthers',
    })
    .catch((error) => logFailure('setAudioModeAsync', error));

  function stopAlarm(): void {
    stopOutput?.();
    stopOutput = null;
  }

  return {
    startAlarm: (output) => {
      stopAlarm();
      stopOutput = startOutput(dependencies, output);
    },
    stopAlarm,
    measurePeakLevel: createPeakLevelMeter(dependencies.device),
    // iOS does not restart a terminated app, and its Focus modes do not silence playback.
    getSoundingCauses: () => [],
    isAlarmStreamMuted: () => false,
  };
}
