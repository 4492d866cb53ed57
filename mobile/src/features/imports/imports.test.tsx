import { act, screen, waitFor } from '@testing-library/react-native';

import { buildLocalFile } from '@test/factories';
import { fillField, pressControl, renderApp } from '@test/renderApp';
import { publishLiveEvent } from '@test/server/routes/live';

const SUGGESTIONS = {
  '/suggestions': [{ id: 'card', category: 'certification', title: 'ACLS', number: '2554', expiresOn: '2028-02-29' }],
};
const READY_IMPORT = {
  id: 'import',
  kind: 'credentials',
  fileName: 'mine.csv',
  state: 'ready',
  progress: 0,
  fields: [{ key: 'title', label: 'Credential', belongsToCredential: false }],
  settings: { mappings: [{}] },
  preview: {
    columns: [{ header: 'What', sample: 'BLS' }],
    newCount: 2,
    invitationCount: 0,
    existingCount: 0,
    invalidCount: 1,
  },
};

async function renderWithPickedFiles(records, files = [buildLocalFile()]) {
  const { server, services } = await renderApp({ records });
  services.filePicker.pickFiles.mockResolvedValue(files);
  return server;
}

async function pickSpreadsheet(records = {}, files?) {
  const server = await renderWithPickedFiles({ '/imports': [READY_IMPORT], ...records }, files);
  await pressControl('Start from your files');
  await pressControl('Import credentials');
  await pressControl('Choose a file');
  return server;
}

async function openOffers() {
  const offers = ['ACLS', 'NRP'].map((title) => ({
    id: title,
    title,
    memberId: 'member',
    organizationName: 'Lakeside',
    category: 'certification',
    detail: '',
  }));
  const { server } = await renderApp({ records: { '/credential-offers': offers } });
  await pressControl('Review');
  return server;
}

it('fills empty fields from a certificate and keeps what was typed', async () => {
  const server = await renderWithPickedFiles(SUGGESTIONS);
  await pressControl('Add your first credential');
  await fillField('Number', 'TYPED-1');
  await pressControl('Files');

  await pressControl('Fill empty fields');
  await pressControl('Save');

  await screen.findByText('Credential added');
  expect(server.listRecords('/credentials')).toMatchObject([
    { category: 'certification', title: 'ACLS', number: 'TYPED-1', expiresOn: '2028-02-29' },
  ]);
});

it('opens a draft with its suggestions and saves nothing yet', async () => {
  const server = await renderWithPickedFiles(SUGGESTIONS);
  await pressControl('Start from your files');
  await pressControl('Read certificates');
  await pressControl('Choose PDFs');

  await pressControl(/Expires Feb 29, 2028/);

  expect(await screen.findByDisplayValue('2554')).toBeVisible();
  expect(server.listRecords('/credentials')).toEqual([]);
});

it('shows a bad row with its number and cause', async () => {
  await pickSpreadsheet({
    '/import-entries/invalid': [{ id: 1, rowNumber: 7, title: 'BLS', detail: 'Expires is missing.' }],
  });

  await pressControl('1 Problem', 'checkbox');

  expect(await screen.findByText('Row 7 · Expires is missing.')).toBeVisible();
});

it('sends a remapped column', async () => {
  const server = await pickSpreadsheet();
  await pressControl('0 of 1 columns matched');
  await pressControl(/^What: /);
  await pressControl('Credential', 'radio');

  await pressControl('Update preview');

  expect(server.listRequestBodies('PUT /imports/{id}/settings')).toEqual([{ mappings: [{ field: 'title' }] }]);
});

it('shows the progress of an import', async () => {
  await pickSpreadsheet({ '/imports': [{ ...READY_IMPORT, state: 'importing', progress: 0.4 }] });

  expect(await screen.findByText('40% done')).toBeVisible();
});

it('says why a file cannot be read', async () => {
  await pickSpreadsheet({
    '/imports': [{ ...READY_IMPORT, state: 'failed', preview: { message: 'This file is empty.' } }],
  });

  expect(await screen.findByText('This file is empty.')).toBeVisible();
});

it('sends another sheet without the mappings of the sheet that failed', async () => {
  const server = await pickSpreadsheet({
    '/imports': [
      {
        ...READY_IMPORT,
        state: 'failed',
        settings: { sheetName: 'Notes', mappings: [{ field: 'title' }] },
        preview: { message: 'This sheet is empty.', sheetNames: ['Notes', 'Licenses'] },
      },
    ],
  });
  await pressControl('Choose another sheet');
  await pressControl(/^Sheet: /);
  await pressControl('Licenses', 'radio');

  await pressControl('Update preview');

  expect(server.listRequestBodies('PUT /imports/{id}/settings')).toEqual([{ sheetName: 'Licenses' }]);
});

it('refuses a file over 20 MB before uploading it', async () => {
  const server = await pickSpreadsheet({}, [buildLocalFile({ sizeBytes: 21 * 1024 ** 2 })]);

  expect(await screen.findByText(/over the 20 MB limit/)).toBeOnTheScreen();
  expect(server.listRequestBodies('POST /imports')).toEqual([]);
});

it('declines the offers that were unchecked', async () => {
  const server = await openOffers();
  await pressControl('NRP', 'checkbox');

  await pressControl('Add 1 to my wallet');

  expect(server.listRequestBodies('POST /credential-offers')).toEqual([
    { acceptedIds: ['ACLS'], declinedIds: ['NRP'] },
  ]);
});

it('omits an unchecked offer that was withdrawn during the review', async () => {
  const server = await openOffers();
  await pressControl('NRP', 'checkbox');
  server.getCollection('/credential-offers').delete('NRP');
  await act(async () => publishLiveEvent(server, 'all'));
  await waitFor(() => expect(screen.queryByRole('checkbox', { name: 'NRP' })).toBeNull());

  await pressControl('Add 1 to my wallet');

  expect(server.listRequestBodies('POST /credential-offers')).toEqual([{ acceptedIds: ['ACLS'], declinedIds: [] }]);
});
