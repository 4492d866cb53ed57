import { createSessionStore } from '@/store/sessionStore';
import { buildSession } from '@test/factories';
import { createFakeServices } from '@test/fakeServices';
import { buildProblem, InMemoryServer } from '@test/server/InMemoryServer';

import { createApi, readBody } from './client';
import { ConnectionError } from './errors';

const buildUnauthenticated = () => buildProblem(401, 'unauthenticated', 'Sign in again.');

async function createSignedInApi() {
  const server = new InMemoryServer();
  const services = createFakeServices(server);
  const sessionStore = createSessionStore(services);
  await sessionStore.getState().setSession(buildSession(server.user));
  return { server, services, sessionStore, api: createApi(services, sessionStore) };
}

afterEach(() => jest.useRealTimers());

it('refreshes once for parallel requests that get a 401', async () => {
  const { server, api } = await createSignedInApi();
  server.failOnce('GET /me', buildUnauthenticated());
  server.failOnce('GET /catalog', buildUnauthenticated());

  const [user] = await Promise.all([readBody(api.GET('/me')), api.GET('/catalog')]);

  expect(user).toEqual(server.user);
  expect(server.listRequestBodies('POST /auth/refresh')).toHaveLength(1);
});

it('signs out when the refresh is refused', async () => {
  const { server, api, sessionStore } = await createSignedInApi();
  server.failOnce('GET /me', buildUnauthenticated());
  server.failOnce('POST /auth/refresh', buildUnauthenticated());

  await expect(api.GET('/me')).rejects.toMatchObject({ status: 401 });

  expect(sessionStore.getState().session).toBeNull();
});

it('keeps the session when the refresh cannot connect', async () => {
  const { server, api, sessionStore } = await createSignedInApi();
  server.failOnce('GET /me', buildUnauthenticated());
  server.failOnce('POST /auth/refresh', 'disconnect');

  await expect(api.GET('/me')).rejects.toBeInstanceOf(ConnectionError);

  expect(sessionStore.getState().session).not.toBeNull();
});

it('sends a refused request only once', async () => {
  const { server, api } = await createSignedInApi();
  server.failOnce('PATCH /me', buildProblem(422, 'validation_failed', 'Not valid.'));

  await expect(api.PATCH('/me', { body: {} })).rejects.toMatchObject({ userMessage: 'Not valid.' });

  expect(server.requests).toHaveLength(1);
});

it('times out after 10 seconds', async () => {
  const { services, api } = await createSignedInApi();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  services.fetch.mockImplementation(
    (_url, { signal }) => new Promise((_resolve, reject) => signal?.addEventListener('abort', reject)),
  );
  const onFailure = jest.fn();
  api.GET('/me').catch(onFailure);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalledWith(expect.any(ConnectionError));
});

it('treats a captive portal page as no connection', async () => {
  const { server, api } = await createSignedInApi();
  server.failOnce('GET /me', new Response('<html>Guest Wi-Fi</html>', { headers: { 'Content-Type': 'text/html' } }));

  await expect(api.GET('/me')).rejects.toBeInstanceOf(ConnectionError);
});

it.each(['{"id":', ''])('treats the truncated JSON body %j as no connection', async (body) => {
  const { server, api } = await createSignedInApi();
  server.failOnce('GET /me', new Response(body, { headers: { 'Content-Type': 'application/json' } }));

  await expect(api.GET('/me')).rejects.toBeInstanceOf(ConnectionError);
});

it('treats an image shorter than its Content-Length as no connection', async () => {
  const { services, api } = await createSignedInApi();
  const headers = { 'Content-Type': 'image/jpeg', 'Content-Length': '100' };
  services.fetch.mockResolvedValue(new Response('partial', { headers }));

  await expect(api.downloadImageBytes('/files/1/thumbnail')).rejects.toBeInstanceOf(ConnectionError);
});
