import type { CoreFakes } from './coreFakes';
import { FakeDeviceAdmin } from './fakeDeviceAdmin';
import { FakeFileSharing } from './fakeFileSharing';
import type { IntruderPorts } from '../../src/ports/intruderPorts';

export const INTRUDER_PORTS_ABSENT_ON_IOS = { deviceAdmin: null } satisfies Partial<IntruderPorts>;

export function createIntruderFakes(core: CoreFakes) {
  return {
    deviceAdmin: new FakeDeviceAdmin(core),
    fileSharing: new FakeFileSharing(core.privateFiles),
  } satisfies IntruderPorts;
}
