import type { CoreFakes } from './coreFakes';
import { FakePackageInventory } from './fakePackageInventory';
import { FakeBundledSignatures, FakeSignatureSource } from './fakeSignatures';
import { FakeSystemInspector } from './fakeSystemInspector';
import { FakeWifiInspector } from './fakeWifiInspector';
import type { ScanPorts } from '../../src/ports/scanPorts';

export const SCAN_PORTS_ABSENT_ON_IOS = { packageInventory: null } satisfies Partial<ScanPorts>;

export function createScanFakes(core: CoreFakes) {
  return {
    bundledSignatures: new FakeBundledSignatures(),
    packageInventory: new FakePackageInventory(core.eventQueue),
    signatureSource: new FakeSignatureSource(),
    systemInspector: new FakeSystemInspector(),
    wifiInspector: new FakeWifiInspector(core.permissions),
  } satisfies ScanPorts;
}
