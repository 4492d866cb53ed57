import { submitWrite } from '@/sync/writeCommands';
import { buildDocument } from '@test/factories';
import { buildProblem } from '@test/server/InMemoryServer';
import { LastWriteWinsServer } from '@test/sync/LastWriteWinsServer';
import { startDevice } from '@test/sync/TestDevice';

import { documentResource } from './hooks/useDocuments';

const EDIT_ROUTE = 'PATCH /files/{id}';
const LATER_TIME = '2027-02-01T00:00:00.000Z';

/** The device is offline, with a queued photo and a queued edit of its name. */
async function renameQueuedPhoto() {
  const server = new LastWriteWinsServer();
  const device = await startDevice(server);
  device.connection = 'offline';
  const id = await device.uploadPhoto();
  const findDocument = () => device.engine.findLocalRecord(documentResource, id);
  await submitWrite(
    device.engine,
    { resourceName: documentResource.name, recordId: id },
    { kind: 'put', values: { name: 'ACLS card', tags: ['Health'] }, baseUpdatedAt: findDocument().updatedAt },
  );
  return { server, device, findDocument };
}

it('shows a queued edit on top of the other fields', async () => {
  const { findDocument } = await renameQueuedPhoto();

  expect(findDocument()).toMatchObject({ name: 'ACLS card', tags: ['Health'], mimeType: 'image/jpeg', pageCount: 1 });
});

it('dates an edit after the upload that it waited for', async () => {
  const { server, device } = await renameQueuedPhoto();
  server.setRoute('post', '/files', ({ body }) =>
    server.putRecord('/files', buildDocument({ ...body, updatedAt: LATER_TIME })),
  );

  await device.reconnect();

  expect(server.listRequestBodies(EDIT_ROUTE)).toEqual([
    { name: 'ACLS card', tags: ['Health'], baseUpdatedAt: LATER_TIME, updatedAt: '2027-02-01T00:00:00.001Z' },
  ]);
});

it('drops an edit of a document that was deleted on another device', async () => {
  const { server, device } = await renameQueuedPhoto();
  server.failOnce(EDIT_ROUTE, buildProblem(410, 'record_deleted', 'This was deleted on another device.'));

  await device.reconnect();

  expect(device.writes).toEqual([]);
});
