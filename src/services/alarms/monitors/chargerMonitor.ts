import type { MonitorOptions } from './monitor';
import type { Unsubscribe } from '../../../ports/subscription';

export function startChargerMonitor({ ports, onStatus, onTrigger }: MonitorOptions): Unsubscribe {
  let isInitialStateStale = false;

  function handlePlugState(isPluggedIn: boolean): void {
    isInitialStateStale = true;
    onStatus(isPluggedIn ? 'ready' : 'waitingForCharger');
    if (!isPluggedIn) {
      onTrigger();
    }
  }

  const unsubscribe = ports.sensorSource.onPlugChange(handlePlugState);
  // The cable may have been pulled while the process was not running.
  ports.sensorSource.isPluggedIn().then(
    (isPluggedIn) => {
      if (!isInitialStateStale) {
        handlePlugState(isPluggedIn);
      }
    },
    () => onStatus('stalled'),
  );

  return () => {
    isInitialStateStale = true;
    unsubscribe();
  };
}
