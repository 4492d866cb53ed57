import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import { fetchAllPages } from '@/api/paging';
import type {
  FormSubmissionInput,
  MemberRequest,
  MemberRequestCounts,
  MemberRequestDetail,
  MemberRequestInput,
  MemberRequestState,
  SentMemberRequests,
  UploadAnswerInput,
} from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { useReportError } from '@/hooks/useReportError';
import { useSyncEngine } from '@/sync/SyncProvider';
import type { Loadable } from '@/utils/loadable';

import { sortByUrgency } from '../requestRules';

interface RequestOperations {
  submitForm: (input: FormSubmissionInput) => Promise<unknown>;
  answerUpload: (input: UploadAnswerInput) => Promise<unknown>;
  cancelRequest: () => Promise<unknown>;
}

/** Returns everything that the user has yet to answer, most urgent first, and deletes the drafts of all other requests. */
export function useOpenRequests(): Loadable<MemberRequest[]> {
  const api = useApi();
  const { draftStore } = useSyncEngine();
  const reportError = useReportError();
  return useQuery({
    queryKey: ['requests', 'allOpen'],
    async queryFn() {
      const requests = await fetchAllPages((page) =>
        api.GET('/requests', { params: { query: { ...page, state: 'open' } } }),
      );
      draftStore.retainDrafts(requests.map(({ id }) => id)).catch(reportError);
      return sortByUrgency(requests);
    },
  });
}

export function useCompletedRequests(): PagedQuery<MemberRequest> {
  const api = useApi();
  return usePagedQuery(['requests', 'completed'], (page) =>
    api.GET('/requests', { params: { query: { ...page, state: 'completed' } } }),
  );
}

export function useOrganizationRequests(filter: {
  state?: MemberRequestState;
  memberId?: string;
}): PagedQuery<MemberRequest> {
  const api = useApi();
  const { id } = useOrganization();
  return usePagedQuery(['organizations', id, 'requests', filter], (page) =>
    api.GET('/organizations/{id}/requests', { params: { path: { id }, query: { ...page, ...filter } } }),
  );
}

export function useRequestCounts(): Loadable<MemberRequestCounts> {
  const api = useApi();
  const { id } = useOrganization();
  return useQuery({
    queryKey: ['organizations', id, 'requestCounts'],
    queryFn: () => readBody(api.GET('/organizations/{id}/request-counts', { params: { path: { id } } })),
  });
}

export function useRequest(id: string): Loadable<MemberRequestDetail> {
  const api = useApi();
  return useQuery({
    queryKey: ['requests', id],
    queryFn: () => readBody(api.GET('/requests/{id}', { params: { path: { id } } })),
  });
}

export function useSendRequests(): (input: MemberRequestInput) => Promise<SentMemberRequests> {
  const api = useApi();
  const params = { path: { id: useOrganization().id } };
  return useMutation({
    mutationFn: (body: MemberRequestInput) => readBody(api.POST('/organizations/{id}/requests', { params, body })),
  }).mutateAsync;
}

export function useRequestOperations(id: string): RequestOperations {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { id } };
  return {
    submitForm: useMutation({
      mutationFn: (body: FormSubmissionInput) => readBody(api.POST('/requests/{id}/submission', { params, body })),
      onSuccess: (detail) => queryClient.setQueryData(['requests', id], detail),
    }).mutateAsync,
    answerUpload: useMutation({
      mutationFn: (body: UploadAnswerInput) => api.POST('/requests/{id}/answer', { params, body }),
    }).mutateAsync,
    cancelRequest: useMutation({ mutationFn: () => api.POST('/requests/{id}/cancel', { params }) }).mutateAsync,
  };
}
