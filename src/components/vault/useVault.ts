import { useEffect, useSyncExternalStore } from 'react';

import { useAppDispatch } from '../../hooks/useAppStore';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { openVault } from '../../store/vault/indexThunks';
import { getVaultSession, type VaultSnapshot } from '../../store/vault/vaultSession';

/** Opens the vault whenever the screen becomes visible, and returns its decrypted contents. */
export function useVault(): VaultSnapshot {
  const dispatch = useAppDispatch();
  const isVisible = useIsScreenVisible();
  const { getSnapshot, subscribe } = dispatch(getVaultSession());
  useEffect(() => {
    if (isVisible) {
      void dispatch(openVault());
    }
  }, [dispatch, isVisible]);
  return useSyncExternalStore(subscribe, getSnapshot);
}
