import { useMutation } from '@tanstack/react-query';

import type { ActivityEvent, RequirementStatus } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { useWaitForWrites } from '@/sync/useWaitForWrites';

export function useAccessHistory(id: string, isDisclosureOnly: boolean): PagedQuery<ActivityEvent> {
  const api = useApi();
  return usePagedQuery(['accessHistory', id, isDisclosureOnly], (page) =>
    api.GET('/memberships/{id}/activity', { params: { path: { id }, query: { ...page, isDisclosureOnly } } }),
  );
}

/** Returns a function that picks a credential for the item and shares it. Undefined restores automatic matching. */
export function useSelectCredential(
  memberId: string,
  { itemId, requiredState }: RequirementStatus,
): (credentialId: string | undefined) => Promise<unknown> {
  const api = useApi();
  const waitForWrites = useWaitForWrites();
  return useMutation({
    async mutationFn(credentialId: string | undefined) {
      await waitForWrites(credentialId ? [credentialId] : []);
      await api.PUT('/memberships/{id}/selections/{itemId}', {
        params: { path: { id: memberId, itemId }, query: { requiredState } },
        body: { credentialId },
      });
    },
  }).mutateAsync;
}
