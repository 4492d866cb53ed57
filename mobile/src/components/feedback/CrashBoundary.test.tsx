import { screen, waitFor } from '@testing-library/react-native';

import { pressControl, renderApp } from '@test/renderApp';
import { buildProblem } from '@test/server/InMemoryServer';
import { openSetting } from '@test/settings';

afterEach(() => jest.restoreAllMocks());

async function openFailingScreen() {
  jest.spyOn(console, 'error').mockImplementation();
  const malformedSession = { id: 'tablet', isCurrent: false, lastActiveAt: 'not a date' };
  const app = await renderApp({ records: { '/me/sessions': [malformedSession] } });
  await openSetting(/^Signed-in devices/);
  await screen.findByText('Something went wrong');
  return app;
}

it('identifies the user by id', async () => {
  const { server, services } = await renderApp();

  expect(services.reporter.setUserId).toHaveBeenLastCalledWith(server.user.id);
});

it('reports a rendering error', async () => {
  const { services } = await openFailingScreen();

  expect(services.reporter.reportError).toHaveBeenCalledWith(expect.any(RangeError));
});

it('offers a way back from a rendering error', async () => {
  await openFailingScreen();

  await pressControl('Back to the start');

  expect(await screen.findByText('Your wallet is empty')).toBeVisible();
});

it('reports an unexpected failure of an action, and not a refusal', async () => {
  const { server, services } = await renderApp();
  const failure = new Error('share sheet is unavailable');
  server.failOnce('GET /me/export', buildProblem(500, 'internal_error', 'Try again.'));
  services.sharing.shareFile.mockRejectedValue(failure);
  await openSetting(/^Export your data/);
  await pressControl('Download ZIP');
  await screen.findByText('Try again.');

  await pressControl('Download ZIP');

  await waitFor(() => expect(services.reporter.reportError.mock.calls).toEqual([[failure]]));
});
