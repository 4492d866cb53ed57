import type { InMemoryServer } from '../InMemoryServer';

export function addRoutes(server: InMemoryServer) {
  server.setRoute('get', '/healthz', () => undefined);
}
