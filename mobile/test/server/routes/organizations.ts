import { buildDocument, buildFileResponse } from '../../factories';
import type { InMemoryServer } from '../InMemoryServer';

export function addRoutes(server: InMemoryServer) {
  server.setRoute('get', '/memberships', () => ({ items: server.listRecords('/memberships') }));
  server.setRoute('get', '/requirements', () => ({ items: server.listRecords('/requirements') }));
  server.setRoute('get', '/organizations/{id}/members', () => ({ items: server.listRecords('/members') }));
  server.setRoute('get', '/organizations/{id}/facilities', () => ({ items: server.listRecords('/facilities') }));
  server.setRoute('get', '/organizations/{id}/requirement-sets', () => ({ items: server.listRecords('/requirement-sets') }));
  server.setRoute('put', '/memberships/{id}/selections/{itemId}', () => undefined);
  server.setRoute('put', '/organizations/{id}/owner', () => undefined);
  server.setRoute('delete', '/organizations/{id}', () => void server.getCollection('/memberships').clear());
  server.setRoute('get', '/organizations/{id}/files', () => ({ items: server.listRecords('/vault') }));
  server.setRoute('get', '/organizations/{id}/files/{fileId}/thumbnail', () => buildFileResponse('image/jpeg'));
  server.setRoute('post', '/organizations/{id}/members/{memberId}/files', ({ params: { memberId }, body }) => {
    const document = buildDocument(body);
    return Response.json(server.putRecord('/vault', { id: document.id, document, kind: 'organization_file', memberId }), { status: 201 });
  });
}
