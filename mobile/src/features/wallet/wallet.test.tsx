import { screen } from '@testing-library/react-native';

import { buildCredential, buildDocument, buildLocalFile } from '@test/factories';
import { fillField, pickDate, pressControl, renderApp, restartApp, setConnection } from '@test/renderApp';
import { buildProblem, InMemoryServer } from '@test/server/InMemoryServer';

const credentials = [
  buildCredential({ title: 'RN license', category: 'license', state: 'TX', expiresOn: '2028-03-31' }),
  buildCredential({ title: 'ACLS', expiresOn: '2027-02-23' }),
  buildCredential({ title: 'PALS', expiresOn: '2027-01-08' }),
  buildCredential({ title: 'NRP', expiresOn: '2020-01-31', archived: true }),
];

const renderWallet = () => renderApp({ records: { '/credentials': credentials } });
const listTitles = () =>
  screen.queryAllByText(/^(RN license · TX|ACLS|PALS|NRP)$/).map((title) => title.props.children);

async function startAclsForm(options = {}) {
  const app = await renderApp(options);
  await pressControl('ACLS');
  await pickDate(app.services, 'Expires', '2029-01-31');
  return app;
}

describe('the wallet', () => {
  it('pins expired and expiring credentials above the categories, but not archived ones', async () => {
    await renderWallet();
    await screen.findByText('Needs attention');

    expect(listTitles()).toEqual(['PALS', 'ACLS', 'RN license · TX', 'NRP']);
  });

  it('filters by a header count', async () => {
    await renderWallet();

    await pressControl('1 Expired', 'checkbox');

    expect(listTitles()).toEqual(['PALS']);
  });

  it('finds a license by the name of its state', async () => {
    await renderWallet();

    await pressControl('Search');
    await fillField('Search your wallet', 'texas');

    expect(listTitles()).toEqual(['RN license · TX']);
  });

  it('mounts only a screenful of 5,000 credentials', async () => {
    await renderApp({ records: { '/credentials': Array.from({ length: 5000 }, () => buildCredential()) } });

    expect((await screen.findAllByText('ACLS')).length).toBeLessThan(40);
  });

  it('shows a missing item after a cold start without a connection', async () => {
    const checklist = { items: [{ category: 'certification', title: 'BLS', gap: 'absent' }] };
    const requirements = { id: 'member', organizationName: 'Lakeside', checklists: [checklist], sources: [] };
    const app = await renderApp({ records: { '/credentials': credentials, '/requirements': [requirements] } });
    await screen.findByText('Asked for by Lakeside');
    await setConnection(app, false);

    await restartApp(app.services);

    expect(await screen.findByText('Asked for by Lakeside')).toBeVisible();
  });

  it('loads on Retry after an error', async () => {
    const server = new InMemoryServer();
    server.failOnce('GET /credentials', buildProblem(500, 'internal_error', 'Try again.'));
    await renderApp({ server, records: { '/credentials': credentials } });

    await pressControl('Retry');

    expect(await screen.findByText('ACLS')).toBeVisible();
  });
});

describe('a credential', () => {
  it('is deleted only after confirmation', async () => {
    const { server } = await renderWallet();
    await pressControl('ACLS');
    await pressControl('More actions');
    await pressControl('Delete');
    expect(server.listRecords('/credentials')).toHaveLength(4);

    await pressControl('Delete');

    await screen.findByText('Credential deleted');
    expect(listTitles()).toEqual(['PALS', 'RN license · TX', 'NRP']);
  });

  it('gets a newer version although it does not expire', async () => {
    const transcript = buildCredential({ title: 'DNP transcript', category: 'transcript' });
    const { server } = await renderApp({ records: { '/credentials': [transcript] } });
    await pressControl('DNP transcript');
    await pressControl('More actions');

    await pressControl('Add a newer version');
    await pressControl('Save');

    await screen.findByText('Credential renewed');
    expect(server.listRecords('/credentials')).toMatchObject([
      { id: transcript.id, versionId: expect.not.stringMatching(transcript.versionId) },
    ]);
  });

  it('keeps its values when archived', async () => {
    const { server } = await renderWallet();
    await pressControl('PALS');
    await pressControl('More actions');

    await pressControl('Archive');

    await screen.findByText('Credential archived');
    expect(server.listRequestBodies('PUT /credentials/{id}')).toMatchObject([
      { title: 'PALS', expiresOn: '2027-01-08', archived: true },
    ]);
  });
});

describe('the credential form', () => {
  it('fills in the issuer for the chosen state', async () => {
    await renderApp();
    await pressControl('APRN license');

    await pressControl('State: Texas');
    await pressControl('Ohio', 'radio');

    expect(screen.getByLabelText('Issuer')).toHaveDisplayValue('Ohio Board of Nursing');
  });

  it('suggests the end of the month for a life support card', async () => {
    const { services } = await renderApp();
    await pressControl('ACLS');

    await pickDate(services, 'Issued', '2026-02-10');

    expect(screen.getByText('Usually expires Feb 29, 2028.')).toBeVisible();
  });

  it('requires an expiry date or "Does not expire" for a certification', async () => {
    await renderApp();
    await pressControl('ACLS');

    await pressControl('Save');

    expect(await screen.findByText('Enter the date, or turn on “Does not expire”.')).toBeVisible();
  });

  it('shows a refusal under the field that the server names', async () => {
    const { server } = await startAclsForm();
    server.failOnce(
      'PUT /credentials/{id}',
      buildProblem(422, 'validation_failed', 'Invalid.', { number: 'Too long.' }),
    );

    await pressControl('Save');

    expect(await screen.findByText('Too long.')).toBeVisible();
  });

  it('asks before discarding edits', async () => {
    await startAclsForm();

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  it('keeps typed text when the credential is deleted on another device', async () => {
    const { server } = await renderWallet();
    await pressControl(/^ACLS/);
    await pressControl('Edit');
    await fillField('Number', 'TYPED-1');
    server.getCollection('/credentials').clear();
    server.failOnce(
      'PUT /credentials/{id}',
      buildProblem(410, 'record_deleted', 'This was deleted on another device.'),
    );

    await pressControl('Save');

    await screen.findByText('Your wallet is empty', { includeHiddenElements: true });
    expect(screen.getByDisplayValue('TYPED-1')).toBeVisible();
  });

  it('offers the file picker when camera access is denied', async () => {
    const { services } = await startAclsForm();
    services.filePicker.requestCameraPermission.mockResolvedValue(false);
    services.filePicker.pickFiles.mockResolvedValue([buildLocalFile()]);

    await pressControl('Camera');
    await pressControl('Choose a file');

    expect(await screen.findByText('scan.pdf')).toBeVisible();
  });

  it('attaches an existing document', async () => {
    const document = buildDocument();
    const { server } = await startAclsForm({ records: { '/files': [document] } });

    await pressControl('From Documents');
    await pressControl(document.name, 'radio');
    await pressControl('Save');

    await screen.findByText('Credential added');
    expect(server.listRecords('/credentials')).toMatchObject([{ fileIds: [document.id] }]);
  });

  it('does not save without a file that the server refused', async () => {
    const { server, services } = await startAclsForm();
    services.filePicker.pickFiles.mockResolvedValue([buildLocalFile()]);
    server.failOnce('POST /files', buildProblem(413, 'quota_exceeded', 'Over your 2 GB.'));
    await pressControl('Files');

    await pressControl('Save');

    expect(await screen.findByText(/A file didn’t upload/)).toBeVisible();
    expect(server.listRecords('/credentials')).toEqual([]);
  });
});
