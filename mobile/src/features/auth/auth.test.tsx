import { fireEvent, screen } from '@testing-library/react-native';

import { fillSignInForm, pasteCode, submitSignIn } from '@test/accounts';
import { pressControl, renderApp } from '@test/renderApp';
import { buildProblem } from '@test/server/InMemoryServer';

async function openCodeEntry() {
  const app = await renderApp({ isSignedIn: false });
  await fillSignInForm();
  await pressControl('Email me a code');
  await pressControl('Send code');
  return app;
}

it('shows the server’s message when sign-in is refused', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  server.failOnce('POST /auth/login', buildProblem(401, 'wrong_credentials', 'Those don’t match.'));

  await submitSignIn();

  expect(await screen.findByText('Those don’t match.')).toBeVisible();
});

it('keeps the input and offers Retry without a connection', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  server.failOnce('POST /auth/login', 'disconnect');
  await submitSignIn();

  await pressControl('Retry');

  await screen.findByText('Your wallet is empty');
  expect(server.listRequestBodies('POST /auth/login')).toEqual([
    { email: 'dana@example.com', password: 'correct horse', deviceName: 'iPhone 17' },
  ]);
});

it('submits a pasted code once', async () => {
  const { server } = await openCodeEntry();

  await pasteCode('482913');

  await screen.findByText('Your wallet is empty');
  expect(server.listRequestBodies('POST /auth/code/verify')).toMatchObject([{ code: '482913' }]);
});

it('accepts a pasted code with a space', async () => {
  const { server } = await openCodeEntry();
  const [firstCell] = await screen.findAllByLabelText('Code digit');

  fireEvent(firstCell, 'change', { nativeEvent: { text: '482 913' } });

  await screen.findByText('Your wallet is empty');
  expect(server.listRequestBodies('POST /auth/code/verify')).toMatchObject([{ code: '482913' }]);
});

it('clears a refused code', async () => {
  const { server } = await openCodeEntry();
  server.failOnce('POST /auth/code/verify', buildProblem(422, 'wrong_code', 'That code isn’t right.'));

  await pasteCode('482913');

  await screen.findByText('That code isn’t right.');
  expect(screen.queryAllByDisplayValue(/^\d$/)).toEqual([]);
});

it('keeps a code for Retry without a connection', async () => {
  const { server } = await openCodeEntry();
  server.failOnce('POST /auth/code/verify', 'disconnect');
  await pasteCode('482913');

  await pressControl('Retry');

  expect(await screen.findByText('Your wallet is empty')).toBeVisible();
});
