import type { AudioPlayer } from 'expo-audio';

import type { AlarmOutput } from '../../ports/alarmPlayer';
import {
  type PlaybackLibrary,
  PLAYER_OPTIONS,
  releasePlayer,
  type SoundAssets,
} from '../common/soundPlayer';

export interface AlarmSound {
  /** Starts or resumes the loop. Throws while the system refuses playback. */
  ensurePlaying(): void;
  release(): void;
}

/** Counted in calls of `ensurePlaying`. A load error can be sent before a listener is attached. */
const MAX_CUSTOM_SOUND_LOAD_ATTEMPTS = 4;

export function createAlarmSound(
  audio: PlaybackLibrary,
  soundAssets: SoundAssets,
  output: AlarmOutput,
): AlarmSound {
  let customSoundUri = output.customSoundUri;
  let player: AudioPlayer | null = null;
  let loadAttemptCount = 0;

  function createPlayer(): AudioPlayer {
    const source = customSoundUri === null ? soundAssets[output.soundId] : { uri: customSoundUri };
    const newPlayer = audio.createAudioPlayer(source, PLAYER_OPTIONS);
    newPlayer.loop = true;
    newPlayer.volume = output.volumePercent / 100;
    return newPlayer;
  }

  function release(): void {
    if (player) {
      releasePlayer(player);
      player = null;
    }
  }

  return {
    ensurePlaying: () => {
      loadAttemptCount = player?.isLoaded ? 0 : loadAttemptCount + 1;
      if (customSoundUri !== null && loadAttemptCount > MAX_CUSTOM_SOUND_LOAD_ATTEMPTS) {
        customSoundUri = null;
        release();
      }
      player ??= createPlayer();
      if (!player.playing) {
        player.play();
      }
    },
    release,
  };
}
