import { useSession } from '@/contexts/RuntimeContext';

import { useSyncEngine } from './SyncProvider';

/** Returns the function that signs out on this device and erases the user's data from it, unsent writes included. */
export function useEndSession(): () => Promise<void> {
  const engine = useSyncEngine();
  const setSession = useSession((state) => state.setSession);
  return () => engine.eraseStorage().finally(() => setSession(null));
}
