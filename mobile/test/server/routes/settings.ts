import type { InMemoryServer } from '../InMemoryServer';

export const EMPTY_ZIP = Uint8Array.of(0x50, 0x4b, 0x05, 0x06, ...new Uint8Array(18));

export function addRoutes(server: InMemoryServer) {
  let requestedEmail = '';
  server.setRoute('delete', '/me', () => undefined);
  server.setRoute('post', '/me/graduation', () => (server.user = { ...server.user, accountType: 'provider' }));
  server.setRoute('post', '/me/identity-code', () => ({ challengeId: 'identity-challenge' }));
  server.setRoute('post', '/me/email/request', ({ body }) => {
    requestedEmail = body.newEmail;
    return { challengeId: 'email-challenge' };
  });
  server.setRoute('post', '/me/email/verify', () => (server.user = { ...server.user, email: requestedEmail }));
  server.setRoute('get', '/me/sessions', () => ({ items: server.listRecords('/me/sessions') }));
  server.setRoute('delete', '/me/sessions/{id}', ({ params }) => void server.getCollection('/me/sessions').delete(params.id));
  server.setRoute('get', '/me/export/summary', () => ({ fileCount: 2, fileSizeBytes: 4096 }));
  server.setRoute('get', '/me/export', () => new Response(EMPTY_ZIP, { headers: { 'Content-Type': 'application/zip' } }));
}
