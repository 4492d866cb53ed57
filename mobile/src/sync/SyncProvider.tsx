import { createContext, type ReactNode, useEffect, useMemo } from 'react';

import { useRuntime, useSession } from '@/contexts/RuntimeContext';
import { useRequiredContext } from '@/contexts/useRequiredContext';

import type { SyncedResource } from './resource';
import { SyncEngine } from './SyncEngine';

/** Null while nobody is signed in. */
export const SyncContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  return useRequiredContext(SyncContext, 'SyncContext');
}

interface SyncProviderProps {
  resources: readonly SyncedResource[];
  children: ReactNode;
}

export function SyncProvider({ resources, children }: SyncProviderProps): ReactNode {
  const runtime = useRuntime();
  const userId = useSession((state) => state.session?.user.id);
  const engine = useMemo(
    () => (userId ? new SyncEngine(runtime, resources, userId) : null),
    [runtime, resources, userId],
  );

  useEffect(() => {
    void engine?.start();
    return () => engine?.stop();
  }, [engine]);

  return <SyncContext value={engine}>{children}</SyncContext>;
}
