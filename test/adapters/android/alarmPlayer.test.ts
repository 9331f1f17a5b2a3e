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

it.each([
  ['a number', async () => 0.5, 0.5],
  ['malformed', async () => 'loud', null],
  ['a failure', throwError, null],
])('handles a native peak level that is %s', async (_name, measurePeakLevel, expectedLevel) => {
  const alarmPlayer = createAndroidAlarmPlayer({ measurePeakLevel });

  expect(await alarmPlayer.measurePeakLevel('file:///horn.mp3', 3000)).toBe(expectedLevel);
});
