import type * as ExpoAudio from 'expo-audio';

import { logFailure } from './logFailure';
import type { BuiltInSoundId, SoundPlayer } from '../../ports/soundPlayer';

export type PlaybackLibrary = Pick<typeof ExpoAudio, 'createAudioPlayer'>;

/** The bundler's asset id of each built-in sound. */
export type SoundAssets = Record<BuiltInSoundId, number>;

/** By default, iOS deactivates the audio session after a sound, which also stops the microphone. */
export const PLAYER_OPTIONS: ExpoAudio.AudioPlayerOptions = { keepAudioSessionActive: true };

const LOAD_TIMEOUT_MS = 5000;

function waitForDurationMs(player: ExpoAudio.AudioPlayer): Promise<number | null> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(null), LOAD_TIMEOUT_MS);

    function handleStatus({ error, isLoaded, duration }: ExpoAudio.AudioStatus): void {
      if (error || isLoaded) {
        clearTimeout(timeout);
        resolve(!error && duration > 0 ? Math.round(duration * 1000) : null);
      }
    }

    player.addListener('playbackStatusUpdate', handleStatus);
    handleStatus(player.currentStatus);
  });
}

export function createSoundPlayer(audio: PlaybackLibrary, soundAssets: SoundAssets): SoundPlayer {
  let currentPlayer: ExpoAudio.AudioPlayer | null = null;

  function stopSound(): void {
    if (currentPlayer) {
      releasePlayer(currentPlayer);
      currentPlayer = null;
    }
  }

  return {
    playSound: (source) => {
      stopSound();
      try {
        const audioSource = 'uri' in source ? source : soundAssets[source.soundId];
        const player = audio.createAudioPlayer(audioSource, PLAYER_OPTIONS);
        currentPlayer = player;
        player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
          if ((didJustFinish || error) && player === currentPlayer) {
            stopSound();
          }
        });
        player.play();
      } catch (error) {
        logFailure('playSound', error);
      }
    },
    stopSound,
    getDurationMs: async (uri) => {
      const player = audio.createAudioPlayer({ uri }, PLAYER_OPTIONS);
      try {
        return await waitForDurationMs(player);
      } finally {
        releasePlayer(player);
      }
    },
  };
}

/** `remove` only unregisters a player; `release` stops its sound and frees its decoder. */
export function releasePlayer(player: ExpoAudio.AudioPlayer): void {
  player.remove();
  player.release();
}
