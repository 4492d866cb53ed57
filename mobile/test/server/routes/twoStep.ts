import { buildSession } from '../../factories';
import type { InMemoryServer } from '../InMemoryServer';

export function addRoutes(server: InMemoryServer) {
  const status = { isEnabled: false, recoveryCodeCount: 2 };
  const policy = { isRequired: false, admins: [{ id: 'admin', name: 'Sam Becker', isEnabled: false }] };
  server.setRoute('post', '/auth/two-step/verify', () => buildSession(server.user));
  server.setRoute('get', '/me/two-step', () => status);
  server.setRoute('post', '/me/two-step/setup', () => ({ secret: 'JBSWY3DP', uri: 'otpauth://totp/Capnora?secret=JBSWY3DP' }));
  server.setRoute('post', '/me/two-step/enable', () => {
    status.isEnabled = true;
    return { codes: ['AAAA-BBBB-CCCC', 'DDDD-EEEE-FFFF'] };
  });
  server.setRoute('post', '/me/two-step/disable', () => void (status.isEnabled = false));
  server.setRoute('post', '/me/two-step/recovery-codes', () => ({ codes: ['GGGG-HHHH-JJJJ'] }));
  server.setRoute('get', '/organizations/{id}/two-step-policy', () => policy);
  server.setRoute('put', '/organizations/{id}/two-step-policy', ({ body }) => void (policy.isRequired = body.isRequired));
}
