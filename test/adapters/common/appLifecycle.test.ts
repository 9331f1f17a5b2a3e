import { createNativeEvent } from './libraryDoubles';
import { createAppLifecycle } from '../../../src/adapters/common/appLifecycle';

it.each([
  ['active', true],
  ['background', false],
  ['inactive', false],
  ['unknown', false],
  [null, false],
])('reports a start in the state %s as foreground: %s', (currentState, expected) => {
  const lifecycle = createAppLifecycle({ currentState, addEventListener: jest.fn() });

  expect(lifecycle.isForeground()).toBe(expected);
});

it.each([
  ['the Face ID prompt', ['inactive', 'active'], []],
  ['leaving', ['inactive', 'background'], [false]],
  ['returning', ['background', 'inactive', 'active'], [false, true]],
])('maps %s, the states %j, to the changes %j', (_, states, expectedChanges) => {
  const stateChange = createNativeEvent();
  const lifecycle = createAppLifecycle({
    currentState: 'active',
    addEventListener: stateChange.addListener,
  });
  const changes = [];
  lifecycle.onForegroundChange((isForeground) => changes.push(isForeground));

  states.forEach(stateChange.emit);

  expect(changes).toEqual(expectedChanges);
});
