import { useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import type { MemberCompliance, MemberPacket, RosterEntry } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import type { Loadable } from '@/utils/loadable';

import type { RosterFilter } from '../rosterRules';

export function useRoster(filter: RosterFilter & { search?: string }): PagedQuery<RosterEntry> {
  const api = useApi();
  const { id } = useOrganization();
  return usePagedQuery(['organizations', id, 'roster', filter], (page) =>
    api.GET('/organizations/{id}/roster', { params: { path: { id }, query: { ...page, ...filter } } }),
  );
}

export function useMemberCompliance(memberId: string): Loadable<MemberCompliance> {
  const api = useApi();
  const { id } = useOrganization();
  return useQuery({
    queryKey: ['organizations', id, 'compliance', memberId],
    queryFn: () =>
      readBody(api.GET('/organizations/{id}/members/{memberId}/compliance', { params: { path: { id, memberId } } })),
    // A cached copy would show credentials that the member has withdrawn since.
    staleTime: 0,
    gcTime: 0,
  });
}

export function useMemberPackets(): PagedQuery<MemberPacket> {
  const api = useApi();
  const { id } = useOrganization();
  return usePagedQuery(['organizations', id, 'packets'], (query) =>
    api.GET('/organizations/{id}/packets', { params: { path: { id }, query } }),
  );
}
