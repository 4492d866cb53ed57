import { useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import type { ClosureSummary } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import type { Loadable } from '@/utils/loadable';

export function useClosureSummary(): Loadable<ClosureSummary> {
  const api = useApi();
  const { id } = useOrganization();
  return useQuery({
    queryKey: ['organizations', id, 'closureSummary'],
    queryFn: () => readBody(api.GET('/organizations/{id}/closure-summary', { params: { path: { id } } })),
    // Cached counts could understate what is deleted.
    gcTime: 0,
  });
}
