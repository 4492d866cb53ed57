import { useQuery } from '@tanstack/react-query';

import { fetchAllPages } from '@/api/paging';
import type { Packet } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import type { Loadable } from '@/utils/loadable';

/** Returns the packets that hold a credential. */
export function useCredentialPackets(credentialId: string): Loadable<Packet[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['credentials', 'packets'],
    queryFn: () => fetchAllPages((query) => api.GET('/packets', { params: { query } })),
    select: (packets) => packets.filter(({ credentialIds }) => credentialIds.includes(credentialId)),
  });
}
