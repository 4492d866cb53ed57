import type { InMemoryServer } from '../InMemoryServer';

export function addRoutes(server: InMemoryServer) {
  server.setRoute('get', '/organizations/{id}/dashboard', () => {
    const memberCount = server.listRecords('/roster').length;
    return {
      memberCount,
      counts: { compliant: memberCount, expiring: 0, expired: 0, incomplete: 0, notSharing: 0 },
      pendingReviewCount: server.listRecords('/reviews').length,
      invitedCount: 0,
      facilityCount: server.listRecords('/facilities').length,
      requirementSetCount: server.listRecords('/requirement-sets').length,
      expirationsByMonth: [],
      needsAttention: [],
    };
  });
  server.setRoute('get', '/organizations/{id}/eligibility-counts', () => ({ items: [] }));
  server.setRoute('get', '/organizations/{id}/roster', () => ({ items: server.listRecords('/roster') }));
  server.setRoute('get', '/organizations/{id}/reviews', () => ({ items: server.listRecords('/reviews') }));
  server.setRoute('put', '/organizations/{id}/members/{memberId}/reviews/{credentialId}', ({ params }) => void server.getCollection('/reviews').delete(params.credentialId));
  server.setRoute('get', '/organizations/{id}/members/{memberId}/compliance', ({ params }) =>
    Response.json({ canReview: true, credentials: [], checklists: [], facilities: [], ...server.getCollection<object>('/roster').get(params.memberId) }),
  );
  server.setRoute('put', '/organizations/{id}/requirement-sets/{setId}', ({ params, body }) => server.putRecord('/requirement-sets', { ...body, id: params.setId, orgId: params.id }));
  server.setRoute('patch', '/memberships/{id}', ({ params, body }) =>
    Response.json(server.putRecord('/memberships', { ...server.getCollection<object>('/memberships').get(params.id), ...body, id: params.id })),
  );
}
