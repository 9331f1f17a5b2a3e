export type IntruderPorts = Record<never, never>;
