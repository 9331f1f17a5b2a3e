import type { CorePorts } from '../../ports/corePorts';
import type { VaultPorts } from '../../ports/vaultPorts';

export const createAndroidVaultPorts: (core: CorePorts) => VaultPorts = () => ({});
