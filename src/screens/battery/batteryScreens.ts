import BatteryScreen from './BatteryScreen';

export const batteryScreens = { Battery: BatteryScreen };
