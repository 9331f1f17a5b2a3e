import { DIRECTORIES } from '../../src/constants/directories';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import type { AttemptTrigger } from '../../src/services/credential/attemptTrigger';
import { getPhotoPath, listPhotos, writePhoto } from '../../src/services/intruders/photoFiles';
import { getOrCreatePhotoKey } from '../../src/services/intruders/photoKeys';
import type { AppStore } from '../../src/store/createStore';
import { MAX_PHOTO_COUNT } from '../../src/store/intruders/intruderSelectors';
import { galleryClosed } from '../../src/store/intruders/intrudersSlice';
import { savePhoto } from '../../src/store/intruders/photoThunks';
import type { FakeDevice } from '../../test/fakes/fakeDevice';
import type { SharedFile } from '../../test/fakes/fakeFileSharing';
import { drawSelfie } from '../drawSelfie';
import type { PreviewFeature, SimulatorControl, SimulatorSection } from '../previewFeature';
import { createButton, createCheckbox, waitWhile } from '../simulatorControls';

const listingFaults = { isFailing: false, isHanging: false };

/** The browser's download stands in for the share sheet. */
function downloadFile({ fileName, mimeType, bytes }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  link.download = fileName;
  link.click();
}

async function applyListingFaults(): Promise<void> {
  await waitWhile(() => listingFaults.isHanging);
  if (listingFaults.isFailing) {
    throw new Error(`EIO: listing of path ${DIRECTORIES.intruders} failed`);
  }
}

function setUpDevice(device: FakeDevice): void {
  const { backgroundCamera, fileSharing, foregroundCamera, privateFiles } = device;
  const listDirectory = privateFiles.listDirectory.bind(privateFiles);
  privateFiles.listDirectory = async (path) => {
    if (path === DIRECTORIES.intruders) {
      await applyListingFaults();
    }
    return listDirectory(path);
  };
  for (const camera of [backgroundCamera, foregroundCamera]) {
    camera.createJpegBytes = () => drawSelfie(camera.captureCount);
  }
  fileSharing.onFileShared(downloadFile);
}

async function addDemoData({ clock, cryptography }: FakeDevice, store: AppStore): Promise<void> {
  const nowMs = clock.wallTimeMs;
  async function addPhoto(trigger: AttemptTrigger, ageMs: number, index: number): Promise<void> {
    clock.wallTimeMs = nowMs - ageMs;
    const photo = { id: cryptography.createUuid(), trigger, takenAtMs: clock.wallTimeMs };
    await store.dispatch(savePhoto(photo, drawSelfie(index)));
  }
  await addPhoto('appLock', 3 * DAY_MS + 47 * MINUTE_MS, 0);
  await addPhoto('appUnlock', 3 * DAY_MS + 12 * MINUTE_MS, 0);
  await addPhoto('appLock', 3 * HOUR_MS + 26 * MINUTE_MS, 1);
  store.dispatch(galleryClosed());
  await addPhoto('screenLock', 2 * HOUR_MS + 39 * MINUTE_MS, 2);
}

async function fillGallery(device: FakeDevice): Promise<void> {
  const { key } = await getOrCreatePhotoKey(device);
  const jpegBytes = drawSelfie(0);
  const photoCount = (await listPhotos(device)).length;
  for (let index = photoCount; index < MAX_PHOTO_COUNT; index += 1) {
    const id = device.cryptography.createUuid();
    const takenAtMs = device.clock.wallTimeMs - index * 5 * HOUR_MS;
    await writePhoto(device, key, { id, trigger: 'screenLock', takenAtMs }, jpegBytes);
  }
}

async function corruptPhotos(device: FakeDevice): Promise<void> {
  for (const photo of await listPhotos(device)) {
    await device.privateFiles.replaceFile(getPhotoPath(photo), new Uint8Array());
  }
}

function getScreenLockSection({ deviceAdmin, guardService }: FakeDevice): SimulatorSection {
  return {
    title: 'Lock screen',
    controls: [
      createButton('Wrong phone PIN', () => deviceAdmin.attemptScreenLock('failed')),
      createButton('Right phone PIN', () => deviceAdmin.attemptScreenLock('succeeded')),
      createButton('Stop the foreground service', () => guardService.stopService()),
    ],
  };
}

function getCameraSection(device: FakeDevice): SimulatorSection {
  const { backgroundCamera, foregroundCamera, privateFiles } = device;
  const photoPaths = [...privateFiles.files.keys()].filter((path) =>
    path.startsWith(DIRECTORIES.intruders),
  );
  function createFaultControl(label: string, outcome: 'busy' | 'hanging'): SimulatorControl {
    return {
      type: 'checkbox',
      label,
      isChecked: foregroundCamera.outcome === outcome,
      onChange: (isChecked) => {
        foregroundCamera.outcome = isChecked ? outcome : 'captured';
        backgroundCamera.outcome = foregroundCamera.outcome;
      },
    };
  }
  return {
    title: 'Intruder photos',
    status: `${photoPaths.length} stored`,
    controls: [
      createFaultControl('Camera busy', 'busy'),
      createFaultControl('Camera hangs', 'hanging'),
      createCheckbox('Photo list fails', listingFaults, 'isFailing'),
      createCheckbox('Photo list hangs', listingFaults, 'isHanging'),
      createButton('Fill Intruders (then restart)', () => fillGallery(device)),
      createButton('Corrupt intruder photos', () => corruptPhotos(device)),
    ],
  };
}

export const intruderPreview: PreviewFeature = {
  setUpDevice,
  addDemoData,
  getSimulatorSections: (device) =>
    device.platform === 'android'
      ? [getScreenLockSection(device), getCameraSection(device)]
      : [getCameraSection(device)],
};
