import { createShareSheetControl } from './shareSheetControl';
import { getIosDevice } from '../../../modules/lapwing/src/iosDevice';
import type { CorePorts } from '../../ports/corePorts';
import type { IntruderPorts } from '../../ports/intruderPorts';
import { createCommonIntruderPorts } from '../common/intruderPorts';

export function createIosIntruderPorts(core: CorePorts): IntruderPorts {
  return {
    ...createCommonIntruderPorts(core),
    backgroundCamera: null,
    deviceAdmin: null,
    shareSheetControl: createShareSheetControl(getIosDevice()),
  };
}
