import { act, screen, waitFor } from '@testing-library/react-native';

import { ConnectionError } from '@/api/errors';
import { createRuntime } from '@/contexts/runtime';
import { createFakeServices } from '@test/fakeServices';
import { buildRequest } from '@test/onboarding';
import { openTab, renderApp, setConnection } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';
import { endEventStreams, publishLiveEvent } from '@test/server/routes/live';

function waitForStreamCount(server: InMemoryServer, expected: number) {
  return waitFor(() => expect(server.listRecords('/events')).toHaveLength(expected));
}

it('reconnects after the stream ends and catches up', async () => {
  const { server } = await renderApp();
  await openTab('Inbox');
  await screen.findByText('Nothing here yet');
  await waitForStreamCount(server, 1);

  endEventStreams(server);
  server.putRecord('/requests', buildRequest());
  await waitForStreamCount(server, 1);
  await act(async () => publishLiveEvent(server, 'all'));

  expect(await screen.findByText('Health attestation')).toBeOnTheScreen();
});

it('holds no stream while offline', async () => {
  const app = await renderApp();
  await waitForStreamCount(app.server, 1);

  await setConnection(app, false);

  expect(app.server.listRecords('/events')).toEqual([]);
});

it('does not take a failed stream for being offline', async () => {
  const server = new InMemoryServer();
  const { api, connectivity } = createRuntime(createFakeServices(server));
  server.failOnce('GET /events', 'disconnect');

  await expect(api.readEventStream(jest.fn(), new AbortController().signal)).rejects.toThrow(ConnectionError);

  expect(connectivity.isOnline).toBe(true);
});
