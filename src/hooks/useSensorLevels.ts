import { useEffect, useState } from 'react';

import { useAppSelector } from './useAppStore';
import { useIsScreenVisible } from './useIsScreenVisible';
import { usePorts } from './usePorts';
import { MONITORS } from '../services/alarms/monitors';
import type { SensorStatus } from '../services/alarms/monitors/monitor';
import type { Sensitivity } from '../services/alarms/sensitivity';
import { selectIsPermissionMissing } from '../store/permissions/permissionsSlice';

export type MeteredSensor = 'clap' | 'motion';

interface SensorLevels {
  /** Oldest first; 1 is the threshold. */
  levelRatios: number[];
  hasTriggered: boolean;
  isStalled: boolean;
}

const LEVEL_COUNT = 38;
const TRIGGER_DISPLAY_MS = 2000;

/** Runs the real detector while the screen is visible, without arming anything. */
export function useSensorLevels(sensor: MeteredSensor, sensitivity: Sensitivity): SensorLevels {
  const ports = usePorts();
  const isVisible = useIsScreenVisible();
  const lacksMicrophone = useAppSelector((state) => selectIsPermissionMissing(state, 'microphone'));
  const isActive = isVisible && !(sensor === 'clap' && lacksMicrophone);
  const [levelRatios, setLevelRatios] = useState(() => Array<number>(LEVEL_COUNT).fill(0));
  const [status, setStatus] = useState<SensorStatus>('ready');
  const [hasTriggered, setHasTriggered] = useState(false);
  // Each trial restarts the monitor, which takes a new resting vector.
  const [trialCount, setTrialCount] = useState(0);

  useEffect(() => {
    if (isActive) {
      return MONITORS[sensor]({
        ports,
        sensitivity,
        isArmed: () => true,
        onStatus: setStatus,
        onTrigger: () => setHasTriggered(true),
        onLevel: (levelRatio) => setLevelRatios((ratios) => [...ratios.slice(1), levelRatio]),
      });
    }
  }, [isActive, ports, sensitivity, sensor, trialCount]);

  useEffect(() => {
    if (hasTriggered) {
      return ports.scheduler.scheduleTask(TRIGGER_DISPLAY_MS, () => {
        setHasTriggered(false);
        setTrialCount((count) => count + 1);
      });
    }
  }, [hasTriggered, ports]);

  return { levelRatios, hasTriggered, isStalled: status !== 'ready' };
}
