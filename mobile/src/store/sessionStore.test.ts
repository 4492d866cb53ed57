import { buildSession, buildUser } from '@test/factories';
import { createFakeServices } from '@test/fakeServices';
import { InMemoryServer } from '@test/server/InMemoryServer';

import { createSessionStore } from './sessionStore';

it('restores the session on the next activation after the keychain was locked', async () => {
  const { secureStore } = createFakeServices(new InMemoryServer());
  const expected = buildSession(buildUser());
  await createSessionStore(secureStore).getState().setSession(expected);
  const restarted = createSessionStore(secureStore);
  secureStore.getItem.mockRejectedValueOnce(new Error('User interaction is not allowed'));

  await restarted.getState().synchronizeStorage();
  await restarted.getState().synchronizeStorage();

  expect(restarted.getState().session).toEqual(expected);
});
