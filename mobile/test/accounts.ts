import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from './fakeServices';
import { fillField, pressControl } from './renderApp';
import { openSetting } from './settings';

/** Goes from the welcome screen to a filled sign-in form. */
export async function fillSignInForm() {
  await pressControl('Sign in');
  await fillField('Email', ' dana@example.com ');
  await fillField('Password', 'correct horse');
}

export async function submitSignIn() {
  await fillSignInForm();
  await pressControl('Sign in');
}

export async function pasteCode(code: string) {
  const [firstCell] = await screen.findAllByLabelText('Code digit');
  await act(async () => fireEvent.changeText(firstCell, code));
}

export async function setLockSwitch(isOn: boolean) {
  await act(async () => fireEvent(screen.getByLabelText('Lock Capnora'), 'valueChange', isOn));
}

/** Turns the lock on with its one-minute default. Every later authentication fails. */
export async function enableAppLock(services: FakeServices) {
  await openSetting(/^App lock/);
  await setLockSwitch(true);
  services.deviceAuthentication.authenticateUser.mockResolvedValue(false);
}
