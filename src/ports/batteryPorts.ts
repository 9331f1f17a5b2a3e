export type BatteryPorts = Record<never, never>;
