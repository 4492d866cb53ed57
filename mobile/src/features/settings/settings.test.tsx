import { act, screen, waitFor } from '@testing-library/react-native';

import { darkTheme } from '@/theme/colors';
import { pasteCode } from '@test/accounts';
import { buildUser, NOW } from '@test/factories';
import { buildMembership } from '@test/organizations';
import { fillField, pressControl, renderApp, restartApp } from '@test/renderApp';
import { buildProblem, InMemoryServer } from '@test/server/InMemoryServer';
import { openSetting } from '@test/settings';

async function submitDeletion() {
  await openSetting('Delete account');
  await pressControl('Delete my account');
  await fillField('Current password', 'correct horse');
  await pressControl('Delete permanently');
}

it('keeps the chosen appearance after a restart', async () => {
  const { services } = await renderApp();
  await openSetting(/^Appearance/);
  await pressControl('Dark', 'radio');

  await restartApp(services);

  expect(await screen.findByText('Your wallet is empty')).toHaveStyle({ color: darkTheme.colors.text });
});

it('saves the time zone', async () => {
  const { server } = await renderApp();
  await openSetting(/^Time zone/);

  await pressControl('Hawaii Time', 'radio');

  await waitFor(() => expect(server.user.timeZone).toBe('Pacific/Honolulu'));
});

it('sets a first password with an emailed code', async () => {
  const server = new InMemoryServer();
  server.user = buildUser({ hasPassword: false });
  await renderApp({ server });
  await openSetting(/^Password/);
  await fillField('New password', 'a new password');
  await pressControl('Continue');
  await pressControl('Email me a code');
  await fillField('6-digit code', '482913');

  await pressControl('Save password');

  await screen.findByText('Password changed');
  expect(server.listRequestBodies('PUT /me/password')).toEqual([
    { newPassword: 'a new password', challengeId: 'identity-challenge', code: '482913' },
  ]);
});

it('shows the new email address once its code is entered', async () => {
  await renderApp();
  await openSetting(/^Email address/);
  await fillField('New email', 'dana.w@example.com');
  await pressControl('Continue');
  await fillField('Current password', 'correct horse');
  await pressControl('Confirm');

  await pasteCode('482913');

  expect(await screen.findByText('dana.w@example.com')).toBeVisible();
});

it('refuses the current email address before it asks for proof of identity', async () => {
  await renderApp();
  await openSetting(/^Email address/);
  await fillField('New email', 'Dana@Example.com');

  await pressControl('Continue');

  expect(await screen.findByText('That’s already your email address.')).toBeVisible();
});

it('signs out another device', async () => {
  const tablet = { id: 'tablet', deviceName: 'iPad Air', isCurrent: false, createdAt: NOW, lastActiveAt: NOW };
  await renderApp({ records: { '/me/sessions': [tablet] } });
  await openSetting(/^Signed-in devices/);
  await pressControl('Sign out iPad Air');

  await pressControl('Sign out');

  await waitFor(() => expect(screen.queryByText('iPad Air')).toBeNull());
});

it('hands the export to the share sheet', async () => {
  const { services } = await renderApp();
  await openSetting(/^Export your data/);

  await pressControl('Download ZIP');

  await screen.findByText('Your export is ready.');
  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Capnora export 2027-01-09.zip' }),
  );
});

it('shows how much of the export has arrived', async () => {
  const { server } = await renderApp();
  const { readable, writable } = new TransformStream();
  server.setRoute('get', '/me/export', () => new Response(readable));
  await openSetting(/^Export your data/);
  await pressControl('Download ZIP');
  const writer = writable.getWriter();

  await act(() => writer.write(new Uint8Array(1024)));

  expect(await screen.findByText(/25%/)).toBeVisible();
  await act(() => writer.close());
});

it('returns to the welcome screen after deletion', async () => {
  await renderApp();

  await submitDeletion();

  expect(await screen.findByText('Create an account')).toBeVisible();
});

it('tells an owner to transfer the organization before deletion', async () => {
  await renderApp({ records: { '/memberships': [buildMembership({ role: 'admin', isOwner: true })] } });

  await openSetting('Delete account');

  expect(await screen.findByText(/Transfer ownership or close it first/)).toBeVisible();
});

it('shows why the server refuses a deletion', async () => {
  const { server } = await renderApp();
  server.failOnce('DELETE /me', buildProblem(409, 'last_admin', 'Transfer ownership first.'));

  await submitDeletion();

  expect(await screen.findByText('Transfer ownership first.')).toBeVisible();
});

it('clears the phone’s notifications at sign-out', async () => {
  const { services } = await renderApp();
  await openSetting('Sign out');

  await pressControl('Sign out');

  await waitFor(() => expect(services.notifications.unregisterDevice).toHaveBeenCalledTimes(1));
});
