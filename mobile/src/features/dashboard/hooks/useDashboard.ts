import { useQuery, useQueryClient } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import type { Dashboard } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import type { Loadable } from '@/utils/loadable';

export function useDashboard(): Loadable<Dashboard> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { id } = useOrganization();
  const { data, error } = useQuery({
    queryKey: ['organizations', id, 'dashboard'],
    queryFn: () => readBody(api.GET('/organizations/{id}/dashboard', { params: { path: { id } } })),
  });
  // Refreshing also covers the sections that load their own data.
  return { data, error, refetch: () => queryClient.invalidateQueries({ queryKey: ['organizations', id] }) };
}
