import { Asset } from 'expo-asset';

import { SOUND_ASSETS } from '../src/constants/soundAssets';
import type { SoundSource } from '../src/ports/soundPlayer';
import type { FakeDevice } from '../test/fakes/fakeDevice';

const POLL_INTERVAL_MS = 50;

/** Plays through the browser whatever the fake players of `device` are playing. */
export function connectBrowserAudio({ alarmPlayer, privateFiles, soundPlayer }: FakeDevice): void {
  const audio = new Audio();
  let currentRequest: object | null = null;

  function playSource(source: SoundSource, volume: number, shouldLoop: boolean): void {
    audio.src =
      'soundId' in source
        ? Asset.fromModule(SOUND_ASSETS[source.soundId]).uri
        : URL.createObjectURL(new Blob([privateFiles.getBytesAtUri(source.uri)?.slice() ?? '']));
    audio.volume = volume;
    audio.loop = shouldLoop;
    // Rejects when the next request interrupts it.
    audio.play().catch(() => undefined);
  }

  setInterval(() => {
    const { output } = alarmPlayer;
    const request = output ?? soundPlayer.currentSound;
    if (request === currentRequest) {
      return;
    }
    currentRequest = request;
    audio.pause();
    if (output !== null) {
      const { customSoundUri, soundId, volumePercent } = output;
      playSource(customSoundUri ? { uri: customSoundUri } : { soundId }, volumePercent / 100, true);
    } else if (soundPlayer.currentSound !== null) {
      playSource(soundPlayer.currentSound, 1, false);
    }
  }, POLL_INTERVAL_MS);
}
