import { buildSession, buildUser } from '@test/factories';
import { createFakeServices } from '@test/fakeServices';
import { InMemoryServer } from '@test/server/InMemoryServer';

import { createSessionStore } from './sessionStore';

it('restores the session on the next activation after the keychain was locked', async () => {
  const services = createFakeServices(new InMemoryServer());
  const expected = buildSession(buildUser());
  await createSessionStore(services).getState().setSession(expected);
  const restarted = createSessionStore(services);
  services.secureStore.getItem.mockRejectedValueOnce(new Error('User interaction is not allowed'));

  await restarted.getState().synchronizeStorage();
  await restarted.getState().synchronizeStorage();

  expect(restarted.getState().session).toEqual(expected);
});

it('discards a session that the keychain kept through a reinstall', async () => {
  const services = createFakeServices(new InMemoryServer());
  const uninstalled = createSessionStore(services);
  await uninstalled.getState().synchronizeStorage();
  await uninstalled.getState().setSession(buildSession(buildUser()));
  services.keyValueStore.rows.clear();
  const reinstalled = createSessionStore(services);

  await reinstalled.getState().synchronizeStorage();

  expect(reinstalled.getState().session).toBeNull();
});
