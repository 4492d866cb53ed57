import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { ReviewInput, SharedCredential } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';

export function usePendingReviews(): PagedQuery<SharedCredential> {
  const api = useApi();
  const { id } = useOrganization();
  return usePagedQuery(['organizations', id, 'reviews'], (query) =>
    api.GET('/organizations/{id}/reviews', { params: { path: { id }, query } }),
  );
}

export function useSubmitReview({
  id: credentialId,
  memberId,
  reviewToken,
}: SharedCredential): (review: Omit<ReviewInput, 'reviewToken'>) => Promise<unknown> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { id } = useOrganization();
  return useMutation({
    mutationFn: (review: Omit<ReviewInput, 'reviewToken'>) =>
      api.PUT('/organizations/{id}/members/{memberId}/reviews/{credentialId}', {
        params: { path: { id, memberId, credentialId } },
        body: { ...review, reviewToken },
      }),
    // A refusal usually means that the member changed or withdrew the credential.
    onError: () => void queryClient.invalidateQueries({ queryKey: ['organizations', id] }),
  }).mutateAsync;
}
