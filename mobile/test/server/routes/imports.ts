import type { Application, CredentialSuggestion, SpreadsheetImport } from '@/api/schema.gen';

import { buildDocument } from '../../factories';
import type { InMemoryServer } from '../InMemoryServer';

/** Every file reads as the one record in '/suggestions', '/imports' or '/application-forms'. */
export function addRoutes(server: InMemoryServer) {
  function updateImport(changes: Partial<SpreadsheetImport> = {}) {
    return server.putRecord('/imports', { ...server.listRecords<SpreadsheetImport>('/imports')[0], ...changes });
  }

  server.setRoute('get', '/files/{id}/suggestion', () => server.listRecords<CredentialSuggestion>('/suggestions')[0] ?? {});
  server.setRoute('post', '/imports', () => updateImport());
  server.setRoute('get', '/imports/{id}', () => updateImport());
  server.setRoute('delete', '/imports/{id}', () => undefined);
  server.setRoute('put', '/imports/{id}/settings', ({ body }) => updateImport({ settings: body }));
  server.setRoute('post', '/imports/{id}/commit', () => updateImport({ state: 'done' }));
  server.setRoute('get', '/imports/{id}/entries', ({ query }) => ({ items: server.listRecords(`/import-entries/${query.get('outcome')}`) }));
  server.setRoute('get', '/credential-offers', () => ({ items: server.listRecords('/credential-offers') }));
  server.setRoute('post', '/credential-offers', () => void server.getCollection('/credential-offers').clear());
  server.setRoute('get', '/applications', () => ({ items: server.listRecords('/applications') }));
  server.setRoute('get', '/files/{id}/application', () => server.listRecords<Application>('/application-forms')[0]);
  server.setRoute('put', '/files/{id}/application', () => undefined);
  server.setRoute('delete', '/files/{id}/application', () => undefined);
  server.setRoute('post', '/files/{id}/application', () => server.putRecord('/files', buildDocument({ name: 'Application (filled).pdf' })));
}
