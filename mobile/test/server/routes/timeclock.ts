import type { CorrectionRequest, TimePunch, TimesheetSummary } from '@/api/schema.gen';

import { NOW } from '../../factories';
import type { InMemoryServer } from '../InMemoryServer';

export function addRoutes(server: InMemoryServer) {
  const getTimecard = () => ({ punches: server.listRecords<TimePunch>('/punches'), requests: server.listRecords<CorrectionRequest>('/correction-requests') });
  server.setRoute('get', '/timeclock', () => ({ serverTime: NOW, shifts: [] }));
  server.setRoute('get', '/punches', () => ({ items: server.listRecords('/punches') }));
  server.setRoute('get', '/shifts/{id}/timecard', getTimecard);
  server.setRoute('post', '/shifts/{id}/correction-requests', () => undefined);
  server.setRoute('post', '/organizations/{id}/correction-requests/{requestId}/decision', () => undefined);
  server.setRoute('get', '/organizations/{id}/timesheets', () => ({ items: server.listRecords('/timesheets') }));
  server.setRoute('get', '/organizations/{id}/timesheets/{memberId}', ({ params }) =>
    Response.json({ ...getTimecard(), summary: server.getCollection<TimesheetSummary>('/timesheets').get(params.memberId) }),
  );
  server.setRoute('get', '/organizations/{id}/timesheet-backlog', () => ({ memberCount: server.listRecords('/timesheets').length, hasPunches: server.listRecords('/punches').length > 0 }));
  server.setRoute('post', '/organizations/{id}/timesheet-approvals', () => ({ approvedCount: 1, skippedCount: 0 }));
  server.setRoute('get', '/organizations/{id}/payroll.csv', () => new Response('Member', { headers: { 'Content-Type': 'text/csv' } }));
}
