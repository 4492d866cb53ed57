import { screen } from '@testing-library/react-native';

import { buildUser } from '@test/factories';
import { fillField, pressControl, renderApp } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';

it('warns about a wrong NPI check digit and still saves', async () => {
  const { server } = await renderApp();
  await pressControl('Your profile');
  await fillField('NPI (optional)', '1234567890');
  expect(screen.getByText(/may have a typo/)).toBeVisible();

  await pressControl('Save');

  await screen.findByText('Profile saved');
  expect(server.user.npi).toBe('1234567890');
});

it('saves an admin’s name without a profession or a home state', async () => {
  const server = new InMemoryServer();
  server.user = buildUser({ accountType: 'admin', profession: undefined, homeState: undefined });
  await renderApp({ server });
  await pressControl('Your profile');
  await fillField('Full name', 'Alex Rivera');

  await pressControl('Save');

  await screen.findByText('Profile saved');
  expect(server.listRequestBodies('PATCH /me')).toEqual([{ name: 'Alex Rivera', npi: '' }]);
});
