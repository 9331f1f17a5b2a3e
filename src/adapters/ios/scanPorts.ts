import type { CorePorts } from '../../ports/corePorts';
import type { ScanPorts } from '../../ports/scanPorts';

export const createIosScanPorts: (core: CorePorts) => ScanPorts = () => ({
  packageInventory: null,
});
