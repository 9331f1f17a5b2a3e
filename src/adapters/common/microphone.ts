import type { AudioStream, NativeAudioModule } from 'expo-audio';

import { logFailure } from './logFailure';
import { shareSubscription } from './shareSubscription';
import type { AudioChunk } from '../../ports/sensorSource';
import type { Subscribe } from '../../ports/subscription';

/** The phone can deliver another rate, which each chunk reports. */
const STREAM_OPTIONS = { sampleRate: 16_000, channels: 1, encoding: 'int16' };

/** Unlike expo-audio's recorder, its stream needs no activity and is not paused in the background. */
export function createMicrophoneSource(
  audioModule: Pick<NativeAudioModule, 'AudioStream'>,
): Subscribe<AudioChunk> {
  // `stop` is ignored until `start` has finished, so starts and stops run strictly in order.
  let lastOperation = Promise.resolve();

  function enqueueOperation(operation: () => Promise<void> | void): void {
    lastOperation = lastOperation
      .then(operation)
      .catch((error) => logFailure('AudioStream', error));
  }

  return shareSubscription((emit) => {
    let stream: AudioStream | null = null;
    let isSubscribed = true;

    enqueueOperation(async () => {
      if (!isSubscribed) {
        return;
      }
      // A stream that has failed still reports `isStreaming` and ignores `start`: never reuse one.
      stream = new audioModule.AudioStream(STREAM_OPTIONS);
      stream.addListener('audioStreamBuffer', ({ data, sampleRate, channels }) => {
        if (isSubscribed && channels === 1) {
          emit({ samples: new Int16Array(data), sampleRateHz: sampleRate });
        }
      });
      await stream.start();
    });

    return () => {
      isSubscribed = false;
      enqueueOperation(() => {
        stream?.removeAllListeners('audioStreamBuffer');
        stream?.stop();
        stream?.release();
      });
    };
  });
}
