import { z } from 'zod';

import type { SelfieBinding } from '../../../modules/lapwing/src/selfie';
import type { CaptureResult, SelfieCamera } from '../../ports/selfieCamera';
import { logFailure, runLoggingFailure } from '../common/logFailure';

const jpegSchema = z.instanceof(Uint8Array).refine((bytes) => bytes.length > 0);

const resultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('captured'), jpegBytes: jpegSchema }),
  z.object({ status: z.enum(['refused', 'busy', 'failed']) }),
]);

async function capturePhoto(binding: SelfieBinding): Promise<CaptureResult> {
  try {
    return resultSchema.parse(await binding.capturePhoto());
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
