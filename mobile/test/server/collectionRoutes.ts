import type { paths } from '@/api/schema.gen';

import { buildProblem, type InMemoryServer } from './InMemoryServer';

/** Adds list, GET, PUT and DELETE for a collection. `buildRecord` fills in the fields that the server derives. */
export function addCollectionRoutes<Item extends { id: string }>(server: InMemoryServer, collectionPath: keyof paths, buildRecord: (fields: Partial<Item>) => Item) {
  const recordPath = `${collectionPath}/{id}` as keyof paths;
  const records = server.getCollection<Item>(collectionPath);
  server.setRoute('get', collectionPath, () => Response.json({ items: [...records.values()] }));
  server.setRoute('get', recordPath, ({ params }) =>
    records.has(params.id) ? Response.json(records.get(params.id)) : buildProblem(404, 'not_found', 'Not found.'),
  );
  server.setRoute('put', recordPath, ({ params, body }) => Response.json(server.putRecord(collectionPath, buildRecord({ ...body, id: params.id }))));
  server.setRoute('delete', recordPath, ({ params }) => void records.delete(params.id));
}
