import * as Location from 'expo-location';

import type { CorePorts } from '../../ports/corePorts';
import type { ScanPorts } from '../../ports/scanPorts';
import { createExpoPermissionHandler } from '../common/expoPermissionHandler';
import { bundledSignatures, signatureSource } from '../common/signatures';

export function createIosScanPorts(core: CorePorts): ScanPorts {
  core.permissions.handlers.location = createExpoPermissionHandler(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  );
  return {
    bundledSignatures,
    packageInventory: null,
    signatureSource,
  };
}
