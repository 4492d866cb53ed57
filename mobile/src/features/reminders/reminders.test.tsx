import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Reminder } from '@/api/schema.gen';
import type { NotificationPermission } from '@/services/notifications';
import { buildCredential } from '@test/factories';
import type { FakeServices } from '@test/fakeServices';
import { pressControl, renderApp, restartApp } from '@test/renderApp';
import { buildProblem, InMemoryServer } from '@test/server/InMemoryServer';
import { openSetting } from '@test/settings';

const credential = buildCredential({ expiresOn: '2028-01-20' });

function buildReminder(sendOn: string, channel: Reminder['channel'] = 'push'): Reminder {
  const message = { title: 'ACLS expires soon', body: 'Renew it.', path: `/credentials/${credential.id}` };
  return {
    id: `${sendOn}-${channel}`,
    credentialId: credential.id,
    daysBefore: 7,
    sendOn,
    sendAt: `${sendOn}T14:00:00Z`,
    channel,
    ...message,
  };
}

const upcomingReminder = buildReminder('2028-01-13');

/** Changes the permission in the phone's Settings and returns to the app. */
async function setPermission(services: FakeServices, permission: NotificationPermission) {
  services.notifications.getPermission.mockResolvedValue(permission);
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}

async function renderWithPermission(
  permission: NotificationPermission,
  { hasPush = false, reminders = [upcomingReminder] } = {},
) {
  const server = new InMemoryServer();
  if (hasPush) server.setRoute('get', '/me/push-device', () => Response.json({ supportedPlatforms: ['ios'] }));
  const app = await renderApp({ server, records: { '/credentials': [credential], '/reminders': reminders } });
  await waitForSchedule(app.services, []);
  await setPermission(app.services, permission);
  return app;
}

function waitForSchedule(services: FakeServices, expected: Reminder[]) {
  return waitFor(() => expect(services.notifications.replaceScheduled).toHaveBeenLastCalledWith(expected));
}

it('lists each reminder day once on the credential', async () => {
  const reminders = [
    buildReminder('2027-12-21'),
    buildReminder('2027-12-21', 'email'),
    upcomingReminder,
    buildReminder('2028-01-20'),
  ];
  await renderWithPermission('denied', { reminders });

  await pressControl(/ACLS/);

  expect(await screen.findByText('Dec 21 · Jan 13, 2028 · Jan 20')).toBeVisible();
});

it('schedules future reminders locally when the server has no push', async () => {
  const { services } = await renderWithPermission('granted', {
    reminders: [buildReminder('2027-01-07'), upcomingReminder],
  });

  await waitForSchedule(services, [upcomingReminder]);
});

it('registers a token instead of scheduling when the server has push', async () => {
  const { server, services } = await renderWithPermission('granted', { hasPush: true });

  await waitFor(() =>
    expect(server.listRequestBodies('PUT /me/push-device')).toContainEqual({ platform: 'ios', token: 'push-token' }),
  );
  expect(services.notifications.replaceScheduled.mock.calls.flat(2)).toEqual([]);
});

it('unregisters the phone when the permission is withdrawn', async () => {
  const { server, services } = await renderWithPermission('granted');
  await waitForSchedule(services, [upcomingReminder]);

  await setPermission(services, 'denied');

  await waitFor(() => expect(server.listRequestBodies('DELETE /me/push-device')).toHaveLength(1));
});

it('shows the system’s prompt only after its explanation', async () => {
  const { services } = await renderWithPermission('undetermined');
  await screen.findByText('Never miss a renewal');
  expect(services.notifications.requestPermission).not.toHaveBeenCalled();

  await pressControl('Turn on notifications');

  await waitFor(() => expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1));
});

it('does not repeat a declined explanation after a restart', async () => {
  const { services } = await renderWithPermission('undetermined');
  await pressControl('Email only for now');

  await restartApp(services);
  await openSetting(/^Reminders/);

  await screen.findByRole('button', { name: 'Allow' });
  expect(screen.queryByText('Never miss a renewal')).toBeNull();
});

it('follows the permission as it changes in the phone’s Settings', async () => {
  const { services } = await renderWithPermission('denied');
  await openSetting(/^Reminders/);
  await screen.findByText(/Notifications are off/);

  await setPermission(services, 'granted');

  expect(await screen.findByText('Allowed on this phone')).toBeVisible();
});

it('reverts a channel that could not be saved', async () => {
  const { server } = await renderApp();
  await openSetting(/^Reminders/);
  server.failOnce('PUT /me/notification-settings', buildProblem(500, 'internal_error', 'Try again.'));

  fireEvent(await screen.findByRole('switch', { name: 'Email' }), 'valueChange', false);

  await screen.findByText('Try again.');
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Email' })).toBeChecked());
});
