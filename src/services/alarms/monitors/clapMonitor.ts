import type { MonitorOptions } from './monitor';
import { subscribeWithWatchdog } from './sensorWatchdog';
import type { AudioChunk } from '../../../ports/sensorSource';
import type { Unsubscribe } from '../../../ports/subscription';
import { createClapDetector, type ClapDetector } from '../clapDetector';

/** About 1 s. A noise gate can zero a few chunks while the microphone is still ours. */
const BUSY_CHUNK_COUNT = 10;

export function startClapMonitor({
  ports,
  sensitivity,
  onStatus,
  onTrigger,
  onLevel,
}: MonitorOptions): Unsubscribe {
  let detector: ClapDetector | null = null;
  let detectorRateHz = 0;
  let silentChunkCount = 0;

  function handleChunk({ samples, sampleRateHz }: AudioChunk): void {
    if (detector === null || sampleRateHz !== detectorRateHz) {
      detector = createClapDetector({ sensitivity, sampleRateHz });
      detectorRateHz = sampleRateHz;
    }
    silentChunkCount = samples.every((sample) => sample === 0) ? silentChunkCount + 1 : 0;
    if (silentChunkCount === 0) {
      onStatus('ready');
    } else if (silentChunkCount >= BUSY_CHUNK_COUNT) {
      onStatus('microphoneBusy');
    }
    const hasFired = detector.processSamples(samples);
    onLevel?.(detector.getLevelRatio());
    if (hasFired) {
      onTrigger();
    }
  }

  return subscribeWithWatchdog<AudioChunk>({
    scheduler: ports.scheduler,
    subscribe: (handler) => ports.sensorSource.onAudioChunk(handler),
    onBatch: handleChunk,
    onStall: () => onStatus('stalled'),
  });
}
