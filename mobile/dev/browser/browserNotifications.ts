import type { Notifications } from '@/services/notifications';

/** Uses the browser's permission, and shows nothing. */
export const browserNotifications: Notifications = {
  platform: 'android',
  getPermission: async () => (Notification.permission === 'default' ? 'undetermined' : Notification.permission),
  requestPermission: async () => void (await Notification.requestPermission()),
  getPushToken: async () => undefined,
  replaceScheduled: async () => undefined,
  unregisterDevice: async () => undefined,
  subscribe: () => () => undefined,
};
