import { startScreenProtection } from '../../../src/adapters/ios/screenProtection';
import { FakeActivity } from '../../fakes/fakeActivity';

function startProtection(activity = new FakeActivity()) {
  const screenCapture = {
    enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
    preventScreenCaptureAsync: jest.fn(async () => {}),
  };
  startScreenProtection(screenCapture, activity);
  return screenCapture;
}

it('blurs the app switcher at full intensity', () => {
  expect(startProtection().enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
});

it('prevents capture at once in a visible app', () => {
  expect(startProtection().preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
});

it('prevents capture when the app appears after a background start', () => {
  const activity = new FakeActivity();
  activity.moveToBack();
  const screenCapture = startProtection(activity);

  activity.bringToFront();

  expect(screenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
});
