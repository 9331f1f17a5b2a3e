import { selectIntruderPhotos } from '../../../src/store/intruders/intruderSelectors';
import { decryptPhoto } from '../../../src/store/intruders/photoThunks';
import { unlockWithCredential } from '../../../src/store/session/credentialThunks';
import { settingsChanged } from '../../../src/store/settings/settingsSlice';
import { flushPromises, WRONG_PIN, type TestApp } from '../../support/startApp';

export async function enterWrongPins({ store }: TestApp, attemptCount = 3) {
  for (let index = 0; index < attemptCount; index += 1) {
    await store.dispatch(unlockWithCredential(WRONG_PIN));
  }
  await flushPromises();
}

export async function failScreenLock({ device }: TestApp, attemptCount = 3) {
  for (let index = 0; index < attemptCount; index += 1) {
    device.deviceAdmin.attemptScreenLock('failed');
  }
  await flushPromises();
}

export function enableAlarm({ store }: TestApp) {
  store.dispatch(settingsChanged({ isWrongAttemptAlarmEnabled: true }));
}

export function getPhotos({ store }: TestApp) {
  return selectIntruderPhotos(store.getState());
}

export function decryptAllPhotos(app: TestApp) {
  return Promise.all(getPhotos(app).map((photo) => app.store.dispatch(decryptPhoto(photo))));
}

export function getMissedReasons(app: TestApp) {
  return app
    .getEventDetails()
    .flatMap((detail) => (detail.kind === 'intruderPhotoMissed' ? [detail.reason] : []));
}
