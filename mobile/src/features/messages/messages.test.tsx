import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';

import type { Message } from '@/api/schema.gen';
import { NOW } from '@test/factories';
import { buildMessage } from '@test/onboarding';
import { buildMember, buildMembership, ORGANIZATION, renderAdminApp } from '@test/organizations';
import { fillField, openTab, pressControl, renderApp } from '@test/renderApp';
import { publishLiveEvent } from '@test/server/routes/live';

const SEND_ROUTE = 'POST /conversations/{id}/messages';

async function openConversation(messages: Message[] = []) {
  const membership = buildMembership();
  const conversation = { id: membership.id, title: ORGANIZATION.name, isOwn: true };
  const app = await renderApp({
    records: { '/memberships': [membership], '/conversations': [conversation], '/messages': messages },
  });
  await openTab('Inbox');
  await pressControl(/^Messages/);
  await pressControl(/Lakeside Anesthesia/);
  return app;
}

it('sends a message and empties the composer', async () => {
  await openConversation();

  await fillField('Message', 'When is orientation?');
  await pressControl('Send');

  expect(await screen.findByText('When is orientation?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it('retries a failed message under the same id', async () => {
  const { server } = await openConversation();
  server.failOnce(SEND_ROUTE, 'loseReply');
  await fillField('Message', 'Hello');
  await pressControl('Send');

  await pressControl('Retry');

  await screen.findByText('Hello');
  expect(server.listRecords('/messages')).toHaveLength(1);
});

it('marks the messages on screen as read', async () => {
  const message = buildMessage();

  const { server } = await openConversation([buildMessage(), message]);

  await waitFor(() =>
    expect(server.listRequestBodies('POST /conversations/{id}/read')).toEqual([{ lastMessageId: message.id }]),
  );
});

it('shows that the other side has read a message', async () => {
  await openConversation([buildMessage({ isOutgoing: true, readAt: NOW })]);

  expect(await screen.findByText('9:00 AM · Read')).toBeOnTheScreen();
});

it('shows a message that arrives while the conversation is open', async () => {
  const { server } = await openConversation();
  await screen.findByText('No messages yet');

  server.putRecord('/messages', buildMessage());
  await act(async () => publishLiveEvent(server, 'messages'));

  expect(await screen.findByText('Welcome aboard')).toBeOnTheScreen();
});

it('does not attribute another admin’s reply to the user', async () => {
  const lastMessage = { text: 'Garage B', senderId: randomUUID(), isOutgoing: true, sentAt: NOW, unreadCount: 0 };
  const conversation = { id: randomUUID(), title: 'Maya Okafor', isOwn: false, lastMessage };
  await renderAdminApp({ '/conversations': [conversation] });
  await openTab('Inbox');

  await pressControl(/^Messages/);

  expect(await screen.findByText('Admin: Garage B')).toBeOnTheScreen();
});

it('sends an announcement to the chosen members', async () => {
  const member = buildMember();
  const { server } = await renderAdminApp({ '/members': [member, buildMember({ name: 'Sam Becker' })] });
  await openTab('Inbox');
  await pressControl(/^Messages/);
  await pressControl('New announcement');

  await fillField('Message', 'Parking moves on Monday.');
  await pressControl(/Maya Okafor/, 'checkbox');
  await pressControl('Send announcement');

  await screen.findByText('Sent to 1 person');
  expect(server.listRequestBodies('POST /organizations/{id}/announcements')).toMatchObject([
    { memberIds: [member.id], message: { body: 'Parking moves on Monday.' } },
  ]);
});
