import { useMutation, useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import { fetchAllPages } from '@/api/paging';
import type {
  CorrectionDecision,
  CorrectionInput,
  TimePunch,
  Timesheet,
  TimesheetApprovalInput,
  TimesheetApprovalResult,
  TimesheetBacklog,
  TimesheetSummary,
} from '@/api/schema.gen';
import { useApi, useServices } from '@/contexts/RuntimeContext';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import type { Loadable } from '@/utils/loadable';
import type { Period } from '@/utils/periods';

export function useTimesheets(period: Period): Loadable<TimesheetSummary[]> {
  const api = useApi();
  const { id } = useOrganization();
  return useQuery({
    queryKey: ['organizations', id, 'timesheets', period],
    queryFn: () =>
      fetchAllPages((page) =>
        api.GET('/organizations/{id}/timesheets', { params: { path: { id }, query: { ...page, ...period } } }),
      ),
  });
}

export function useTimesheet(memberId: string, period: Period): Loadable<Timesheet> {
  const api = useApi();
  const { id } = useOrganization();
  const params = { path: { id, memberId }, query: period };
  return useQuery({
    queryKey: ['organizations', id, 'timesheets', period, memberId],
    queryFn: () => readBody(api.GET('/organizations/{id}/timesheets/{memberId}', { params })),
  });
}

export function useTimesheetBacklog(): Loadable<TimesheetBacklog> {
  const api = useApi();
  const { id } = useOrganization();
  return useQuery({
    queryKey: ['organizations', id, 'timesheetBacklog'],
    queryFn: () => readBody(api.GET('/organizations/{id}/timesheet-backlog', { params: { path: { id } } })),
  });
}

/** A program has timesheets only for the hours recorded while it had another type. */
export function useHasTimesheets(): boolean {
  const { type } = useOrganization();
  const { data: backlog } = useTimesheetBacklog();
  return type !== 'program' || (backlog !== undefined && (backlog.hasPunches || backlog.memberCount > 0));
}

export function useApproveTimesheets(): (input: TimesheetApprovalInput) => Promise<TimesheetApprovalResult> {
  const api = useApi();
  const params = { path: { id: useOrganization().id } };
  return useMutation({
    mutationFn: (body: TimesheetApprovalInput) =>
      readBody(api.POST('/organizations/{id}/timesheet-approvals', { params, body })),
  }).mutateAsync;
}

export function useApprovePunch(punch: TimePunch): () => Promise<unknown> {
  const api = useApi();
  const request = {
    params: { path: { id: useOrganization().id, punchId: punch.id } },
    body: { baseUpdatedAt: punch.updatedAt },
  };
  return useMutation({ mutationFn: () => api.POST('/organizations/{id}/punches/{punchId}/approval', request) })
    .mutateAsync;
}

export function useCorrectPunch(shiftId: string): (input: CorrectionInput) => Promise<unknown> {
  const api = useApi();
  const params = { path: { id: useOrganization().id, shiftId } };
  return useMutation({
    mutationFn: (body: CorrectionInput) =>
      api.POST('/organizations/{id}/shifts/{shiftId}/corrections', { params, body }),
  }).mutateAsync;
}

export function useDecideCorrection(requestId: string): (decision: CorrectionDecision) => Promise<unknown> {
  const api = useApi();
  const params = { path: { id: useOrganization().id, requestId } };
  return useMutation({
    mutationFn: (body: CorrectionDecision) =>
      api.POST('/organizations/{id}/correction-requests/{requestId}/decision', { params, body }),
  }).mutateAsync;
}

export function useSharePayroll({ from, to }: Period, memberId?: string): () => Promise<void> {
  const api = useApi();
  const { sharing } = useServices();
  const memberQuery = memberId ? `&memberId=${encodeURIComponent(memberId)}` : '';
  const path = `/organizations/${useOrganization().id}/payroll.csv?from=${from}&to=${to}${memberQuery}`;
  return async () => sharing.shareFile(await api.downloadFile(path, { name: `Payroll ${from} to ${to}` }));
}
