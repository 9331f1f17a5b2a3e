import type { Ports } from '../../../ports';
import type { Unsubscribe } from '../../../ports/subscription';
import type { Sensitivity } from '../sensitivity';

export type SensorStatus =
  | 'ready'
  /** The sensor delivers nothing. */
  | 'stalled'
  | 'microphoneBusy'
  | 'waitingForPocket'
  | 'pocketNotDetected'
  | 'waitingForCharger';

export interface MonitorOptions {
  ports: Pick<Ports, 'scheduler' | 'sensorSource'>;
  sensitivity: Sensitivity;
  /** False during the countdown. */
  isArmed: () => boolean;
  /** While true, the motion monitor ignores samples but keeps its resting vector. */
  isPaused?: () => boolean;
  /** May repeat the same status. */
  onStatus: (status: SensorStatus) => void;
  onTrigger: () => void;
  /** Receives the level of each batch for the sensitivity meter; 1 is the threshold. */
  onLevel?: (levelRatio: number) => void;
}

/** Connects one mode's sensors to its detector until the returned function is called. */
export type StartMonitor = (options: MonitorOptions) => Unsubscribe;
