import { z } from 'zod';

import { subscribeToNativeEvent } from './nativeEvents';
import type { GuardBinding, GuardRequestRecord } from '../../../modules/lapwing/src/guard';
import type { GuardRequest, GuardService } from '../../ports/guardService';

const statusSchema = z.object({
  isRunning: z.boolean(),
  hasMicrophoneAccess: z.boolean(),
  hasCameraAccess: z.boolean(),
});

function createRequestRecord({ notification, ...needs }: GuardRequest): GuardRequestRecord {
  return { ...notification, ...needs };
}

export function createGuardService(binding: GuardBinding): GuardService {
  return {
    applyRequest: (request) =>
      binding.applyRequest(request === null ? null : createRequestRecord(request)),
    getStatus: () => statusSchema.parse(binding.getStatus()),
    onStatusChange: (handler) =>
      subscribeToNativeEvent(binding, 'onStatusChange', statusSchema, handler),
  };
}
