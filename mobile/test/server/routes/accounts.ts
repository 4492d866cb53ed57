import { buildSession } from '../../factories';
import type { InMemoryServer } from '../InMemoryServer';

export function addRoutes(server: InMemoryServer) {
  server.setRoute('post', '/auth/signup', () => ({ challengeId: 'challenge' }));
  server.setRoute('post', '/auth/code/request', () => ({ challengeId: 'challenge' }));
  server.setRoute('post', '/auth/code/verify', () => buildSession(server.user));
  server.setRoute('post', '/auth/login', () => buildSession(server.user));
  server.setRoute('post', '/auth/refresh', () => buildSession(server.user));
  server.setRoute('post', '/auth/logout', () => undefined);
  server.setRoute('put', '/me/password', () => buildSession(server.user));
  server.setRoute('get', '/me', () => server.user);
  server.setRoute('patch', '/me', ({ body }) => (server.user = { ...server.user, ...body }));
}
