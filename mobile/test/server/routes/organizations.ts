import type { InMemoryServer } from '../InMemoryServer';

export function addRoutes(server: InMemoryServer) {
  server.setRoute('get', '/memberships', () => ({ items: server.listRecords('/memberships') }));
  server.setRoute('get', '/requirements', () => ({ items: server.listRecords('/requirements') }));
  server.setRoute('get', '/organizations/{id}/members', () => ({ items: server.listRecords('/members') }));
  server.setRoute('get', '/organizations/{id}/facilities', () => ({ items: server.listRecords('/facilities') }));
  server.setRoute('get', '/organizations/{id}/requirement-sets', () => ({ items: server.listRecords('/requirement-sets') }));
}
