import { useEffect, useState } from 'react';

import { useAppDispatch } from '../../hooks/useAppStore';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import type { RestoreSource } from '../../services/vault/restoreSource';
import { loadArchives } from '../../store/vault/backupThunks';

export function useArchives(): RestoreSource[] {
  const dispatch = useAppDispatch();
  const isVisible = useIsScreenVisible();
  const [archives, setArchives] = useState<RestoreSource[]>([]);
  useEffect(() => {
    if (isVisible) {
      // After a storage failure the offer returns with the next visit.
      dispatch(loadArchives()).then(setArchives, () => setArchives([]));
    }
  }, [dispatch, isVisible]);
  return archives;
}
