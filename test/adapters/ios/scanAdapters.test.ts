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

it('asks only for the iOS paths', async () => {
  const inspector = createSystemInspector({
    readSystemState: async (paths) => ({ existingPaths: paths, libraryPaths: [] }),
  });

  const state = await inspector.readSystemState({ androidPaths: ['/su'], iosPaths: ['/var/jb'] });

  expect(state).toEqual({ platform: 'ios', existingPaths: ['/var/jb'], libraryPaths: [] });
});

it('rejects a system state without libraryPaths', async () => {
  const inspector = createSystemInspector({ readSystemState: async () => ({ existingPaths: [] }) });

  await expect(inspector.readSystemState({ iosPaths: [] })).rejects.toThrow('libraryPaths');
});
