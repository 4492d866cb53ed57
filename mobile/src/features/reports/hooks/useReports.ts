import type { ActivityEvent, Expiration } from '@/api/schema.gen';
import { useApi, useServices } from '@/contexts/RuntimeContext';
import { useOrganization } from '@/features/workspace/hooks/useWorkspace';
import { type Action, useAction } from '@/hooks/useAction';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { useToday } from '@/hooks/useToday';

export type ReportName = 'compliance' | 'expirations' | 'activity';

/** Returns the organization's events, or only those about one member. */
export function useActivity(memberId?: string): PagedQuery<ActivityEvent> {
  const api = useApi();
  const { id } = useOrganization();
  return usePagedQuery(['organizations', id, 'activity', memberId], (page) =>
    api.GET('/organizations/{id}/activity', { params: { path: { id }, query: { ...page, memberId } } }),
  );
}

export function useExpirations(): PagedQuery<Expiration> {
  const api = useApi();
  const { id } = useOrganization();
  return usePagedQuery(['organizations', id, 'expirations'], (query) =>
    api.GET('/organizations/{id}/expirations', { params: { path: { id }, query } }),
  );
}

/** Downloads a report and opens the share sheet. */
export function useReportExport(report: ReportName, periodDays?: number): Action {
  const api = useApi();
  const { sharing } = useServices();
  const organization = useOrganization();
  const name = `${useToday()} ${report} - ${organization.name}`;
  const path = `/organizations/${organization.id}/reports/${report}.csv${periodDays ? `?days=${periodDays}` : ''}`;
  return useAction(async () => sharing.shareFile(await api.downloadFile(path, { name })));
}
