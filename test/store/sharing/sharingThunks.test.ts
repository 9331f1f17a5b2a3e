import { SHARED_FILE_LIFETIME_MS, shareBytes } from '../../../src/store/sharing/sharingThunks';
import { restartApp, startApp } from '../../support/startApp';

const FILE = { fileName: 'report.txt', mimeType: 'text/plain', bytes: Uint8Array.of(1, 2, 3) };

async function shareFile({ shouldFail = false } = {}) {
  const app = await startApp();
  app.device.fileSharing.shouldFail = shouldFail;
  const isShared = await app.store.dispatch(shareBytes(FILE));
  return { app, isShared, hasCopy: () => app.device.privateFiles.hasPath('staging') };
}

describe('shareBytes', () => {
  it('passes the named file to the share sheet', async () => {
    const { app } = await shareFile();

    expect(app.device.fileSharing.sharedFiles).toMatchObject([FILE]);
  });

  it('keeps the copy while the receiving app may read it', async () => {
    const { app, hasCopy } = await shareFile();

    await app.advanceTime(SHARED_FILE_LIFETIME_MS - 1);

    expect(await hasCopy()).toBe(true);
  });

  it('deletes the copy at the end of its lifetime', async () => {
    const { app, hasCopy } = await shareFile();

    await app.advanceTime(SHARED_FILE_LIFETIME_MS);

    expect(await hasCopy()).toBe(false);
  });

  it('leaves no copy after a restart', async () => {
    const { app, hasCopy } = await shareFile();

    await restartApp(app);

    expect(await hasCopy()).toBe(false);
  });
});

describe('shareBytes, when the sheet cannot open', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.restoreAllMocks());

  it('resolves to false', async () => {
    const { isShared } = await shareFile({ shouldFail: true });

    expect(isShared).toBe(false);
  });

  it('deletes the copy at once', async () => {
    const { hasCopy } = await shareFile({ shouldFail: true });

    expect(await hasCopy()).toBe(false);
  });
});
