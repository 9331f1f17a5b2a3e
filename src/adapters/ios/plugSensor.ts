import type * as Battery from 'expo-battery';

import type { SensorSource } from '../../ports/sensorSource';
import { shareSubscription } from '../common/shareSubscription';

export function createPlugSensor(
  battery: Pick<
    typeof Battery,
    'BatteryState' | 'addBatteryStateListener' | 'getBatteryStateAsync'
  >,
): Pick<SensorSource, 'isPluggedIn' | 'onPlugChange'> {
  const { UNKNOWN, UNPLUGGED } = battery.BatteryState;

  return {
    isPluggedIn: async () => {
      const batteryState = await battery.getBatteryStateAsync();
      return batteryState !== UNKNOWN && batteryState !== UNPLUGGED;
    },
    onPlugChange: shareSubscription((emit) => {
      let wasPluggedIn: boolean | null = null;
      const subscription = battery.addBatteryStateListener(({ batteryState }) => {
        const isPluggedIn = batteryState !== UNPLUGGED;
        if (batteryState !== UNKNOWN && isPluggedIn !== wasPluggedIn) {
          wasPluggedIn = isPluggedIn;
          emit(isPluggedIn);
        }
      });
      return () => subscription.remove();
    }),
  };
}
