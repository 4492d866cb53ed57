import { addCollectionRoutes } from '../collectionRoutes';
import type { InMemoryServer } from '../InMemoryServer';

const COLLECTION_PATHS = ['/case-logs', '/resumes', '/work-history', '/education', '/expenses', '/milestones', '/target-sets'] as const;

export function addRoutes(server: InMemoryServer) {
  COLLECTION_PATHS.forEach((path) => addCollectionRoutes(server, path, (fields) => ({ id: '', ...fields })));
}
