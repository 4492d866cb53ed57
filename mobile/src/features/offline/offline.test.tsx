import { screen, waitFor } from '@testing-library/react-native';

import { buildCredential, buildDocument, buildLocalFile, buildPacket } from '@test/factories';
import { fillField, openTab, pressControl, renderApp, restartApp, setAppState, setConnection } from '@test/renderApp';
import { buildProblem } from '@test/server/InMemoryServer';

const credential = buildCredential({ number: 'A-1', expiresOn: '2027-06-30' });
const packet = buildPacket({ credentialIds: [credential.id] });

async function renderOfflineApp() {
  const app = await renderApp({
    records: { '/credentials': [credential], '/files': [buildDocument()], '/packets': [packet] },
  });
  await screen.findByText('Certifications');
  await setConnection(app, false);
  return app;
}

async function startEdit() {
  await pressControl('ACLS');
  await pressControl('Edit');
  await fillField('Number', 'B-2');
}

async function queueEdit() {
  const app = await renderOfflineApp();
  await startEdit();
  await pressControl('Save');
  await screen.findByText('Credential saved');
  return app;
}

async function openOverwrittenEdit() {
  const app = await queueEdit();
  app.server.failOnce('PUT /credentials/{id}', buildProblem(409, 'stale_write', 'Changed on another device.'));
  await setConnection(app, true);
  await screen.findByText('1 change needs your review.');
  await pressControl('View unsynced changes');
  await pressControl('Overwritten');
  return app;
}

describe('a cold start without a connection', () => {
  it('shows the wallet with one offline banner', async () => {
    const { services } = await renderOfflineApp();

    await restartApp(services);

    expect(await screen.findByText('ACLS')).toBeVisible();
    expect(await screen.findAllByText('You’re offline.')).toHaveLength(1);
  });

  it('shows the file list although it was never opened', async () => {
    await restartApp((await renderOfflineApp()).services);

    await openTab('More');
    await pressControl('Documents');

    expect(await screen.findByText('ACLS card.pdf')).toBeVisible();
  });

  it('computes each status for the device’s date', async () => {
    const { services } = await renderOfflineApp();
    services.clock.getCurrentTime.mockReturnValue(new Date(2027, 6, 1));

    await restartApp(services);

    expect(await screen.findByText('Expired yesterday')).toBeVisible();
  });

  it('marks a queued edit as waiting', async () => {
    await restartApp((await queueEdit()).services);

    expect(await screen.findByText('Waiting to sync')).toBeVisible();
  });
});

describe('an offline change', () => {
  it('shows its new values at once', async () => {
    await queueEdit();

    expect(await screen.findByText('B-2')).toBeVisible();
  });

  it('removes a deleted credential at once', async () => {
    await renderOfflineApp();
    await pressControl('ACLS');
    await pressControl('More actions');
    await pressControl('Delete');

    await pressControl('Delete');

    expect(await screen.findByText('Your wallet is empty')).toBeVisible();
  });

  it('is sent when the app returns to the foreground', async () => {
    const { server } = await queueEdit();
    await setAppState('background');
    server.isReachable = true;

    await setAppState('active');

    expect(server.listRecords('/credentials')).toMatchObject([{ number: 'B-2' }]);
  });

  it('is reported, not shown as saved, when the storage write fails', async () => {
    const { services } = await renderOfflineApp();
    await startEdit();
    services.keyValueStore.setItem.mockRejectedValue(new Error('disk is full'));

    await pressControl('Save');

    expect(await screen.findByText(/This phone couldn’t save that/)).toBeVisible();
    expect(screen.getByLabelText('Number')).toHaveDisplayValue('B-2');
  });

  it('keeps its photo when the cache directory is cleared', async () => {
    const app = await renderOfflineApp();
    const { files, filePicker } = app.services;
    const expected = new Uint8Array([7, 8, 9]);
    const write = jest.fn();
    filePicker.takePhoto.mockResolvedValue([buildLocalFile({ name: 'card.jpg', mimeType: 'image/jpeg' })]);
    files.readFile.mockResolvedValue(expected);
    await startEdit();
    await pressControl('Camera');
    await screen.findByText('Waiting to sync');
    files.readFile.mockRejectedValue(new Error('file does not exist'));
    files.createTemporaryFile = () => ({ write, close: buildLocalFile });
    app.server.isReachable = true;

    await restartApp(app.services);

    await waitFor(() => expect(app.server.listRequestBodies('POST /files')).toMatchObject([{ name: 'card.jpg' }]));
    expect(write).toHaveBeenLastCalledWith(expected);
  });
});

describe('the Sync screen', () => {
  it('compares an overwritten edit with the saved record', async () => {
    await openOverwrittenEdit();

    expect(screen.getAllByText(/^(Number|A-1|B-2|Title)$/).map(({ props }) => props.children)).toEqual([
      'Number',
      'A-1',
      'B-2',
    ]);
  });

  it('reapplies an overwritten edit', async () => {
    const { server } = await openOverwrittenEdit();

    await pressControl('Reapply this edit');

    await screen.findByText('Nothing waiting to sync');
    expect(server.listRecords('/credentials')).toMatchObject([{ number: 'B-2', versionId: credential.versionId }]);
  });

  it('discards an overwritten edit after confirmation', async () => {
    const { server } = await openOverwrittenEdit();
    await pressControl('Discard');

    await pressControl('Discard');

    await screen.findByText('Nothing waiting to sync');
    expect(server.listRecords('/credentials')).toEqual([credential]);
  });
});

it('creates no link while an item of the packet has an unsent change', async () => {
  const app = await queueEdit();
  app.server.failOnce('PUT /credentials/{id}', buildProblem(422, 'validation_failed', 'Not valid.'));
  await setConnection(app, true);
  await pressControl('Back');
  await openTab('Packets');
  await pressControl(packet.name);
  await pressControl('Create link');

  await pressControl('Create link');

  expect(await screen.findByText(/Your change to ACLS hasn’t synced yet/)).toBeVisible();
  expect(app.server.listRecords('/share-links')).toEqual([]);
});

it('says that an online-only form needs a connection, and keeps its input', async () => {
  await renderOfflineApp();
  await pressControl('Your profile');
  await fillField('NPI (optional)', '1234567893');

  await pressControl('Save');

  expect(await screen.findByText(/This needs a connection/)).toBeVisible();
  expect(screen.getByLabelText('NPI (optional)')).toHaveDisplayValue('1234567893');
});
