import { screen } from '@testing-library/react-native';

import { fillSignInForm, pasteCode } from '@test/accounts';
import { buildMembership, ORGANIZATION, renderAdminApp } from '@test/organizations';
import { fillField, pressControl, renderApp } from '@test/renderApp';
import { buildProblem } from '@test/server/InMemoryServer';
import { openSetting } from '@test/settings';

async function openSignIn() {
  const app = await renderApp({ isSignedIn: false });
  app.server.setRoute('post', '/auth/login', () => ({ twoStepToken: 'token' }));
  app.server.setRoute('post', '/auth/code/verify', () => ({ twoStepToken: 'token' }));
  await fillSignInForm();
  return app;
}

async function startSetup() {
  await pressControl('Get started');
  await fillField('Current password', 'correct horse');
  await pressControl('Continue');
}

async function completeSetup() {
  await startSetup();
  await pressControl('Enter the code');
  await fillField('6-digit code', '482913');
  await pressControl('Turn on');
}

describe('signing in', () => {
  it('asks for the authenticator code after the password', async () => {
    const { server } = await openSignIn();
    await pressControl('Sign in');

    await pasteCode('482913');

    await screen.findByText('Your wallet is empty');
    expect(server.listRequestBodies('POST /auth/two-step/verify')).toEqual([{ twoStepToken: 'token', code: '482913' }]);
  });

  it('asks for the second step before a password reset', async () => {
    await openSignIn();
    await pressControl('I forgot my password');
    await pressControl('Send code');
    await pasteCode('111111');

    await pressControl('Use a recovery code');
    await fillField('Recovery code', 'AAAA-BBBB-CCCC');
    await pressControl('Continue');

    expect(await screen.findByText('Choose a new password')).toBeVisible();
  });

  it('shows why a code was refused', async () => {
    const { server } = await openSignIn();
    server.failOnce('POST /auth/two-step/verify', buildProblem(422, 'wrong_code', 'That code isn’t right.'));
    await pressControl('Sign in');

    await pasteCode('482913');

    expect(await screen.findByText('That code isn’t right.')).toBeVisible();
  });
});

describe('settings', () => {
  it('shows the recovery codes after setup', async () => {
    await renderApp();
    await openSetting('Two-step sign-in');

    await completeSetup();

    expect(await screen.findByText('AAAA-BBBB-CCCC')).toBeVisible();
  });

  it('suggests the key when no authenticator app is installed', async () => {
    const { services } = await renderApp();
    jest.mocked(services.outgoingLinks.openUrl).mockRejectedValue(new Error('no handler'));
    await openSetting('Two-step sign-in');
    await startSetup();

    await pressControl('Open authenticator app');

    expect(await screen.findByText(/Copy the key instead/)).toBeOnTheScreen();
  });

  it.each([
    ['Get new recovery codes', 'Get new codes', 'GGGG-HHHH-JJJJ'],
    ['Turn off', 'Turn it off', 'Add a second step'],
  ])('completes “%s” with a code', async (rowTitle, submitLabel, expected) => {
    await renderApp();
    await openSetting('Two-step sign-in');
    await completeSetup();
    await pressControl('I’ve saved them');

    await pressControl(rowTitle);
    await fillField('Authenticator or recovery code', '715204');
    await pressControl(submitLabel);

    expect(await screen.findByText(expected)).toBeVisible();
  });
});

it('asks an admin to set it up when their organization requires it', async () => {
  const organization = { ...ORGANIZATION, requiresTwoStep: true };

  await renderAdminApp({ '/memberships': [buildMembership({ role: 'admin', organization })] });

  expect(await screen.findByText('Two-step sign-in is required')).toBeVisible();
});
