import { useCallback, useEffect, useMemo, useState } from 'react';

import { useAppDispatch } from './useAppStore';
import { usePorts } from './usePorts';
import type { ListedApp } from '../services/appLock/appList';
import { createAppSearch } from '../services/appLock/appSearch';
import { loadAppList } from '../store/appLock/installedAppThunks';

interface LoadResult {
  status: 'loading' | 'loaded' | 'failed';
  apps: ListedApp[];
}

export interface AppList extends LoadResult {
  query: string;
  /** The apps that match `query`. */
  matches: ListedApp[];
  setQuery: (query: string) => void;
  reloadApps: () => void;
}

/** Lists and searches the apps on the launcher, and follows installations and removals. */
export function useAppList(): AppList {
  const dispatch = useAppDispatch();
  const { packageInventory } = usePorts();
  const [result, setResult] = useState<LoadResult>({ status: 'loading', apps: [] });
  const [query, setQuery] = useState('');
  const searchApps = useMemo(() => createAppSearch(result.apps), [result.apps]);
  const matches = useMemo(() => searchApps(query), [searchApps, query]);

  const reloadApps = useCallback(() => {
    dispatch(loadAppList()).then(
      (apps) => setResult({ status: 'loaded', apps }),
      () => setResult({ status: 'failed', apps: [] }),
    );
  }, [dispatch]);
  useEffect(() => {
    reloadApps();
    return packageInventory?.onPackageChange(reloadApps);
  }, [packageInventory, reloadApps]);

  return { ...result, query, matches, setQuery, reloadApps };
}
