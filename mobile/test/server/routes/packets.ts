import { randomUUID } from 'node:crypto';

import type { ShareLink } from '@/api/schema.gen';

import { buildFileResponse, buildPacket, NOW } from '../../factories';
import { addCollectionRoutes } from '../collectionRoutes';
import type { InMemoryServer } from '../InMemoryServer';

export function addRoutes(server: InMemoryServer) {
  addCollectionRoutes(server, '/packets', buildPacket);
  server.setRoute('get', '/packets/{id}/contents', () => ({ items: [], pageCount: 1, sizeBytes: 0, hasPendingFiles: false }));
  server.setRoute('get', '/packets/{id}/pdf', () => buildFileResponse('application/pdf'));
  server.setRoute('get', '/packets/{id}/pages/{pageNumber}', () => buildFileResponse('image/jpeg'));
  server.setRoute('get', '/packets/{id}/share-links', () => ({ items: server.listRecords('/share-links') }));
  server.setRoute('post', '/packets/{id}/share-links', ({ params, body }) => {
    const link = server.putRecord<ShareLink>('/share-links', {
      id: randomUUID(),
      packetId: params.id,
      state: 'active',
      hasPasscode: body.passcode !== undefined,
      viewCount: 0,
      createdAt: NOW,
      expiresAt: NOW,
    });
    return { ...link, url: `https://capnora.example/share/${link.id}` };
  });
  server.setRoute('delete', '/share-links/{id}', ({ params }) => void server.getCollection('/share-links').delete(params.id));
  server.setRoute('get', '/share-links/{id}/events', () => ({ items: server.listRecords('/share-link-events') }));
}
