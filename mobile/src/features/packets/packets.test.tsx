import { screen, waitFor } from '@testing-library/react-native';

import { buildCredential, buildDocument, buildPacket } from '@test/factories';
import { fillField, openTab, pressControl, renderApp } from '@test/renderApp';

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

  expect(await screen.findByText(/a notice page takes its place: ACLS card.pdf/)).toBeVisible();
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
