import { randomUUID } from 'node:crypto';
import { ReadableStream, type ReadableStreamDefaultController } from 'node:stream/web';

import type { LiveTopic } from '@/api/schema.gen';

import type { InMemoryServer } from '../InMemoryServer';

interface EventStream {
  id: string;
  controller: ReadableStreamDefaultController;
}

/** A stream stays silent until a test publishes to it. */
export function addRoutes(server: InMemoryServer) {
  server.setRoute('get', '/events', ({ signal }) => {
    const body = new ReadableStream({
      start(controller) {
        const { id } = server.putRecord<EventStream>('/events', { id: randomUUID(), controller });
        signal?.addEventListener('abort', () => {
          server.getCollection('/events').delete(id);
          controller.error(new Error('request was aborted'));
        });
      },
    });
    return new Response(body as BodyInit);
  });
}

export function publishLiveEvent(server: InMemoryServer, topic: LiveTopic) {
  server.listRecords<EventStream>('/events').forEach(({ controller }) => controller.enqueue(Buffer.from(`data: ${topic}\n\n`)));
}

export function endEventStreams(server: InMemoryServer) {
  server.listRecords<EventStream>('/events').forEach(({ controller }) => controller.close());
  server.getCollection('/events').clear();
}
