import * as Sharing from 'expo-sharing';

import type { CorePorts } from '../../ports/corePorts';
import type { IntruderPorts } from '../../ports/intruderPorts';
import { createFileSharing } from '../common/fileSharing';

export const createIosIntruderPorts: (core: CorePorts) => IntruderPorts = () => ({
  deviceAdmin: null,
  fileSharing: createFileSharing(Sharing),
});
