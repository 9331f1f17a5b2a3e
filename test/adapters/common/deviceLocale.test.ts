import { createDeviceLocale } from '../../../src/adapters/common/deviceLocale';

describe('createDeviceLocale', () => {
  it('skips a locale without a language code', () => {
    const locales = [{ languageCode: null }, { languageCode: 'hi' }, { languageCode: 'en' }];

    const deviceLocale = createDeviceLocale({ getLocales: () => locales });

    expect(deviceLocale.getLanguageCodes()).toEqual(['hi', 'en']);
  });
});
