import * as Location from 'expo-location';

import { createSystemInspector } from './systemInspector';
import { createWifiInspector } from './wifiInspector';
import { getIosDevice } from '../../../modules/lapwing/src/iosDevice';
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
    systemInspector: createSystemInspector(getIosDevice()),
    wifiInspector: createWifiInspector(getIosDevice()),
  };
}
