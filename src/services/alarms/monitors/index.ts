import { startChargerMonitor } from './chargerMonitor';
import { startClapMonitor } from './clapMonitor';
import type { StartMonitor } from './monitor';
import { startMotionMonitor } from './motionMonitor';
import { startPocketMonitor } from './pocketMonitor';
import type { SensorMode } from '../alarmModes';

export const MONITORS: Record<SensorMode, StartMonitor> = {
  clap: startClapMonitor,
  motion: startMotionMonitor,
  pocket: startPocketMonitor,
  charger: startChargerMonitor,
};
