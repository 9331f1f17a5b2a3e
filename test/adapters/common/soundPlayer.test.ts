import { createAudioLibrary, silenceWarnings, SOUND_ASSETS } from './libraryDoubles';
import { createSoundPlayer } from '../../../src/adapters/common/soundPlayer';

jest.useFakeTimers();
silenceWarnings();

const URI = 'file:///horn.mp3';

function createAdapter() {
  const audio = createAudioLibrary();
  return { audio, soundPlayer: createSoundPlayer(audio, SOUND_ASSETS) };
}

it('replaces the current sound', () => {
  const { audio, soundPlayer } = createAdapter();
  soundPlayer.playSound({ uri: URI });

  soundPlayer.playSound({ soundId: 'bell' });

  expect(audio.getPlayingSources()).toEqual([SOUND_ASSETS.bell]);
});

it('releases the player when its sound ends', () => {
  const { audio, soundPlayer } = createAdapter();
  soundPlayer.playSound({ soundId: 'bell' });

  audio.players[0].emit('playbackStatusUpdate', { didJustFinish: true });

  expect(audio.players[0].isReleased).toBe(true);
});

it('does not throw when no player can be created', () => {
  const { audio, soundPlayer } = createAdapter();
  audio.createAudioPlayer.mockImplementation(() => {
    throw new Error('No decoder');
  });

  expect(() => soundPlayer.playSound({ uri: URI })).not.toThrow();
});

it.each([
  [{ isLoaded: true, duration: 2.5, error: null }, 2500],
  [{ isLoaded: true, duration: 0, error: null }, null],
  [{ isLoaded: false, duration: 0, error: 'Source error' }, null],
])('maps the status %j to the duration %s', async (status, expectedMs) => {
  const { audio, soundPlayer } = createAdapter();
  const durationMs = soundPlayer.getDurationMs(URI);

  audio.players[0].emit('playbackStatusUpdate', status);

  expect(await durationMs).toBe(expectedMs);
});

it('reports no duration for a file that never loads', async () => {
  const durationMs = createAdapter().soundPlayer.getDurationMs(URI);

  jest.advanceTimersByTime(5000);

  expect(await durationMs).toBeNull();
});
