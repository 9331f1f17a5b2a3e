import type { CoreFakes } from './coreFakes';
import type { ScanPorts } from '../../src/ports/scanPorts';

export const SCAN_PORTS_ABSENT_ON_IOS = { packageInventory: null } satisfies Partial<ScanPorts>;

export function createScanFakes(_core: CoreFakes) {
  return { packageInventory: null } satisfies ScanPorts;
}
