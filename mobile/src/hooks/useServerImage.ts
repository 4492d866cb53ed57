import { useQuery } from '@tanstack/react-query';

import { IMAGES_KEY } from '@/api/queryClient';
import { useApi } from '@/contexts/RuntimeContext';
import { useSyncEngine } from '@/sync/SyncProvider';
import type { Loadable } from '@/utils/loadable';

const MEMORY_RETENTION_MS = 60_000;

/** Loads an image that needs the user's session, as a data URI. `version` must change when its content does. */
export function useServerImage(path: string, version = ''): Loadable<string> {
  const api = useApi();
  const engine = useSyncEngine();
  return useQuery({
    queryKey: [IMAGES_KEY, path, version],
    queryFn: async () => (await engine.readLocalImage(path)) ?? api.downloadImage(path),
    staleTime: Infinity,
    gcTime: MEMORY_RETENTION_MS,
  });
}
