import catalog from '../../../../server/internal/feature/catalog/catalog.json';
import { buildCredential } from '../../factories';
import { addCollectionRoutes } from '../collectionRoutes';
import type { InMemoryServer } from '../InMemoryServer';

export function addRoutes(server: InMemoryServer) {
  addCollectionRoutes(server, '/credentials', buildCredential);
  server.setRoute('get', '/credentials/{id}/versions', () => ({ items: server.listRecords('/credential-versions') }));
  server.setRoute('get', '/catalog', () => Response.json({ items: catalog }));
}
