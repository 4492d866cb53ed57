import { randomUUID } from 'node:crypto';

import type { FormSubmission, MemberRequest, MemberRequestState, Onboarding, SentCredential } from '@/api/schema.gen';

import { NOW } from '../../factories';
import type { InMemoryServer } from '../InMemoryServer';

export function addRoutes(server: InMemoryServer) {
  const requests = server.getCollection<MemberRequest>('/requests');
  const submissions = server.getCollection<FormSubmission>('/submissions');
  const getDetail = (id: string) => ({
    request: requests.get(id) as MemberRequest,
    submission: submissions.get(id),
    credential: server.listRecords<SentCredential>('/sent-credentials').at(0),
    isRecipient: server.user.accountType !== 'admin',
    isMemberActive: true,
  });
  const listRequests = (state: string | null) => [...requests.values()].filter((request) => request.state === (state ?? request.state));
  const closeRequest = (id: string, state: MemberRequestState) => void requests.set(id, { ...getDetail(id).request, state, closedAt: NOW });

  server.setRoute('get', '/organizations/{id}/form-templates', () => ({ items: server.listRecords('/form-templates') }));
  server.setRoute('put', '/organizations/{id}/form-templates/{templateId}', ({ params, body }) =>
    server.putRecord('/form-templates', { introduction: '', ...body, id: params.templateId, orgId: params.id, updatedAt: NOW }),
  );
  server.setRoute('delete', '/organizations/{id}/form-templates/{templateId}', ({ params }) => void server.getCollection('/form-templates').delete(params.templateId));

  server.setRoute('get', '/requests', ({ query }) => ({ items: listRequests(query.get('state')) }));
  server.setRoute('get', '/requests/{id}', ({ params }) => getDetail(params.id));
  server.setRoute('post', '/requests/{id}/answer', ({ params }) => closeRequest(params.id, 'completed'));
  server.setRoute('post', '/requests/{id}/cancel', ({ params }) => closeRequest(params.id, 'cancelled'));
  server.setRoute('post', '/requests/{id}/submission', ({ params: { id }, body: { values } }) => {
    closeRequest(id, 'completed');
    submissions.set(id, { ...(submissions.get(id) as FormSubmission), state: 'signed', values });
    return getDetail(id);
  });
  server.setRoute('get', '/organizations/{id}/requests', ({ query }) => ({ items: listRequests(query.get('state')) }));
  server.setRoute('post', '/organizations/{id}/requests', ({ body }) => ({ requestIds: body.memberIds.map(() => randomUUID()) }));
  server.setRoute('get', '/organizations/{id}/request-counts', () => ({
    openCount: listRequests('open').length,
    openFormCount: listRequests('open').filter(({ kind }) => kind !== 'upload').length,
    overdueCount: 0,
    completedCount: listRequests('completed').length,
    cancelledCount: listRequests('cancelled').length,
  }));

  server.setRoute('get', '/organizations/{id}/onboarding-plans', () => ({ items: server.listRecords('/onboarding-plans') }));
  server.setRoute('put', '/organizations/{id}/onboarding-plans/{planId}', ({ params, body }) => server.putRecord('/onboarding-plans', { ...body, id: params.planId }));
  server.setRoute('get', '/organizations/{id}/onboardings', () => ({ items: server.listRecords('/onboardings') }));
  server.setRoute('post', '/organizations/{id}/onboardings', ({ body }) => ({ onboardingIds: body.memberIds.map(() => randomUUID()) }));
  server.setRoute('get', '/onboardings', () => ({ items: server.listRecords('/onboardings') }));
  server.setRoute('get', '/onboardings/{id}', ({ params }) => ({
    onboarding: server.getCollection('/onboardings').get(params.id) as Onboarding,
    requests: listRequests(null),
    blockedSteps: server.listRecords('/blocked-steps'),
  }));
  server.setRoute('delete', '/onboardings/{id}/blocked-steps/{stepId}', ({ params }) => void server.getCollection('/blocked-steps').delete(params.stepId));
}
