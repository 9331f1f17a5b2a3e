import { useEffect, useState } from 'react';

import { useAppDispatch } from '../../hooks/useAppStore';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import type { RestoreSource } from '../../services/vault/restoreSource';
import { loadArchives } from '../../store/vault/backupThunks';
import { logError } from '../../utils/logError';

export function useArchives(): RestoreSource[] {
  const dispatch = useAppDispatch();
  const isVisible = useIsScreenVisible();
  const [archives, setArchives] = useState<RestoreSource[]>([]);
  useEffect(() => {
    if (isVisible) {
      dispatch(loadArchives()).then(setArchives, logError);
    }
  }, [dispatch, isVisible]);
  return archives;
}
