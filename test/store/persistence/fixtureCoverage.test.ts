import { pickCustomSound } from '../../../src/store/alarms/alarmSoundThunks';
import { savePatternLock } from '../../../src/store/appLock/lockThunks';
import { EVENT_TYPES, loggedEventSchema } from '../../../src/store/events/eventSchema';
import { updateSignatureList } from '../../../src/store/signatures/signatureThunks';
import keystoreV1 from '../../fixtures/credential/keystore.v1.json';
import photosV1 from '../../fixtures/intruders/photos.v1.json';
import signatureListV1 from '../../fixtures/signatureList.v1.json';
import eventsV1 from '../../fixtures/storage/events.v1.json';
import vaultV1 from '../../fixtures/vault/files.v1.json';
import { BROWSER, createOtherApp, TEST_PATTERN } from '../../support/appLock';
import { startWithEveryFeature } from '../../support/protection';
import { importDocuments, PHOTO } from '../../support/vault';
import { enterWrongPins } from '../intruders/intruderActions';

const PINNED_ENTRY_NAMES = [
  ...Object.keys(keystoreV1),
  ...Object.keys(photosV1.keystore),
  // In patternRecordV1.json.
  'pattern.<id>',
  // In smsPassphrase.v1.json.
  'smsPassphrase',
];

const PINNED_PATHS = [
  ...Object.keys(vaultV1.files),
  ...Object.keys(photosV1.files),
  // In signatureList.v1.json.
  'signatures/list.v1.json',
  // An unchanged copy of the owner's file. Its path is in storage/alarmConfigs.v1.json.
  'sounds/<id>.mp3',
];

const SOUND_FILE = { name: 'Horn.mp3', mimeType: 'audio/mpeg', bytes: Buffer.from('ID3 audio') };

function getNamePattern(name: string) {
  return name.replace(/[\da-f]{8}-[\da-f-]{27}/, '<id>').replace(/\d{13}/, '<time>');
}

function listUnpinnedNames(names: Iterable<string>, pinnedNames: string[]) {
  const pinnedPatterns = pinnedNames.map(getNamePattern);
  return [...names].filter((name) => !pinnedPatterns.includes(getNamePattern(name)));
}

async function createUsedDevice() {
  const app = await startWithEveryFeature();
  const { device, store } = app;
  await store.dispatch(savePatternLock(createOtherApp(BROWSER), TEST_PATTERN));
  await enterWrongPins(app);
  await app.unlockApp();
  await importDocuments(app, [PHOTO]);
  device.documentPicker.chooseDocuments = async () => [SOUND_FILE];
  await store.dispatch(pickCustomSound('motion'));
  const { listVersion: version, signatures: items } = signatureListV1;
  device.signatureSource.latestList = { version, items };
  await store.dispatch(updateSignatureList());
  return device;
}

describe('after every feature has been used, a version 1 fixture covers', () => {
  it('each keystore entry', async () => {
    const { keystore } = await createUsedDevice();

    expect(listUnpinnedNames(keystore.entries.keys(), PINNED_ENTRY_NAMES)).toEqual([]);
  });

  it('each private file', async () => {
    const { privateFiles } = await createUsedDevice();

    expect(listUnpinnedNames(privateFiles.files.keys(), PINNED_PATHS)).toEqual([]);
  });
});

describe('the events fixture', () => {
  it('holds every kind', () => {
    const kinds = loggedEventSchema.shape.detail.options.map(({ shape }) => shape.kind.value);

    expect(new Set(eventsV1.data.map(({ detail }) => detail.kind))).toEqual(new Set(kinds));
  });

  it('holds every type', () => {
    expect(new Set(eventsV1.data.map(({ type }) => type))).toEqual(new Set(EVENT_TYPES));
  });
});
