import { useEffect, useState } from 'react';

import { useAppSelector } from '../../hooks/useAppStore';
import { usePorts } from '../../hooks/usePorts';
import type { InstalledApp } from '../../ports/packageInventory';
import { selectIsForeground } from '../../store/app/appSlice';

type AppState = InstalledApp | 'loading' | 'unreadable';

/** Reads the app again on each return to Lapwing, since its permissions may have changed. */
export function useInstalledApp(packageName: string): { app: AppState; retryRead: () => void } {
  const { packageInventory } = usePorts();
  const isForeground = useAppSelector(selectIsForeground);
  const [attemptCount, setAttemptCount] = useState(0);
  const [app, setApp] = useState<AppState>('loading');

  useEffect(() => {
    if (isForeground) {
      packageInventory?.getApp(packageName).then(
        (installedApp) => setApp(installedApp ?? 'unreadable'),
        () => setApp('unreadable'),
      );
    }
  }, [packageInventory, packageName, isForeground, attemptCount]);

  return { app, retryRead: () => setAttemptCount(attemptCount + 1) };
}
