import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { encryptIndex } from '../../src/services/vault/vaultIndex';
import { refreshPermissions } from '../../src/store/permissions/permissionThunks';
import { appLocked } from '../../src/store/session/sessionSlice';
import { settingsChanged } from '../../src/store/settings/settingsSlice';
import { getUnlockedVault } from '../../src/store/vault/indexThunks';
import { dismissReport } from '../../src/store/vault/transferThunks';
import {
  enterPin,
  enterText,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
  runAndSettle,
} from '../support/renderApp';
import { createTestDevice, launchApp, startApp, TEST_PIN } from '../support/startApp';
import {
  connectDrive,
  createBackup,
  DOCUMENT,
  getReport,
  hashFiles,
  hashGallery,
  hashVault,
  importDocuments,
  PHOTO,
  VIDEO,
} from '../support/vault';

async function openVaultScreen(prepareApp = async (_app) => {}) {
  const app = await startApp();
  app.store.dispatch(settingsChanged({ isRecoveryCodeConfirmed: true }));
  app.device.gallery.addAsset(PHOTO);
  await prepareApp(app);
  app.store.dispatch(dismissReport(getReport(app)));
  await renderApp(app);
  await openTab('Privacy');
  await pressButton(/^Vault/);
  return app;
}

async function openGalleryPicker() {
  await pressButton('Add your first item');
  await pressButton(/^Gallery/);
}

async function addPhoto() {
  await openGalleryPicker();
  fireEvent.press(screen.getByRole('checkbox', { name: PHOTO.name }));
  await pressButton('Add 1 item');
}

describe('adding a photo, then deleting the original', () => {
  async function hidePhoto() {
    const app = await openVaultScreen();
    await addPhoto();
    await pressButton('Delete');
    return app;
  }

  it('removes the photo from the gallery', async () => {
    expect(hashGallery(await hidePhoto())).toEqual({});
  });

  it('opens the photo in the vault', async () => {
    await hidePhoto();

    await pressButton(PHOTO.name);

    const { source } = screen.getByRole('img', { name: PHOTO.name }).findByType(Image).props;
    expect(source.uri).toBe(
      `data:image/jpeg;base64,${Buffer.from(PHOTO.bytes).toString('base64')}`,
    );
  });

  it('returns the photo to the gallery on Unhide', async () => {
    const app = await hidePhoto();

    await pressButton(PHOTO.name);
    await pressButton('Unhide');
    await pressButton(/^To the gallery/);

    expect(hashGallery(app)).toEqual(hashFiles([PHOTO]));
    expect(screen.getByText('Nothing hidden yet')).toBeOnTheScreen();
  });
});

describe('the offer to delete the original', () => {
  it('warns that uninstalling destroys the vault', async () => {
    await openVaultScreen();

    await addPhoto();

    expect(screen.getByText(/Uninstalling Lapwing destroys the vault/)).toBeOnTheScreen();
  });

  it('asks for the recovery code first', async () => {
    await openVaultScreen(({ store }) =>
      store.dispatch(settingsChanged({ isRecoveryCodeConfirmed: false })),
    );
    await addPhoto();

    await pressButton('Delete');

    expect(screen.getByText('Check your recovery code first')).toBeOnTheScreen();
  });

  it('says that the original is visible when the system dialog is refused', async () => {
    const { device } = await openVaultScreen();
    device.gallery.isDeletionAllowed = false;
    await addPhoto();

    await pressButton('Delete');

    expect(screen.getByText('The original is still visible')).toBeOnTheScreen();
  });

  it('says that the original is visible for a file with no asset id', async () => {
    await openVaultScreen(async ({ device, store }) => {
      device.permissions.setStatus('media', 'blocked');
      await store.dispatch(refreshPermissions());
    });
    await openGalleryPicker();

    await pressButton('Use the phone’s picker');

    expect(screen.getByText('The original is still visible')).toBeOnTheScreen();
  });
});

describe('a vault with items', () => {
  const addItems = (app) => importDocuments(app, [PHOTO, VIDEO, DOCUMENT]);

  it('deletes only the selected items that the filter shows', async () => {
    const app = await openVaultScreen(addItems);
    fireEvent(screen.getByRole('button', { name: PHOTO.name }), 'longPress');
    await pressButton('Select all');
    await pressRadio('Videos');

    await pressButton('Delete');
    await pressButton('Delete');

    expect(await hashVault(app)).toEqual(hashFiles([PHOTO, DOCUMENT]));
  });

  it.each([
    ['closing the viewer', () => pressButton('Back')],
    ['a relock', ({ store }) => runAndSettle(() => store.dispatch(appLocked()))],
  ])('deletes the temporary file of a video on %s', async (_event, leaveViewer) => {
    const app = await openVaultScreen(addItems);
    await pressButton(VIDEO.name);
    expect(await app.device.privateFiles.hasPath('staging')).toBe(true);

    await leaveViewer(app);

    expect(await app.device.privateFiles.hasPath('staging')).toBe(false);
  });

  it('shows on Privacy how many items have no backup', async () => {
    await openVaultScreen(addItems);

    await pressButton('Back');

    expect(screen.getByText('3 items have no backup')).toBeOnTheScreen();
  });
});

describe('opening 5,000 items', () => {
  async function listReadFileNames() {
    let openReader;
    await openVaultScreen(async ({ device: { cryptography, privateFiles }, store }) => {
      const items = Array.from({ length: 5000 }, (_, index) => ({
        id: cryptography.createUuid(),
        kind: 'photo',
        name: `${index}.jpg`,
        mimeType: 'image/jpeg',
        sizeBytes: 1,
        addedAtMs: 0,
        durationMs: null,
      }));
      items.forEach(({ id }) => privateFiles.files.set(`vault/${id}/thumbnail`, Uint8Array.of(0)));
      const vault = store.dispatch(getUnlockedVault());
      privateFiles.files.set('vault/index', await encryptIndex(vault, { items, lastBackup: null }));
      openReader = jest.spyOn(privateFiles, 'openReader');
    });

    return openReader.mock.calls.map(([path]) => path.split('/').at(-1));
  }

  it('reads only one index besides thumbnails', async () => {
    const fileNames = await listReadFileNames();

    expect(fileNames.filter((name) => name !== 'thumbnail')).toEqual(['index']);
  });

  it('reads only the visible thumbnails', async () => {
    const fileNames = await listReadFileNames();

    const thumbnailCount = fileNames.filter((name) => name === 'thumbnail').length;
    expect(thumbnailCount).toBeGreaterThan(0);
    expect(thumbnailCount).toBeLessThan(80);
  });
});

describe('"Restore from a backup" in onboarding', () => {
  it('restores once the new phone has its PIN', async () => {
    const { code, driveFiles } = await createBackup([PHOTO, DOCUMENT]);
    const device = createTestDevice('ios');
    device.permissions.denyAll();
    const app = await renderApp(await launchApp(device));
    connectDrive(app, driveFiles);
    await pressButton('Restore from a backup');
    await pressButton('Continue');
    while (!screen.queryByText(/Choose a PIN/)) {
      await pressButton('Skip for now');
    }
    await enterPin(TEST_PIN);
    await enterPin(TEST_PIN);
    await pressButton('Skip for now');
    await pressButton('Check it later');

    await pressButton('Choose the folder');
    await enterText('Recovery code', code);
    await pressButton('Continue');

    expect(await hashVault(app)).toEqual(hashFiles([PHOTO, DOCUMENT]));
  });
});
