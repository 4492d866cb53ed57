import type { Conversation, Message } from '@/api/schema.gen';

import { NOW } from '../../factories';
import type { InMemoryServer } from '../InMemoryServer';

export function addRoutes(server: InMemoryServer) {
  const listUnreadMessages = () => server.listRecords<Message>('/messages').filter(({ isOutgoing, readAt }) => !isOutgoing && !readAt);

  server.setRoute('get', '/conversations', () => ({ items: server.listRecords('/conversations') }));
  server.setRoute('get', '/conversations/{id}', ({ params }) => server.getCollection<Conversation>('/conversations').get(params.id));
  server.setRoute('get', '/conversations/{id}/messages', () => ({ items: server.listRecords<Message>('/messages').reverse() }));
  server.setRoute('post', '/conversations/{id}/messages', ({ body }) =>
    void server.putRecord('/messages', { ...body, senderId: server.user.id, isOutgoing: true, sentAt: NOW }),
  );
  server.setRoute('post', '/conversations/{id}/read', () => void listUnreadMessages().forEach((message) => server.putRecord('/messages', { ...message, readAt: NOW })));
  server.setRoute('get', '/unread-message-count', () => ({ unreadCount: listUnreadMessages().length }));
  server.setRoute('post', '/organizations/{id}/announcements', () => undefined);
}
