import HardwareMonitorScreen from './HardwareMonitorScreen';

export const hardwareScreens = { HardwareMonitor: HardwareMonitorScreen };
