import { createPlugSensor } from '../../../src/adapters/ios/plugSensor';
import { createNativeEvent } from '../common/libraryDoubles';

const BatteryState = { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2, FULL: 3 };

it.each([
  ['UNKNOWN', false],
  ['UNPLUGGED', false],
  ['CHARGING', true],
  ['FULL', true],
])('reports %s as plugged in: %s', async (stateName, expected) => {
  const sensor = createPlugSensor({
    BatteryState,
    getBatteryStateAsync: async () => BatteryState[stateName],
  });

  expect(await sensor.isPluggedIn()).toBe(expected);
});

it.each([
  [
    ['CHARGING', 'UNPLUGGED'],
    [true, false],
  ],
  [['CHARGING', 'FULL'], [true]],
  [['UNPLUGGED', 'UNKNOWN'], [false]],
])('maps the states %j to the changes %j', (stateNames, expectedChanges) => {
  const stateChange = createNativeEvent();
  const sensor = createPlugSensor({
    BatteryState,
    addBatteryStateListener: stateChange.addListener,
  });
  const changes = [];
  sensor.onPlugChange((isPluggedIn) => changes.push(isPluggedIn));

  stateNames.forEach((name) => stateChange.emit({ batteryState: BatteryState[name] }));

  expect(changes).toEqual(expectedChanges);
});
