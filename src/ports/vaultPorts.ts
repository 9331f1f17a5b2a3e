export type VaultPorts = Record<never, never>;
