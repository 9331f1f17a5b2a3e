import { findVisiblePackages } from '../../../src/services/hardware/runningComponents';

const USE_TIME_MS = 100;

function createEvent(type, timeMs, packageName = 'chat') {
  return { type, packageName, className: 'MainActivity', timeMs };
}

it.each([
  ['a picture-in-picture window', ['activityResumed', 'activityPaused'], ['chat']],
  ['a stopped activity', ['activityResumed', 'activityPaused', 'activityStopped'], []],
  ['an activity with no stop before screen-off', ['activityResumed', 'screenOff'], []],
  [
    'a second instance of one activity',
    ['activityResumed', 'activityPaused', 'activityResumed', 'activityStopped'],
    ['chat'],
  ],
])('finds the visibility of %s', (_scenario, types, expected) => {
  const events = types.map((type, index) => createEvent(type, index));

  expect(findVisiblePackages(events, USE_TIME_MS)).toEqual(expected);
});

it('includes an activity that stopped after the use began', () => {
  const events = [
    createEvent('activityResumed', 0),
    createEvent('activityPaused', 150),
    createEvent('activityStopped', 160),
  ];

  expect(findVisiblePackages(events, USE_TIME_MS)).toEqual(['chat']);
});

it('lists the most recently resumed package first', () => {
  const events = [createEvent('activityResumed', 0), createEvent('activityResumed', 90, 'camera')];

  expect(findVisiblePackages(events, USE_TIME_MS)).toEqual(['camera', 'chat']);
});
