import { act, screen } from '@testing-library/react-native';

import { enableAppLock, submitSignIn } from '@test/accounts';
import { buildCredential } from '@test/factories';
import type { FakeServices } from '@test/fakeServices';
import { pressControl, renderApp, restartApp } from '@test/renderApp';

const CREDENTIAL_NUMBER = '255418803127';
const credential = buildCredential({ number: CREDENTIAL_NUMBER });
const records = { '/credentials': [credential] };
const path = `/credentials/${credential.id}`;

function queueNotificationTap({ notifications }: FakeServices) {
  notifications.subscribe.mockImplementationOnce(({ onOpen }) => {
    onOpen({ path });
    return jest.fn();
  });
}

function queueLink({ incomingLinks }: FakeServices) {
  incomingLinks.subscribe.mockImplementationOnce((onPath) => {
    onPath(path);
    return jest.fn();
  });
}

// Each adapter keeps an event for its next subscription.
describe.each([
  ['a notification tap', queueNotificationTap],
  ['a link', queueLink],
])('%s', (_source, queueEvent) => {
  it('opens its screen from a cold start', async () => {
    const { services } = await renderApp({ records });
    queueEvent(services);

    await restartApp(services);

    expect(await screen.findByText(CREDENTIAL_NUMBER)).toBeVisible();
  });

  it('opens its screen after sign-in', async () => {
    const { services } = await renderApp({ records, isSignedIn: false });
    queueEvent(services);

    await submitSignIn();

    expect(await screen.findByText(CREDENTIAL_NUMBER)).toBeVisible();
  });

  it('shows its screen only after the app is unlocked', async () => {
    const { services } = await renderApp({ records });
    await enableAppLock(services);
    queueEvent(services);
    await restartApp(services);
    await screen.findByText(CREDENTIAL_NUMBER, { includeHiddenElements: true });
    expect(screen.queryByText(CREDENTIAL_NUMBER)).toBeNull();
    services.deviceAuthentication.authenticateUser.mockResolvedValue(true);

    await pressControl('Unlock');

    expect(screen.getByText(CREDENTIAL_NUMBER)).toBeVisible();
  });
});

it('opens a link that arrives while the app runs', async () => {
  const { services } = await renderApp({ records });

  await act(async () => services.incomingLinks.subscribe.mock.lastCall?.[0](path));

  expect(await screen.findByText(CREDENTIAL_NUMBER)).toBeVisible();
});

it('stays on its screen for an unknown link', async () => {
  const { services } = await renderApp();

  await act(async () => services.incomingLinks.subscribe.mock.lastCall?.[0]('/DeleteAccount'));

  expect(screen.getByRole('heading', { name: 'Wallet' })).toBeVisible();
});
