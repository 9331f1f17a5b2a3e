import { Camera, CameraView } from 'expo-camera';
import * as FileSystem from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import { createExpoPermissionHandler } from './expoPermissionHandler';
import { createFileSharing } from './fileSharing';
import { createForegroundCamera } from './foregroundCamera';
import type { CorePorts } from '../../ports/corePorts';
import type { IntruderPorts } from '../../ports/intruderPorts';

/** Also adds the handler of the `camera` permission to `core.permissions`. */
export function createCommonIntruderPorts(
  core: CorePorts,
): Pick<IntruderPorts, 'fileSharing' | 'foregroundCamera'> {
  core.permissions.handlers.camera = createExpoPermissionHandler(
    Camera.getCameraPermissionsAsync,
    Camera.requestCameraPermissionsAsync,
  );
  return {
    fileSharing: createFileSharing(Sharing),
    foregroundCamera: createForegroundCamera(CameraView, FileSystem, core.scheduler),
  };
}
