import { nativeNotifications, type Notifications } from '@/services/notifications';

/** Expo Go cannot receive push, so the phone schedules its reminders locally. */
export const localNotifications: Notifications = {
  ...nativeNotifications,
  getPushToken: async () => undefined,
  unregisterDevice: () => nativeNotifications.replaceScheduled([]),
};
