import type { Document } from '@/api/schema.gen';

import { buildDocument, buildFileResponse } from '../../factories';
import { addCollectionRoutes } from '../collectionRoutes';
import type { InMemoryServer } from '../InMemoryServer';

export function addRoutes(server: InMemoryServer) {
  function updateDocument(id: string, changes: Partial<Document>) {
    return server.putRecord('/files', buildDocument({ ...server.getCollection<Document>('/files').get(id), ...changes }));
  }

  addCollectionRoutes(server, '/files', buildDocument);
  server.setRoute('post', '/files', ({ body }) => server.putRecord('/files', buildDocument(body)));
  server.setRoute('get', '/files/{id}', () => buildFileResponse('application/pdf'));
  server.setRoute('patch', '/files/{id}', ({ params, body }) => updateDocument(params.id, body));
  server.setRoute('post', '/files/{id}/unlock', ({ params }) => updateDocument(params.id, { processingState: 'ready' }));
  server.setRoute('get', '/files/{id}/references', () => ({ items: server.listRecords('/document-references') }));
  server.setRoute('get', '/files/{id}/thumbnail', () => buildFileResponse('image/jpeg'));
  server.setRoute('get', '/files/{id}/pages/{pageNumber}', () => buildFileResponse('image/jpeg'));
}
