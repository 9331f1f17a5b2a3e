import { DAY_MS } from '../../../src/constants/time';
import {
  addUse,
  MAX_USE_COUNT,
  removeExpiredUses,
} from '../../../src/services/hardware/sensorHistory';

function createUses(count, packageName, appState) {
  return Array.from({ length: count }, (_, index) => ({
    sensor: 'camera',
    occurredAtMs: count - index,
    packageName,
    appState,
  }));
}

it('keeps only the last use of an app after 7 days', () => {
  const uses = createUses(3, 'chat', 'onScreen');

  expect(removeExpiredUses(uses, 8 * DAY_MS)).toEqual([uses[0]]);
});

it('inserts a late use in time order', () => {
  const [newest, late, oldest] = createUses(3, 'chat', 'onScreen');

  expect(addUse([newest, oldest], late)).toEqual([newest, late, oldest]);
});

it('does not grow past the cap', () => {
  const [newUse, ...uses] = createUses(MAX_USE_COUNT + 1, 'chat', 'background');

  expect(addUse(uses, newUse)).toHaveLength(MAX_USE_COUNT);
});

it.each([
  ['background uses of another app', 'chat', 'background'],
  ['on-screen uses of the same app', 'recorder', 'onScreen'],
  ['unknown uses', null, 'unknown'],
])('keeps the uses behind a flag when %s fill the history', (_kind, packageName, appState) => {
  const flaggedUses = createUses(11, 'recorder', 'background');
  const [newUse, ...otherUses] = createUses(MAX_USE_COUNT - 10, packageName, appState);

  expect(addUse([...otherUses, ...flaggedUses], newUse)).toEqual(
    expect.arrayContaining(flaggedUses),
  );
});
