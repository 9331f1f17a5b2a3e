import { createFakeBinding, silenceLoggedFailures, throwError } from './fakeBindings';
import { createTelephony } from '../../../src/adapters/android/telephony';

silenceLoggedFailures();

it('delivers the call state', () => {
  const binding = createFakeBinding({ startCallMonitor: jest.fn() });
  const handler = jest.fn();
  createTelephony(binding).onCallStateChange(handler);

  binding.sendEvent('onCallStateChange', { isInCall: true });

  expect(handler).toHaveBeenCalledWith(true);
});

it('does not throw on a device without a dialer', () => {
  const telephony = createTelephony(createFakeBinding({ openEmergencyDialer: throwError }));

  expect(() => telephony.openEmergencyDialer()).not.toThrow();
});
