import type { DeviceAdmin } from './deviceAdmin';
import type { FileSharing } from './fileSharing';

export interface IntruderPorts {
  deviceAdmin: DeviceAdmin | null;
  fileSharing: FileSharing;
}
