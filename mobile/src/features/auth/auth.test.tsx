import { act, fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressControl, renderApp } from '@test/renderApp';
import { buildProblem } from '@test/server/InMemoryServer';

async function fillSignInForm() {
  const app = await renderApp({ isSignedIn: false });
  await pressControl('Sign in');
  await fillField('Email', ' dana@example.com ');
  await fillField('Password', 'correct horse');
  return app;
}

it('shows the server’s message when sign-in is refused', async () => {
  const { server } = await fillSignInForm();
  server.failOnce('POST /auth/login', buildProblem(401, 'wrong_credentials', 'Those don’t match.'));

  await pressControl('Sign in');

  expect(await screen.findByText('Those don’t match.')).toBeVisible();
});

it('keeps the input and offers Retry without a connection', async () => {
  const { server } = await fillSignInForm();
  server.failOnce('POST /auth/login', 'disconnect');
  await pressControl('Sign in');

  await pressControl('Retry');

  await screen.findByText('Your wallet is empty');
  expect(server.listRequestBodies('POST /auth/login')).toEqual([
    { email: 'dana@example.com', password: 'correct horse', deviceName: 'iPhone 17' },
  ]);
});

it('submits a pasted code once', async () => {
  const { server } = await fillSignInForm();
  await pressControl('Email me a code');
  await pressControl('Send code');
  const [firstCell] = await screen.findAllByLabelText('Code digit');

  await act(async () => fireEvent.changeText(firstCell, '482913'));

  await screen.findByText('Your wallet is empty');
  expect(server.listRequestBodies('POST /auth/code/verify')).toMatchObject([{ code: '482913' }]);
});

it('warns about a wrong NPI check digit and still saves', async () => {
  const { server } = await renderApp();
  await pressControl('Your profile');
  await fillField('NPI (optional)', '1234567890');
  expect(screen.getByText(/may have a typo/)).toBeVisible();

  await pressControl('Save');

  await screen.findByText('Profile saved');
  expect(server.user.npi).toBe('1234567890');
});
