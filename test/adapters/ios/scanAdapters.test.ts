import { createSystemInspector } from '../../../src/adapters/ios/systemInspector';
import { createWifiInspector } from '../../../src/adapters/ios/wifiInspector';

function readConnection(nativeConnection) {
  return createWifiInspector({ getWifiConnection: async () => nativeConnection }).getConnection();
}

it.each([
  ['open', 'open'],
  ['wep', 'wep'],
  ['personal', 'anyWpa'],
  ['enterprise', 'anyWpa'],
  ['unknown', 'unknown'],
])('maps securityType %s to %s', async (securityType, expected) => {
  expect((await readConnection({ securityType, hasProxy: false })).reportedSecurity).toBe(expected);
});

it('reports an unknown network when iOS withholds it', async () => {
  expect(await readConnection({ hasProxy: false })).toMatchObject({
    ssid: null,
    reportedSecurity: 'unknown',
  });
});

it('resolves to null without Wi-Fi', async () => {
  expect(await readConnection(null)).toBeNull();
});

it('reports a jailbreak', async () => {
  const inspector = createSystemInspector({ isJailBroken: () => true });

  expect(await inspector.readSystemState()).toEqual({ platform: 'ios', isJailbroken: true });
});

it('rejects when the jailbreak library gives no answer', async () => {
  const inspector = createSystemInspector({ isJailBroken: () => undefined });

  await expect(inspector.readSystemState()).rejects.toThrow('boolean');
});
