import type { Notification, NotificationSettings, PushDevice, ReminderSettings } from '@/api/schema.gen';

import { NOW } from '../../factories';
import type { InMemoryServer } from '../InMemoryServer';

export function addRoutes(server: InMemoryServer) {
  let channels: NotificationSettings = { emailEnabled: true, pushEnabled: true };
  let thresholds: ReminderSettings = { extraDaysBefore: [] };
  let device: PushDevice | undefined;
  const listUnread = () => server.listRecords<Notification>('/notifications').filter((entry) => !entry.readAt);
  const markRead = (entries: Notification[]) => entries.forEach((entry) => server.putRecord('/notifications', { ...entry, readAt: NOW }));

  server.setRoute('get', '/notifications', ({ query }) => ({
    items: query.get('unreadOnly') === 'true' ? listUnread() : server.listRecords<Notification>('/notifications'),
  }));
  server.setRoute('get', '/notifications/unread-count', () => ({ unreadCount: listUnread().length }));
  server.setRoute('post', '/notifications/read', () => void markRead(listUnread()));
  server.setRoute('post', '/notifications/{id}/read', ({ params }) => void markRead(listUnread().filter(({ id }) => id === params.id)));
  server.setRoute('get', '/me/notification-settings', () => channels);
  server.setRoute('put', '/me/notification-settings', ({ body }) => void (channels = body));
  server.setRoute('get', '/me/reminder-settings', () => thresholds);
  server.setRoute('put', '/me/reminder-settings', ({ body }) => void (thresholds = body));
  server.setRoute('get', '/me/push-device', () => ({ supportedPlatforms: [], device }));
  server.setRoute('put', '/me/push-device', ({ body }) => void (device = body));
  server.setRoute('delete', '/me/push-device', () => (device = undefined));
  server.setRoute('get', '/reminders', () => ({ items: server.listRecords('/reminders') }));
}
