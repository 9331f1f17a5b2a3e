import { createScreenWake } from '../../../src/adapters/common/screenWake';
import { FakeActivity } from '../../fakes/fakeActivity';

function createAdapter() {
  const activity = new FakeActivity();
  const activityWindow = { isKeptAwake: false };
  const keepAwake = {
    activateKeepAwakeAsync: async () => (activityWindow.isKeptAwake = true),
    deactivateKeepAwake: async () => (activityWindow.isKeptAwake = false),
  };
  return { activity, activityWindow, screenWake: createScreenWake(keepAwake, activity) };
}

it('keeps a visible app awake', () => {
  const { activityWindow, screenWake } = createAdapter();

  screenWake.setKeepAwake(true);

  expect(activityWindow.isKeptAwake).toBe(true);
});

it.each([true, false])(
  'applies a background request of %s when the app appears',
  (shouldKeepAwake) => {
    const { activity, activityWindow, screenWake } = createAdapter();
    screenWake.setKeepAwake(!shouldKeepAwake);
    activity.moveToBack();
    screenWake.setKeepAwake(shouldKeepAwake);

    activity.bringToFront();

    expect(activityWindow.isKeptAwake).toBe(shouldKeepAwake);
  },
);
