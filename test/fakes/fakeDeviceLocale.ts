import type { DeviceLocale } from '../../src/ports/deviceLocale';

export class FakeDeviceLocale implements DeviceLocale {
  languageCodes = ['en'];

  getLanguageCodes(): string[] {
    return this.languageCodes;
  }
}
