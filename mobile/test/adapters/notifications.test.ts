import { nativeNotifications } from '@/services/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.requireMock('expo-notifications');

it('names the platform that issues its push token', () => {
  expect(nativeNotifications.platform).toBe(process.env.EXPO_OS);
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (permission, expected) => {
  library.getPermissionsAsync.mockResolvedValue(permission);

  expect(await nativeNotifications.getPermission()).toBe(expected);
});

it('reports the notification that launched the app', () => {
  const data = { path: '/credentials/1', notificationId: '2' };
  library.getLastNotificationResponse.mockReturnValue({ notification: { request: { content: { data } } } });
  const onOpen = jest.fn();

  nativeNotifications.subscribe({ onOpen, onReceive: jest.fn() });

  expect(onOpen).toHaveBeenCalledWith(data);
});

it('does not report a tap again to the subscription of the next user', () => {
  library.getLastNotificationResponse.mockReturnValue({ notification: { request: { content: { data: {} } } } });
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = { onOpen: jest.fn(), onReceive: jest.fn() };
  nativeNotifications.subscribe(listener);

  nativeNotifications.subscribe(listener);

  expect(listener.onOpen).toHaveBeenCalledTimes(1);
});

it('schedules a reminder for its sendAt time', async () => {
  const sendAt = '2027-03-01T15:00:00Z';

  await nativeNotifications.replaceScheduled([{ id: '1', title: 'ACLS', body: 'Expires soon', path: '/', sendAt }]);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ trigger: { type: 'date', date: new Date(sendAt), channelId: 'default' } }),
  );
});
