import type { CoreFakes } from './coreFakes';
import { FakeDeviceAdmin } from './fakeDeviceAdmin';
import { FakeFileSharing } from './fakeFileSharing';
import { FakeSelfieCamera } from './fakeSelfieCamera';
import { FakeShareSheetControl } from './fakeShareSheetControl';
import type { IntruderPorts } from '../../src/ports/intruderPorts';

export const INTRUDER_PORTS_ABSENT_ON_IOS = {
  backgroundCamera: null,
  deviceAdmin: null,
} satisfies Partial<IntruderPorts>;

export function createIntruderFakes(core: CoreFakes) {
  return {
    backgroundCamera: new FakeSelfieCamera(),
    deviceAdmin: new FakeDeviceAdmin(core),
    fileSharing: new FakeFileSharing(core.privateFiles),
    foregroundCamera: new FakeSelfieCamera(),
    shareSheetControl: new FakeShareSheetControl(),
  } satisfies IntruderPorts;
}
