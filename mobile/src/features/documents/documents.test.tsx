import { screen, waitFor } from '@testing-library/react-native';

import { buildDocument, buildLocalFile } from '@test/factories';
import { fillField, openTab, pressControl, renderApp, setConnection } from '@test/renderApp';

async function openDocuments(records) {
  const app = await renderApp({ records });
  await openTab('More');
  await pressControl('Documents');
  return app;
}

async function openDocumentMenuOffline() {
  const app = await openDocuments({ '/files': [buildDocument()] });
  await pressControl('ACLS card.pdf');
  await setConnection(app, false);
  await pressControl('More actions');
  return app;
}

it('applies a tag filter only on Apply', async () => {
  await openDocuments({ '/files': [buildDocument({ tags: ['Texas'] }), buildDocument({ name: 'Diploma.pdf' })] });
  await pressControl('Filter by tag');
  await pressControl('Texas', 'checkbox');
  expect(screen.getByText('Diploma.pdf', { includeHiddenElements: true })).toBeOnTheScreen();

  await pressControl('Apply');

  expect(screen.getAllByText(/\.pdf$/)).toHaveLength(1);
});

it('sends a failed upload again on reconnect', async () => {
  const { server, services } = await openDocuments({});
  services.filePicker.pickFiles.mockResolvedValue([buildLocalFile()]);
  await pressControl('Upload your first document');
  server.isReachable = false;
  await pressControl('Files');
  await screen.findByText('Waiting to sync');

  await setConnection({ server, services }, true);

  await waitFor(() => expect(server.listRecords('/files')).toMatchObject([{ name: 'scan.pdf' }]));
});

it('says where a document is used before deleting it', async () => {
  await openDocuments({
    '/files': [buildDocument()],
    '/document-references': [{ id: 'packet', kind: 'packet', name: 'Mercy packet' }],
  });
  await pressControl('ACLS card.pdf');
  await pressControl('More actions');

  await pressControl('Delete');

  expect(await screen.findByText(/also be removed from: Mercy packet/)).toBeVisible();
});

it('queues a deletion while offline', async () => {
  const app = await openDocumentMenuOffline();
  await pressControl('Delete');
  await screen.findByText(/removed from anything it’s attached to/);
  await pressControl('Delete');
  await screen.findByText('No documents yet');

  await setConnection(app, true);

  await waitFor(() => expect(app.server.listRecords('/files')).toEqual([]));
});

it('queues a new name and tag while offline', async () => {
  const app = await openDocumentMenuOffline();
  await pressControl('Rename or tag');
  await fillField('Name', 'ACLS 2027');
  await fillField('New tag (optional)', 'health');
  await pressControl('Save');
  await screen.findByRole('heading', { name: 'ACLS 2027' });

  await setConnection(app, true);

  await waitFor(() =>
    expect(app.server.listRecords('/files')).toMatchObject([{ name: 'ACLS 2027', tags: ['Health'] }]),
  );
});

it('shows the pages of a protected PDF after unlocking', async () => {
  await openDocuments({ '/files': [buildDocument({ processingState: 'password_protected' })] });
  await pressControl('ACLS card.pdf');
  await pressControl('Enter password');
  await fillField('PDF password', 'open-sesame');

  await pressControl('Unlock');

  expect(await screen.findByText('Page 1 of 1')).toBeVisible();
});

it('shows the new name after renaming', async () => {
  await openDocuments({ '/files': [buildDocument()] });
  await pressControl('ACLS card.pdf');
  await pressControl('More actions');
  await pressControl('Rename or tag');
  await fillField('Name', 'ACLS 2027');

  await pressControl('Save');

  expect(await screen.findByRole('heading', { name: 'ACLS 2027' })).toBeVisible();
});

it('starts a packet from a document', async () => {
  const document = buildDocument();
  const { server } = await openDocuments({ '/files': [document] });
  await pressControl(document.name);
  await pressControl('More actions');
  await pressControl('Send in a packet');
  await screen.findByLabelText('Packet name');

  await pressControl('Save packet');

  await waitFor(() =>
    expect(server.listRecords('/packets')).toMatchObject([{ name: 'ACLS card', documentIds: [document.id] }]),
  );
});
