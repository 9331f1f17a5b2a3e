import { selectAlarmConfig } from '../../../src/store/alarms/alarmConfigsSlice';
import { chooseBuiltInSound, pickCustomSound } from '../../../src/store/alarms/alarmSoundThunks';
import { triggerAlarm } from '../../../src/store/alarms/alarmThunks';
import { flushPromises, startApp } from '../../support/startApp';

const SOUND_FILE = { name: 'Horn.mp3', mimeType: 'audio/mpeg', bytes: Buffer.from('ID3 audio') };
const OVERSIZED_BYTES = new Uint8Array(20 * 1024 * 1024 + 1);

async function pickFile(overrides = {}, peakLevel = 1) {
  const app = await startApp();
  app.device.alarmPlayer.peakLevel = peakLevel;
  app.device.documentPicker.chooseDocuments = async () => [{ ...SOUND_FILE, ...overrides }];
  const refusal = await app.store.dispatch(pickCustomSound('motion'));
  return { ...app, refusal };
}

describe('a sound picked from a file', () => {
  it('plays after its original is deleted', async () => {
    const { device, store } = await pickFile();
    device.privateFiles.externalFiles.clear();

    store.dispatch(triggerAlarm('motion'));

    const { customSoundUri } = device.alarmPlayer.output;
    expect(device.privateFiles.getBytesAtUri(customSoundUri)).toEqual(SOUND_FILE.bytes);
  });

  it.each([
    ['text', { bytes: Buffer.from('not audio') }, 'unplayable'],
    ['empty', { bytes: new Uint8Array() }, 'unplayable'],
    ['oversized', { bytes: OVERSIZED_BYTES }, 'tooLarge'],
    [
      'oversized with no reported size',
      { bytes: OVERSIZED_BYTES, reportedSizeBytes: null },
      'tooLarge',
    ],
  ])('is refused when it is %s', async (_name, overrides, expectedRefusal) => {
    const { refusal } = await pickFile(overrides);

    expect(refusal).toBe(expectedRefusal);
  });

  it.each([
    [0, 'tooQuiet'],
    [0.05, 'tooQuiet'],
    [0.5, null],
    [null, 'unplayable'],
  ])('with the peak level %s has the refusal %s', async (peakLevel, expectedRefusal) => {
    const { refusal } = await pickFile({}, peakLevel);

    expect(refusal).toBe(expectedRefusal);
  });

  it('is previewed once selected', async () => {
    const { device } = await pickFile();

    expect(device.soundPlayer.playedSounds).toEqual([{ uri: expect.stringContaining('sounds/') }]);
  });

  it('is not selected when refused', async () => {
    const { store } = await pickFile({ bytes: new Uint8Array() });

    expect(selectAlarmConfig(store.getState(), 'motion').customSound).toBeNull();
  });

  it('is deleted when a built-in sound replaces it', async () => {
    const { device, store } = await pickFile();

    store.dispatch(chooseBuiltInSound('motion', 'bell'));
    await flushPromises();

    expect(await device.privateFiles.listDirectory('sounds')).toEqual([]);
  });
});
