import { screen } from '@testing-library/react-native';

import { buildRosterEntry, renderAdminApp } from '@test/organizations';
import { pressControl } from '@test/renderApp';

it('shows setup steps in place of charts for a new organization', async () => {
  await renderAdminApp();

  expect(await screen.findByText('Invite your people')).toBeVisible();
  expect(screen.queryByText('compliant')).toBeNull();
});

it('switches from the organization to the wallet', async () => {
  await renderAdminApp();
  await pressControl(/^Switch workspace/);

  await pressControl(/My wallet/, 'radio');

  expect(await screen.findByText('Your wallet is empty')).toBeVisible();
});

it('opens the roster filtered by the count that was pressed', async () => {
  const { services } = await renderAdminApp({ '/roster': [buildRosterEntry()] });

  await pressControl('1 Compliant');

  await screen.findByText('Maya Okafor');
  expect(services.fetch).toHaveBeenCalledWith(expect.stringContaining('complianceState=compliant'), expect.anything());
});
