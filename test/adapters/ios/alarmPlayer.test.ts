import { createIosAlarmPlayer } from '../../../src/adapters/ios/alarmPlayer';
import { FakeClock } from '../../fakes/fakeClock';
import { createAudioLibrary, silenceWarnings, SOUND_ASSETS } from '../common/libraryDoubles';

silenceWarnings();

const CUSTOM_URI = 'file:///horn.mp3';
const OUTPUT = {
  causes: ['motion'],
  soundId: 'siren',
  customSoundUri: null,
  volumePercent: 80,
  shouldVibrate: false,
  shouldFlash: false,
};

function startAlarm(overrides = {}, prepareAudioOutput = jest.fn()) {
  const dependencies = {
    audio: createAudioLibrary(),
    device: {
      prepareAudioOutput,
      setTorchEnabled: jest.fn(async () => {}),
      measurePeakLevel: jest.fn(),
    },
    scheduler: new FakeClock(),
    soundAssets: SOUND_ASSETS,
    vibration: { vibrate: jest.fn() },
  };
  const alarmPlayer = createIosAlarmPlayer(dependencies);
  alarmPlayer.startAlarm({ ...OUTPUT, ...overrides });
  return { ...dependencies, alarmPlayer };
}

it('loops the sound at once at the requested volume', () => {
  expect(startAlarm().audio.players).toMatchObject([
    { source: SOUND_ASSETS.siren, playing: true, loop: true, volume: 0.8 },
  ]);
});

it('allows playback in the background', () => {
  expect(startAlarm().audio.setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ shouldPlayInBackground: true }),
  );
});

it('forces the speaker only while the alarm sounds', async () => {
  const { alarmPlayer, device, scheduler } = startAlarm();
  await scheduler.advanceTime(250);

  alarmPlayer.stopAlarm();

  expect(device.prepareAudioOutput.mock.calls.flat()).toEqual([true, true, false]);
});

it('plays even when the audio session cannot be prepared', () => {
  const { audio } = startAlarm({}, () => {
    throw new Error('Insufficient priority');
  });

  expect(audio.getPlayingSources()).toEqual([SOUND_ASSETS.siren]);
});

it('resumes a sound that the system paused', async () => {
  const { audio, scheduler } = startAlarm();
  audio.players[0].playing = false;

  await scheduler.advanceTime(250);

  expect(audio.getPlayingSources()).toEqual([SOUND_ASSETS.siren]);
});

it.each([
  [true, { uri: CUSTOM_URI }],
  [false, SOUND_ASSETS.siren],
])('with a custom sound that loads: %s, plays %j after 1 s', async (isLoaded, expectedSource) => {
  const { audio, scheduler } = startAlarm({ customSoundUri: CUSTOM_URI });
  audio.players[0].isLoaded = isLoaded;

  await scheduler.advanceTime(1000);

  expect(audio.getPlayingSources()).toEqual([expectedSource]);
});

it('replaces a sounding alarm', async () => {
  const { alarmPlayer, audio, scheduler } = startAlarm();

  alarmPlayer.startAlarm({ ...OUTPUT, soundId: 'bell' });
  await scheduler.advanceTime(1000);

  expect(audio.getPlayingSources()).toEqual([SOUND_ASSETS.bell]);
});

it('stays silent after stopAlarm', async () => {
  const { alarmPlayer, audio, scheduler } = startAlarm();

  alarmPlayer.stopAlarm();
  await scheduler.advanceTime(1000);

  expect(audio.getPlayingSources()).toEqual([]);
});

it.each([
  [true, 3],
  [false, 0],
])('with shouldVibrate %s, vibrates %i times in 2 s', async (shouldVibrate, expectedCount) => {
  const { scheduler, vibration } = startAlarm({ shouldVibrate });

  await scheduler.advanceTime(2000);

  expect(vibration.vibrate).toHaveBeenCalledTimes(expectedCount);
});

it.each([
  [true, [true, false, true, false]],
  [false, []],
])('with shouldFlash %s, sets the torch to %j', async (shouldFlash, expectedStates) => {
  const { alarmPlayer, device, scheduler } = startAlarm({ shouldFlash });

  await scheduler.advanceTime(500);
  alarmPlayer.stopAlarm();

  expect(device.setTorchEnabled.mock.calls.flat()).toEqual(expectedStates);
});

it('reports the native peak level of a sound file', async () => {
  const { alarmPlayer, device } = startAlarm();
  device.measurePeakLevel.mockResolvedValue(0.02);

  expect(await alarmPlayer.measurePeakLevel(CUSTOM_URI, 3000)).toBe(0.02);
});
