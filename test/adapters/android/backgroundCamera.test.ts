import { setImmediate } from 'node:timers/promises';

import { silenceLoggedFailures, throwError } from './fakeBindings';
import { createBackgroundCamera } from '../../../src/adapters/android/backgroundCamera';

silenceLoggedFailures();

function startCapture(getNativeResult) {
  const binding = { capturePhoto: async () => getNativeResult(), cancelCapture: jest.fn() };
  const results = [];
  const stopCapture = createBackgroundCamera(binding).startCapture((result) =>
    results.push(result),
  );
  return { binding, results, stopCapture };
}

it.each([
  [
    { status: 'captured', jpegBytes: Uint8Array.of(1, 2, 3) },
    { status: 'captured', jpegBytes: Uint8Array.of(1, 2, 3) },
  ],
  [{ status: 'busy', jpegBytes: null }, { status: 'busy' }],
  [{ status: 'refused', jpegBytes: null }, { status: 'refused' }],
  [{ status: 'captured', jpegBytes: new Uint8Array() }, { status: 'failed' }],
  [{ status: 'captured', jpegBytes: null }, { status: 'failed' }],
])('maps the native result %j', async (nativeResult, expectedResult) => {
  const { results } = startCapture(() => nativeResult);

  await setImmediate();

  expect(results).toEqual([expectedResult]);
});

it('reports a rejection as a failure', async () => {
  const { results } = startCapture(throwError);

  await setImmediate();

  expect(results).toEqual([{ status: 'failed' }]);
});

it('cancels a pending native capture', () => {
  const { binding, stopCapture } = startCapture(() => ({ status: 'failed' }));

  stopCapture();

  expect(binding.cancelCapture).toHaveBeenCalledTimes(1);
});

it('reports nothing after a cancellation', async () => {
  const { results, stopCapture } = startCapture(() => ({ status: 'failed' }));

  stopCapture();
  await setImmediate();

  expect(results).toEqual([]);
});
