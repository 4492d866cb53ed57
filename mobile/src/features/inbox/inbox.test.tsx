import { act, screen } from '@testing-library/react-native';

import type { Notification } from '@/api/schema.gen';
import { buildCredential, NOW } from '@test/factories';
import { openTab, pressControl, renderApp } from '@test/renderApp';

const credential = buildCredential();
const path = `/credentials/${credential.id}`;
const unreadEntry: Notification = {
  id: 'unread',
  kind: 'reminder',
  title: 'ACLS expires in 7 days',
  body: 'Renew it.',
  path,
  createdAt: NOW,
};
const readEntry: Notification = { ...unreadEntry, id: 'read', title: 'ACLS expires in 30 days', readAt: NOW };

async function renderWithEntries() {
  const app = await renderApp({
    records: { '/credentials': [credential], '/notifications': [unreadEntry, readEntry] },
  });
  await screen.findByLabelText('Inbox tab, 1 unread');
  return app;
}

it('lists only unread entries under Unread', async () => {
  await renderWithEntries();
  await openTab('Inbox');
  await screen.findByText(readEntry.title);

  await pressControl(/^Unread/, 'radio');

  await screen.findByText(unreadEntry.title);
  expect(screen.queryByText(readEntry.title)).toBeNull();
});

it('marks an entry read by opening it', async () => {
  await renderWithEntries();
  await openTab('Inbox');

  await pressControl(/expires in 7 days/);
  await pressControl('Back');

  expect(await screen.findByLabelText('Inbox tab')).toBeVisible();
});

it('marks everything read', async () => {
  await renderWithEntries();
  await openTab('Inbox');
  await pressControl(/^Unread/, 'radio');

  await pressControl('Mark all as read');

  expect(await screen.findByText('You’re all caught up')).toBeVisible();
});

it('updates the badge when a push arrives', async () => {
  const { server, services } = await renderWithEntries();
  server.putRecord('/notifications', { ...unreadEntry, id: 'new' });

  await act(async () => services.notifications.subscribe.mock.lastCall?.[0].onReceive());

  expect(await screen.findByLabelText('Inbox tab, 2 unread')).toBeVisible();
});
