import { z } from 'zod';

import { shareNativeState, subscribeToNativeEvent } from './nativeEvents';
import type { TelephonyBinding } from '../../../modules/lapwing/src/telephony';
import type { Telephony } from '../../ports/telephony';
import { runLoggingFailure } from '../common/logFailure';

const callStateSchema = z.object({ isInCall: z.boolean() }).transform(({ isInCall }) => isInCall);

export function createTelephony(binding: TelephonyBinding): Telephony {
  return {
    onCallStateChange: shareNativeState({
      subscribe: (emit) =>
        subscribeToNativeEvent(binding, 'onCallStateChange', callStateSchema, emit),
      start: () => binding.startCallMonitor(),
      stop: () => binding.stopCallMonitor(),
    }),
    openEmergencyDialer: () =>
      runLoggingFailure('openEmergencyDialer', () => binding.openEmergencyDialer()),
  };
}
