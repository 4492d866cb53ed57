import { screen } from '@testing-library/react-native';

import { enableAppLock, setLockSwitch } from '@test/accounts';
import { NOW } from '@test/factories';
import type { FakeServices } from '@test/fakeServices';
import { pressControl, renderApp, restartApp, setAppState } from '@test/renderApp';
import { openSetting } from '@test/settings';

const LOCKED_TITLE = 'Capnora is locked';

async function renderWithAppLock() {
  const { services } = await renderApp();
  await enableAppLock(services);
  return services;
}

async function returnFromBackground(services: FakeServices, elapsedMs: number) {
  await setAppState('background');
  services.clock.getCurrentTime.mockReturnValue(new Date(Date.parse(NOW) + elapsedMs));
  await setAppState('active');
}

it('stays unlocked within the timeout', async () => {
  await returnFromBackground(await renderWithAppLock(), 59_999);

  expect(screen.queryByText(LOCKED_TITLE)).toBeNull();
});

it('hides the screens after the timeout', async () => {
  await returnFromBackground(await renderWithAppLock(), 60_000);

  expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
  expect(screen.queryByText('When to lock')).toBeNull();
});

it('locks when the clock was set back', async () => {
  await returnFromBackground(await renderWithAppLock(), -1000);

  expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
});

it('locks on a cold start', async () => {
  await restartApp(await renderWithAppLock());

  expect(await screen.findByText(LOCKED_TITLE)).toBeVisible();
});

it('returns to the same screen after authentication', async () => {
  const services = await renderWithAppLock();
  await returnFromBackground(services, 60_000);
  services.deviceAuthentication.authenticateUser.mockResolvedValue(true);

  await pressControl('Unlock');

  expect(screen.getByText('When to lock')).toBeVisible();
});

it('cannot be turned off without authentication', async () => {
  await renderWithAppLock();

  await setLockSwitch(false);

  expect(screen.getByText('When to lock')).toBeVisible();
});

it('asks for a device passcode before it can be turned on', async () => {
  const { services } = await renderApp();
  await openSetting(/^App lock/);
  services.deviceAuthentication.isEnrolled.mockResolvedValue(false);

  await setLockSwitch(true);

  expect(await screen.findByText(/Set a passcode/)).toBeOnTheScreen();
});

it('covers the app in the app switcher even while the lock is off', async () => {
  await renderApp();
  await screen.findByText('Your wallet is empty');
  expect(screen.queryByText('Capnora')).toBeNull();

  await setAppState('inactive');

  expect(screen.getByText('Capnora')).toBeVisible();
});
