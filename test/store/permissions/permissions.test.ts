import { notifyOwner } from '../../../src/store/notifications/notificationThunks';
import {
  selectIsPermissionMissing,
  selectPermissionStatus,
} from '../../../src/store/permissions/permissionsSlice';
import { requestPermission } from '../../../src/store/permissions/permissionThunks';
import { createTestDevice, flushPromises, launchApp, startApp } from '../../support/startApp';

describe('a permission', () => {
  it('is checked again on return from system settings', async () => {
    const { device, store } = await startApp();

    device.activityControl.moveToBack();
    device.permissions.setStatus('overlay', 'denied');
    device.activityControl.bringToFront();
    await flushPromises();

    expect(selectIsPermissionMissing(store.getState(), 'overlay')).toBe(true);
  });

  it('is requested through the app settings once its dialog is blocked', async () => {
    const { device, store } = await startApp();
    device.permissions.setStatus('microphone', 'blocked');

    await store.dispatch(requestPermission('microphone'));

    expect(device.permissions.appSettingsOpenCount).toBe(1);
  });

  it('is not missing on a platform that lacks it', async () => {
    const { store } = await startApp(createTestDevice('ios'));

    expect(selectIsPermissionMissing(store.getState(), 'overlay')).toBe(false);
  });
});

describe('when one permission check never answers at start-up', () => {
  it.each([
    ['camera', 'denied'],
    ['deviceAdmin', 'granted'],
  ])('%s reads %s', async (kind, expectedStatus) => {
    const device = createTestDevice();
    device.permissions.handlers.camera.getStatus = () => new Promise(() => {});

    const launch = launchApp(device);
    await flushPromises();
    await device.clock.advanceTime(10_000, flushPromises);

    expect(selectPermissionStatus((await launch).store.getState(), kind)).toBe(expectedStatus);
  });
});

describe('a refused notification', () => {
  async function refuseNotification() {
    const app = await startApp();
    app.device.permissions.setStatus('notifications', 'denied');
    await app.store.dispatch(notifyOwner('Title', 'Body'));
    return app;
  }

  it('is logged as an event', async () => {
    const app = await refuseNotification();

    expect(app.getEventDetails()).toEqual([{ kind: 'notificationRefused', title: 'Title' }]);
  });

  it('marks the permission as missing', async () => {
    const { store } = await refuseNotification();

    expect(selectIsPermissionMissing(store.getState(), 'notifications')).toBe(true);
  });
});
