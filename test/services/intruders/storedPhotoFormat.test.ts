import { listPhotos, readPhoto } from '../../../src/services/intruders/photoFiles';
import { readPhotoKeys } from '../../../src/services/intruders/photoKeys';
import fixture from '../../fixtures/intruders/photos.v1.json';
import { createTestDevice } from '../../support/startApp';

function createDeviceWithFixture() {
  const device = createTestDevice();
  for (const [name, value] of Object.entries(fixture.keystore)) {
    device.keystore.entries.set(name, value);
  }
  for (const [path, content] of Object.entries(fixture.files)) {
    device.privateFiles.files.set(path, Uint8Array.from(Buffer.from(content, 'base64')));
  }
  return device;
}

describe('the version 1 photo files', () => {
  it('lists the details in their names', async () => {
    expect(await listPhotos(createDeviceWithFixture())).toMatchObject([
      { trigger: 'appUnlock', takenAtMs: 1_799_400_000_000 },
      { trigger: 'screenLock', takenAtMs: 1_799_500_000_000 },
    ]);
  });

  it('skips a file with another kind of name', async () => {
    const device = createDeviceWithFixture();
    device.privateFiles.files.set('intruders/.nomedia', new Uint8Array());

    expect(await listPhotos(device)).toHaveLength(2);
  });

  it.each([
    ['under a sealed key', 0],
    ['under the keystore key', 1],
  ])('decrypts the photo %s', async (expectedText, photoIndex) => {
    const device = createDeviceWithFixture();
    const keys = await readPhotoKeys(device, Buffer.from(fixture.masterKey, 'base64'));

    const bytes = await readPhoto(device, keys, (await listPhotos(device))[photoIndex]);

    expect(Buffer.from(bytes).toString()).toBe(expectedText);
  });
});
