import { createFakeBinding } from './fakeBindings';
import { createGuardService } from '../../../src/adapters/android/guardService';

it('flattens a request into the native record', () => {
  const binding = createFakeBinding({ applyRequest: jest.fn() });
  const needs = { needsWakeLock: true, needsMicrophone: true, needsCamera: false };

  createGuardService(binding).applyRequest({
    notification: { title: 'On', body: 'Clap' },
    ...needs,
  });

  expect(binding.applyRequest).toHaveBeenCalledWith({ title: 'On', body: 'Clap', ...needs });
});

it('passes null to stop the service', () => {
  const binding = createFakeBinding({ applyRequest: jest.fn() });

  createGuardService(binding).applyRequest(null);

  expect(binding.applyRequest).toHaveBeenCalledWith(null);
});

it('delivers a status change', () => {
  const binding = createFakeBinding({});
  const status = { isRunning: true, hasMicrophoneAccess: false, hasCameraAccess: true };
  const handler = jest.fn();
  createGuardService(binding).onStatusChange(handler);

  binding.sendEvent('onStatusChange', status);

  expect(handler).toHaveBeenCalledWith(status);
});
