import { act, fireEvent, screen } from '@testing-library/react-native';

import { NOW } from '@test/factories';
import type { FakeServices } from '@test/fakeServices';
import { openTab, pressControl, renderApp, restartApp, setAppState } from '@test/renderApp';

const LOCKED_TITLE = 'Capnora is locked';

async function openAppLock() {
  const { services } = await renderApp();
  await openTab('More');
  await pressControl('Settings');
  await pressControl('App lock');
  return services;
}

async function setLockSwitch(isOn: boolean) {
  await act(async () => fireEvent(screen.getByLabelText('Lock Capnora'), 'valueChange', isOn));
}

/** Turns the lock on with its one-minute default. Every later authentication fails. */
async function enableAppLock() {
  const services = await openAppLock();
  await setLockSwitch(true);
  services.deviceAuthentication.authenticateUser.mockResolvedValue(false);
  return services;
}

async function returnFromBackground(services: FakeServices, elapsedMs: number) {
  await setAppState('background');
  services.clock.getCurrentTime.mockReturnValue(new Date(Date.parse(NOW) + elapsedMs));
  await setAppState('active');
}

it('stays unlocked within the timeout', async () => {
  await returnFromBackground(await enableAppLock(), 59_999);

  expect(screen.queryByText(LOCKED_TITLE)).toBeNull();
});

it('hides the screens after the timeout', async () => {
  await returnFromBackground(await enableAppLock(), 60_000);

  expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
  expect(screen.queryByText('When to lock')).toBeNull();
});

it('locks when the clock was set back', async () => {
  await returnFromBackground(await enableAppLock(), -1000);

  expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
});

it('locks on a cold start', async () => {
  await restartApp(await enableAppLock());

  expect(await screen.findByText(LOCKED_TITLE)).toBeVisible();
});

it('returns to the same screen after authentication', async () => {
  const services = await enableAppLock();
  await returnFromBackground(services, 60_000);
  services.deviceAuthentication.authenticateUser.mockResolvedValue(true);

  await pressControl('Unlock');

  expect(screen.getByText('When to lock')).toBeVisible();
});

it('cannot be turned off without authentication', async () => {
  await enableAppLock();

  await setLockSwitch(false);

  expect(screen.getByText('When to lock')).toBeVisible();
});

it('asks for a device passcode before it can be turned on', async () => {
  const services = await openAppLock();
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
