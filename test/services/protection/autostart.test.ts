import { findAutostartSetting } from '../../../src/services/protection/autostart';

describe('findAutostartSetting', () => {
  it.each([
    ['Xiaomi', 'xiaomi'],
    ['HONOR', 'huawei'],
    ['OnePlus', 'oppo'],
    ['samsung', 'samsung'],
  ])('maps the manufacturer %s to %s', (manufacturer, expectedId) => {
    expect(findAutostartSetting(manufacturer)?.id).toBe(expectedId);
  });

  it.each(['Google', 'unknown', ''])('returns null for "%s"', (manufacturer) => {
    expect(findAutostartSetting(manufacturer)).toBeNull();
  });
});
