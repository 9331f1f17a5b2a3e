import { randomUUID } from 'node:crypto';

import {
  decryptAllPhotos,
  enterWrongPins,
  failScreenLock,
  getMissedReasons,
  getPhotos,
} from './intruderActions';
import { getPhotoPath } from '../../../src/services/intruders/photoFiles';
import {
  MAX_PHOTO_COUNT,
  selectGalleryStatus,
  selectNewPhotoIds,
} from '../../../src/store/intruders/intruderSelectors';
import { galleryClosed } from '../../../src/store/intruders/intrudersSlice';
import { deletePhotos, loadGallery, sharePhoto } from '../../../src/store/intruders/photoThunks';
import { createCredential } from '../../../src/store/session/credentialThunks';
import { loadRecoveryCode, recoverWithCode } from '../../../src/store/session/recoveryThunks';
import { FAKE_JPEG_BYTES } from '../../fakes/fakeSelfieCamera';
import { flushPromises, restartApp, startApp, TEST_PIN } from '../../support/startApp';
import { STORAGE_BUDGET_BYTES } from '../../support/storageBudgets';

const CREDENTIAL = { method: 'pin', secret: TEST_PIN };

async function startWithPhoto() {
  const app = await startApp();
  await enterWrongPins(app);
  return app;
}

async function loseKeystore(firstApp) {
  const recoveryCode = await firstApp.store.dispatch(loadRecoveryCode());
  firstApp.device.keystore.entries.clear();
  const app = await restartApp(firstApp);
  const recoverApp = async () => {
    await app.store.dispatch(recoverWithCode(recoveryCode, CREDENTIAL));
    await flushPromises();
  };
  return { ...app, recoverApp };
}

async function startWithPhotoCount(photoCount) {
  const app = await startApp();
  for (let takenAtMs = 0; takenAtMs < photoCount; takenAtMs += 1) {
    const path = getPhotoPath({ id: randomUUID(), trigger: 'appUnlock', takenAtMs });
    app.device.privateFiles.files.set(path, new Uint8Array(1));
  }
  return restartApp(app);
}

function failFileOperation({ device }, failingOperation) {
  device.privateFiles.beforeOperation = async (operation) => {
    if (operation === failingOperation) {
      throw new Error(`Simulated ${operation} failure`);
    }
  };
}

describe('a stored photo', () => {
  it('decrypts after a restart', async () => {
    const app = await restartApp(await startWithPhoto());

    await app.unlockApp();

    expect(await decryptAllPhotos(app)).toEqual([FAKE_JPEG_BYTES]);
  });

  it('does not decrypt while the app is locked', async () => {
    const app = await restartApp(await startWithPhoto());

    await expect(decryptAllPhotos(app)).rejects.toThrow('locked');
  });

  it('is in no file as plaintext', async () => {
    const { device } = await startWithPhoto();

    const storedBytes = Buffer.concat([...device.privateFiles.files.values()]);

    expect(storedBytes.includes(Buffer.from(FAKE_JPEG_BYTES))).toBe(false);
  });

  it('has its key in no action', async () => {
    const { actions, device } = await startWithPhoto();

    const { key } = JSON.parse(device.keystore.entries.get('photoKey'));

    expect(JSON.stringify(actions)).not.toContain(key);
  });

  it('reads as damaged when one byte has changed', async () => {
    const app = await startWithPhoto();

    app.device.privateFiles.files.get(getPhotoPath(getPhotos(app)[0]))[70] ^= 1;

    expect(await decryptAllPhotos(app)).toEqual([null]);
  });

  it('is listed when the stored slice is unreadable', async () => {
    const firstApp = await startWithPhoto();
    firstApp.device.keyValueStorage.entries.set('lapwing.intruders', '{');

    const app = await restartApp(firstApp);

    expect(getPhotos(app)).toEqual(getPhotos(firstApp));
  });

  it('is still new after a restart', async () => {
    const app = await restartApp(await startWithPhoto());

    expect(selectNewPhotoIds(app.store.getState())).toHaveLength(1);
  });

  it('stays viewed after a restart', async () => {
    const firstApp = await startWithPhoto();
    firstApp.store.dispatch(galleryClosed());

    const app = await restartApp(firstApp);

    expect(selectNewPhotoIds(app.store.getState())).toEqual([]);
  });

  it('stays viewed when a gallery that could not be listed is closed', async () => {
    const firstApp = await startWithPhoto();
    firstApp.store.dispatch(galleryClosed());
    failFileOperation(firstApp, 'list');
    const app = await restartApp(firstApp);

    app.store.dispatch(galleryClosed());
    failFileOperation(app, null);
    await app.store.dispatch(loadGallery());

    expect(selectNewPhotoIds(app.store.getState())).toEqual([]);
  });

  it('is shared as a JPEG named by its time', async () => {
    const app = await startWithPhoto();

    await app.store.dispatch(sharePhoto(getPhotos(app)[0]));

    expect(app.device.fileSharing.sharedFiles).toMatchObject([
      { fileName: 'lapwing-intruder-2027-01-08-094100.jpg', bytes: FAKE_JPEG_BYTES },
    ]);
  });

  it('stays deleted after a restart', async () => {
    const app = await startWithPhoto();

    await app.store.dispatch(deletePhotos(getPhotos(app)));

    expect(getPhotos(await restartApp(app))).toEqual([]);
  });

  it('stays listed when its deletion fails', async () => {
    const app = await startWithPhoto();
    failFileOperation(app, 'delete');

    await app.store.dispatch(deletePhotos(getPhotos(app)));

    expect(getPhotos(app)).toHaveLength(1);
  });

  it('is not reported as absent when the directory cannot be listed', async () => {
    const app = await startWithPhoto();
    failFileOperation(app, 'list');

    await app.store.dispatch(loadGallery());

    expect(selectGalleryStatus(app.store.getState())).toBe('failed');
  });
});

describe('after the keystore has lost its entries', () => {
  it('recovery opens a photo that no unlock has followed', async () => {
    const app = await loseKeystore(await startWithPhoto());

    await app.recoverApp();

    expect(await decryptAllPhotos(app)).toEqual([FAKE_JPEG_BYTES]);
  });

  it('a photo taken before recovery survives a second loss', async () => {
    const firstApp = await loseKeystore(await startWithPhoto());
    await failScreenLock(firstApp);
    await firstApp.recoverApp();
    const app = await loseKeystore(firstApp);

    await app.recoverApp();

    expect(await decryptAllPhotos(app)).toEqual([FAKE_JPEG_BYTES, FAKE_JPEG_BYTES]);
  });

  it('a fresh start keeps the earlier ciphertext in the archive', async () => {
    const app = await loseKeystore(await startWithPhoto());
    const path = getPhotoPath(getPhotos(app)[0]);

    await app.store.dispatch(createCredential(CREDENTIAL));

    expect(app.device.privateFiles.files.has(`archive/1/${path}`)).toBe(true);
  });

  it('a fresh start shows only the photos taken after it', async () => {
    const app = await loseKeystore(await startWithPhoto());
    await app.store.dispatch(createCredential(CREDENTIAL));

    await enterWrongPins(app);

    expect(await decryptAllPhotos(app)).toEqual([FAKE_JPEG_BYTES]);
  });
});

describe.each([
  ['a full disk', (device, isFailing) => (device.privateFiles.capacityBytes = isFailing ? 0 : 1e9)],
  ['a failing keystore', (device, isFailing) => (device.keystore.shouldFailReads = isFailing)],
])('a photo taken with %s', (_name, setFailing) => {
  async function takeUnsavedPhoto() {
    const app = await startApp();
    setFailing(app.device, true);
    await failScreenLock(app);
    setFailing(app.device, false);
    return app;
  }

  it('is logged as not saved', async () => {
    expect(getMissedReasons(await takeUnsavedPhoto())).toEqual(['storageFailed']);
  });

  it('is saved at the next unlock', async () => {
    const app = await takeUnsavedPhoto();

    await app.unlockApp();

    expect(await decryptAllPhotos(app)).toEqual([FAKE_JPEG_BYTES]);
  });
});

describe('the cap on photos', () => {
  it('holds against a burst of failures', async () => {
    const app = await startWithPhotoCount(MAX_PHOTO_COUNT - 2);

    await failScreenLock(app, 30);

    expect(getPhotos(await restartApp(app))).toHaveLength(MAX_PHOTO_COUNT);
  });

  it('evicts no earlier photo', async () => {
    const app = await startWithPhotoCount(MAX_PHOTO_COUNT);
    const earlierPhotos = getPhotos(app);

    await failScreenLock(app, 30);

    expect(getPhotos(await restartApp(app))).toEqual(earlierPhotos);
  });

  it('is logged as the reason for a missing photo', async () => {
    const app = await startWithPhotoCount(MAX_PHOTO_COUNT);

    await failScreenLock(app);

    expect(getMissedReasons(app)).toEqual(['galleryFull']);
  });

  it('keeps the stored slice below the storage budget', async () => {
    const { device, store } = await startWithPhotoCount(MAX_PHOTO_COUNT);

    store.dispatch(galleryClosed());
    await flushPromises();

    expect(device.keyValueStorage.entries.get('lapwing.intruders').length).toBeLessThan(
      STORAGE_BUDGET_BYTES.intruders,
    );
  });
});
