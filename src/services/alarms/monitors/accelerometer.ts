import type { MonitorOptions } from './monitor';
import { subscribeWithWatchdog } from './sensorWatchdog';
import type { AccelerationSample } from '../../../ports/sensorSource';
import type { Unsubscribe } from '../../../ports/subscription';

export function subscribeToAccelerometer(
  { ports, onStatus }: MonitorOptions,
  onBatch: (samples: AccelerationSample[]) => void,
): Unsubscribe {
  return subscribeWithWatchdog<AccelerationSample[]>({
    scheduler: ports.scheduler,
    subscribe: (handler) => ports.sensorSource.onAccelerationBatch(handler),
    onBatch,
    onStall: () => onStatus('stalled'),
  });
}
