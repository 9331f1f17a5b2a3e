import { ZodError } from 'zod';

import { createAndroidClock } from '../../../src/adapters/android/clock';

it('reports the native monotonic time', () => {
  const clock = createAndroidClock({ getBootCount: () => 3, getElapsedMs: () => 5000 });

  expect(clock.getMonotonicTime()).toEqual({ bootCount: 3, elapsedMs: 5000 });
});

it('rejects an elapsed time that is not a number', () => {
  const clock = createAndroidClock({ getBootCount: () => 3, getElapsedMs: () => NaN });

  expect(() => clock.getMonotonicTime()).toThrow(ZodError);
});
