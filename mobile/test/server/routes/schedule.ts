import { randomUUID } from 'node:crypto';

import type { Shift } from '@/api/schema.gen';

import { NOW } from '../../factories';
import type { InMemoryServer } from '../InMemoryServer';

export function addRoutes(server: InMemoryServer) {
  for (const path of ['/shifts', '/shift-risks', '/assignments'] as const) {
    server.setRoute('get', path, () => Response.json({ items: server.listRecords(path) }));
    server.setRoute('get', `/organizations/{id}${path}`, () => Response.json({ items: server.listRecords(path) }));
  }
  server.setRoute('get', '/shifts/{id}', ({ params }) => server.getCollection<Shift>('/shifts').get(params.id));
  server.setRoute('get', '/organizations/{id}/attendance', () => ({ date: NOW.slice(0, 10), items: server.listRecords('/shifts') }));
  server.setRoute('get', '/organizations/{id}/shift-candidates', () => ({ items: server.listRecords('/shift-candidates') }));
  server.setRoute('post', '/organizations/{id}/shifts', () => ({ ids: [randomUUID()] }));
  server.setRoute('put', '/organizations/{id}/shifts/{shiftId}', () => undefined);
  server.setRoute('delete', '/organizations/{id}/shifts/{shiftId}', () => undefined);
  server.setRoute('put', '/organizations/{id}/assignments/{assignmentId}', () => undefined);

  let feedCreatedAt: string | undefined;
  server.setRoute('get', '/calendar-feed', () => ({ createdAt: feedCreatedAt }));
  server.setRoute('delete', '/calendar-feed', () => (feedCreatedAt = undefined));
  server.setRoute('post', '/calendar-feed', () => {
    feedCreatedAt = NOW;
    return { url: 'https://capnora.example/calendar/token/shifts.ics' };
  });
}
