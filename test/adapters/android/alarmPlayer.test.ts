import { silenceLoggedFailures, throwError } from './fakeBindings';
import { createAndroidAlarmPlayer } from '../../../src/adapters/android/alarmPlayer';

silenceLoggedFailures();

it.each(['startAlarm', 'stopAlarm'])('does not throw when the native %s fails', (functionName) => {
  const alarmPlayer = createAndroidAlarmPlayer({ [functionName]: throwError });

  expect(() => alarmPlayer[functionName]()).not.toThrow();
});

it.each([
  [
    ['motion', 'remote'],
    ['motion', 'remote'],
  ],
  [null, []],
])('reads the native causes %j as %j', (nativeCauses, expectedCauses) => {
  const alarmPlayer = createAndroidAlarmPlayer({ getSoundingCauses: () => nativeCauses });

  expect(alarmPlayer.getSoundingCauses()).toEqual(expectedCauses);
});

it.each([
  [false, false],
  [true, true],
  [null, true],
])('reads the native mute state %s as %s', (nativeState, expectedState) => {
  const alarmPlayer = createAndroidAlarmPlayer({ isAlarmStreamMuted: () => nativeState });

  expect(alarmPlayer.isAlarmStreamMuted()).toBe(expectedState);
});
