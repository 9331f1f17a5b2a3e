import type { CorePorts } from '../../ports/corePorts';
import type { VaultPorts } from '../../ports/vaultPorts';

export const createIosVaultPorts: (core: CorePorts) => VaultPorts = () => ({});
