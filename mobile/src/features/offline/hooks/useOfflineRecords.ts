import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useSyncEngine } from '@/sync/SyncProvider';

/** Keeps every registered collection current, so that a screen that was never opened works offline too. */
export function useOfflineRecords(): void {
  const engine = useSyncEngine();
  const isRestored = useStore(engine.recordCache.store, (state) => state.isRestored);

  useEffect(() => {
    if (!isRestored) return;
    const { resumeListeners } = engine.runtime;
    const fetchCollections = (): void => void engine.fetchStaleCollections();
    fetchCollections();
    resumeListeners.add(fetchCollections);
    return () => void resumeListeners.delete(fetchCollections);
  }, [engine, isRestored]);
}
