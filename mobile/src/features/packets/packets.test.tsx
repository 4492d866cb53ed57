import { screen, waitFor } from '@testing-library/react-native';

import { buildCredential, buildDocument, buildPacket } from '@test/factories';
import { fillField, openTab, pressControl, renderApp } from '@test/renderApp';
import { InMemoryServer } from '@test/server/InMemoryServer';

async function openPacket(document = buildDocument()) {
  const credential = buildCredential({ fileIds: [document.id] });
  const packet = buildPacket({ credentialIds: [credential.id] });
  const app = await renderApp({
    records: { '/files': [document], '/credentials': [credential], '/packets': [packet] },
  });
  await openTab('Packets');
  await pressControl(packet.name);
  return app;
}

it('warns about a file that will become a notice page', async () => {
  await openPacket(buildDocument({ processingState: 'failed' }));

  expect(await screen.findByText(/files that can’t be opened: ACLS card.pdf/)).toBeVisible();
});

it('marks a packet that holds an expired credential', async () => {
  const expired = buildCredential({ expiresOn: '2026-12-31' });
  await renderApp({
    records: { '/credentials': [expired], '/packets': [buildPacket({ credentialIds: [expired.id] })] },
  });

  await openTab('Packets');

  expect(await screen.findByText('1 expired item')).toBeVisible();
});

it('includes only the chosen one of two credentials that were left out', async () => {
  const credentials = [buildCredential({ title: 'PALS' }), buildCredential({ title: 'NRP' })];
  const packet = buildPacket({ requirementSetId: 'set' });
  const server = new InMemoryServer();
  server.setRoute('get', '/packets/{id}/requirements', () => ({
    memberName: 'Dana Whitfield',
    source: { id: 'set', name: 'CRNA requirements', setName: 'CRNA requirements' },
    items: credentials.map(({ id, title }) => ({
      itemId: id,
      credentialId: id,
      title,
      category: 'certification',
      state: 'missing',
      gap: 'not_included',
    })),
  }));
  await renderApp({ server, records: { '/credentials': credentials, '/packets': [packet] } });
  await openTab('Packets');
  await pressControl(packet.name);

  await pressControl(/^Include/);

  await waitFor(() => expect(server.listRecords('/packets')).toMatchObject([{ credentialIds: [credentials[1].id] }]));
});

it('refuses to save a packet without items', async () => {
  await renderApp();
  await openTab('Packets');
  await pressControl('Build your first packet');
  await fillField('Packet name', 'Empty');

  await pressControl('Save packet');

  expect(await screen.findByText('Choose at least one item.')).toBeVisible();
});

it('creates a 7-day link with a suggested passcode by default', async () => {
  const { server } = await openPacket();
  await pressControl('Create link');

  await pressControl('Create link');

  await screen.findByText('Your link is ready');
  expect(server.listRequestBodies('POST /packets/{id}/share-links')).toMatchObject([
    { expiresInDays: 7, passcode: expect.stringMatching(/^[A-Z2-9]{6}$/) },
  ]);
});

it('refuses a link that lasts over 90 days', async () => {
  await openPacket();
  await pressControl('Create link');
  await pressControl('Other', 'radio');
  await fillField('Number of days', '91');

  await pressControl('Create link');

  expect(await screen.findByText('Enter 1 to 90 days.')).toBeVisible();
});

it('prints the PDF that the server built', async () => {
  const { services } = await openPacket();
  await pressControl('Generate PDF');

  await pressControl('Print');

  await waitFor(() =>
    expect(services.printing.printFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Mercy Regional packet.pdf' }),
    ),
  );
});
