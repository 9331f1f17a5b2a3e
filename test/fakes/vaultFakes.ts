import type { CoreFakes } from './coreFakes';
import type { VaultPorts } from '../../src/ports/vaultPorts';

export const VAULT_PORTS_ABSENT_ON_IOS = {} satisfies Partial<VaultPorts>;

export function createVaultFakes(_core: CoreFakes) {
  return {} satisfies VaultPorts;
}
