import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

/** "undetermined" means that the system's prompt can still be shown. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  path: string;
  sendAt: string;
}

/** What a tapped notification carries. A local one has no Inbox entry, so no notificationId. */
export interface NotificationTarget {
  path?: string;
  notificationId?: string;
}

export interface NotificationListener {
  onReceive: () => void;
  onOpen: (target: NotificationTarget) => void;
}

export interface Notifications {
  platform: 'ios' | 'android';
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<void>;
  /** Resolves to the APNs or FCM token, or to undefined in a build that cannot receive push. */
  getPushToken: () => Promise<string | undefined>;
  replaceScheduled: (notifications: LocalNotification[]) => Promise<void>;
  /** Removes scheduled and delivered notifications, and invalidates the push token. */
  unregisterDevice: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribe: (listener: NotificationListener) => () => void;
}

/** The server names the same channel in each FCM message. */
const ANDROID_CHANNEL_ID = 'default';

export const nativeNotifications: Notifications = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',

  async getPermission() {
    // Android shows neither its prompt nor a notification until the app has a channel.
    await ExpoNotifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Reminders and updates',
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
    const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  requestPermission: async () => void (await ExpoNotifications.requestPermissionsAsync()),

  getPushToken: async () => String((await ExpoNotifications.getDevicePushTokenAsync()).data),

  async replaceScheduled(notifications) {
    await ExpoNotifications.cancelAllScheduledNotificationsAsync();
    await Promise.all(notifications.map(scheduleNotification));
  },

  async unregisterDevice() {
    await ExpoNotifications.cancelAllScheduledNotificationsAsync();
    await ExpoNotifications.dismissAllNotificationsAsync();
    await ExpoNotifications.unregisterForNotificationsAsync();
  },

  subscribe({ onReceive, onOpen }) {
    function openResponse(response: ExpoNotifications.NotificationResponse | null): void {
      if (!response) return;
      ExpoNotifications.clearLastNotificationResponse();
      onOpen({ ...response.notification.request.content.data });
    }

    ExpoNotifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const subscriptions = [
      ExpoNotifications.addNotificationReceivedListener(onReceive),
      ExpoNotifications.addNotificationResponseReceivedListener(openResponse),
    ];
    openResponse(ExpoNotifications.getLastNotificationResponse());
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};

function scheduleNotification({ id, title, body, path, sendAt }: LocalNotification): Promise<string> {
  return ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { path } },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(sendAt),
      channelId: ANDROID_CHANNEL_ID,
    },
  });
}
