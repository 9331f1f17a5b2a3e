import {
  MAX_UPDATE_ITEM_COUNT,
  STORED_LIST_PATH,
} from '../../../src/services/signatures/signatureRepository';
import {
  loadSignatureList,
  updateSignatureList,
} from '../../../src/store/signatures/signatureThunks';
import { createSignature, createSignatureList } from '../../builders';
import storedListV1 from '../../fixtures/signatureList.v1.json';
import { launchApp, restartApp } from '../../support/startApp';

const NEWER_LIST = { version: 20270201, items: [createSignature({ value: 'com.example.newspy' })] };

async function offerList(latestList) {
  const app = await launchApp();
  app.device.signatureSource.latestList = latestList;
  return { app, outcome: await app.store.dispatch(updateSignatureList()) };
}

function getCurrentList(app) {
  return app.store.dispatch(loadSignatureList());
}

async function launchWithStoredText(text) {
  const app = await launchApp();
  await app.device.privateFiles.replaceFile(STORED_LIST_PATH, new TextEncoder().encode(text));
  return restartApp(app);
}

it('does not load the list at start-up', async () => {
  const { device } = await launchApp();

  expect(device.bundledSignatures.listLoadCount).toBe(0);
});

it('replaces the list with a newer one', async () => {
  const { app } = await offerList(NEWER_LIST);

  expect((await getCurrentList(app)).signatures).toEqual(NEWER_LIST.items);
});

it('keeps an update after a restart without a connection', async () => {
  const { app } = await offerList(NEWER_LIST);
  app.device.signatureSource.isOffline = true;

  expect((await getCurrentList(await restartApp(app))).listVersion).toBe(NEWER_LIST.version);
});

it('prefers a bundled list that is newer than the stored one', async () => {
  const { app } = await offerList(NEWER_LIST);
  app.device.bundledSignatures.signatureList = createSignatureList([createSignature()], 20270601);

  expect((await getCurrentList(await restartApp(app))).listVersion).toBe(20270601);
});

it('opens a stored list of version 1', async () => {
  const app = await launchWithStoredText(JSON.stringify(storedListV1));

  expect(await getCurrentList(app)).toEqual(storedListV1);
});

it('uses the bundled list when the stored file is damaged', async () => {
  const app = await launchWithStoredText('{"listVersion":2027');

  expect(await getCurrentList(app)).toBe(app.device.bundledSignatures.signatureList);
});

it('keeps the current list when the update cannot be written', async () => {
  const app = await launchApp();
  app.device.signatureSource.latestList = NEWER_LIST;
  app.device.privateFiles.replaceFile = () => Promise.reject(new Error('ENOSPC'));

  await app.store.dispatch(updateSignatureList());

  expect(await getCurrentList(app)).toBe(app.device.bundledSignatures.signatureList);
});

describe.each([
  ['no list', 'unavailable', null],
  ['an older list', 'notNewer', { ...NEWER_LIST, version: 20261201 }],
  ['the current version', 'notNewer', { ...NEWER_LIST, version: 20270104 }],
  ['a version that is no date', 'malformed', { ...NEWER_LIST, version: 20271345 }],
  ['an empty list', 'malformed', { ...NEWER_LIST, items: [] }],
  ['a list without items', 'malformed', { version: 20270201 }],
  ['a severity of 4', 'malformed', { ...NEWER_LIST, items: [createSignature({ severity: 4 })] }],
  [
    'a pattern for every URL',
    'malformed',
    { ...NEWER_LIST, items: [createSignature({ kind: 'urlPattern', value: '*' })] },
  ],
  [
    'a domain with a line break',
    'malformed',
    { ...NEWER_LIST, items: [createSignature({ kind: 'domain', value: 'z.test\na.test' })] },
  ],
  ['too many items', 'oversized', { ...NEWER_LIST, items: new Array(MAX_UPDATE_ITEM_COUNT + 1) }],
])('an offer of %s', (_description, expectedOutcome, latestList) => {
  it(`is refused as ${expectedOutcome}`, async () => {
    expect((await offerList(latestList)).outcome).toBe(expectedOutcome);
  });

  it('leaves the current list', async () => {
    const { app } = await offerList(latestList);

    expect(await getCurrentList(app)).toBe(app.device.bundledSignatures.signatureList);
  });
});
