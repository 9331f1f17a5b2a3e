import type { DeviceAdmin } from './deviceAdmin';
import type { FileSharing, ShareSheetControl } from './fileSharing';
import type { ForegroundCamera, SelfieCamera } from './selfieCamera';

export interface IntruderPorts {
  /** Needs no view, but either a visible activity or the guard service's camera access. */
  backgroundCamera: SelfieCamera | null;
  deviceAdmin: DeviceAdmin | null;
  fileSharing: FileSharing;
  foregroundCamera: ForegroundCamera;
  shareSheetControl: ShareSheetControl | null;
}
