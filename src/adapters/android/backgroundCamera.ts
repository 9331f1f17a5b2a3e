import { base64 } from '@scure/base';
import { z } from 'zod';

import type { SelfieBinding } from '../../../modules/lapwing/src/selfie';
import type { CaptureResult, SelfieCamera } from '../../ports/selfieCamera';
import { logFailure, runLoggingFailure } from '../common/logFailure';

const resultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('captured'), jpegBase64: z.string().min(1) }),
  z.object({ status: z.enum(['refused', 'busy', 'failed']) }),
]);

async function capturePhoto(binding: SelfieBinding): Promise<CaptureResult> {
  try {
    const result = resultSchema.parse(await binding.capturePhoto());
    return result.status === 'captured'
      ? { status: 'captured', jpegBytes: base64.decode(result.jpegBase64) }
      : result;
  } catch (error) {
    logFailure('capturePhoto', error);
    return { status: 'failed' };
  }
}

export function createBackgroundCamera(binding: SelfieBinding): SelfieCamera {
  return {
    startCapture: (onResult) => {
      let isPending = true;
      void capturePhoto(binding).then((result) => {
        if (isPending) {
          isPending = false;
          onResult(result);
        }
      });
      return () => {
        if (isPending) {
          isPending = false;
          runLoggingFailure('cancelCapture', () => binding.cancelCapture());
        }
      };
    },
  };
}
