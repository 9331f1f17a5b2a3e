import type * as Localization from 'expo-localization';

import type { DeviceLocale } from '../../ports/deviceLocale';

export function createDeviceLocale(
  localization: Pick<typeof Localization, 'getLocales'>,
): DeviceLocale {
  return {
    getLanguageCodes: () =>
      localization.getLocales().flatMap((locale) => locale.languageCode ?? []),
  };
}
