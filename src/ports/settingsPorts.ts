import type { DeviceLocale } from './deviceLocale';

export interface SettingsPorts {
  deviceLocale: DeviceLocale;
}
