import { randomUUID } from 'node:crypto';

import { LastWriteWinsServer } from '@test/sync/LastWriteWinsServer';
import { startDevice } from '@test/sync/TestDevice';

import { reapplyWrite } from './writeCommands';

const TWO_HOURS_MS = 7_200_000;

/** Both devices know one credential, and the phone is offline. */
async function startTwoDevices(phoneOptions = {}) {
  const server = new LastWriteWinsServer();
  const tablet = await startDevice(server);
  const id = await tablet.saveCredential();
  const phone = await startDevice(server, phoneOptions);
  phone.connection = 'offline';
  return { server, phone, tablet, id };
}

it('keeps its own edit as overwritten when another device edited later', async () => {
  const { phone, tablet, id } = await startTwoDevices();
  await phone.saveCredential({ id, title: 'Earlier' });
  await tablet.saveCredential({ id, title: 'Later' });

  await phone.reconnect();

  expect(phone.listCredentials()).toMatchObject([{ title: 'Later' }]);
  expect(phone.writes).toMatchObject([{ state: 'overwritten', values: { title: 'Earlier' } }]);
});

it('keeps the other device’s edit as overwritten when its own is later', async () => {
  const { server, phone, tablet, id } = await startTwoDevices();
  await tablet.saveCredential({ id, title: 'Earlier' });
  await phone.saveCredential({ id, title: 'Later' });

  await phone.reconnect();

  expect(server.listCredentials()).toMatchObject([{ title: 'Later' }]);
  expect(phone.writes).toMatchObject([{ state: 'overwritten', values: { title: 'Earlier' } }]);
});

it('reports no conflict between consecutive edits on one device', async () => {
  const { phone, id } = await startTwoDevices();
  await phone.saveCredential({ id, title: 'First' });
  await phone.saveCredential({ id, title: 'Second' });

  await phone.reconnect();

  expect(phone.writes).toEqual([]);
});

it('lets a later edit win over one from a clock that is two hours fast', async () => {
  const { server, phone, tablet, id } = await startTwoDevices({ clockSkewMs: TWO_HOURS_MS });
  await phone.restart();
  await phone.saveCredential({ id, title: 'Earlier' });
  server.timeMs += 60_000;
  await tablet.saveCredential({ id, title: 'Later' });

  await phone.reconnect();

  expect(server.listCredentials()).toMatchObject([{ title: 'Later' }]);
});

it('lets a later edit from a clock that is two hours slow win', async () => {
  const { server, phone, tablet, id } = await startTwoDevices({ clockSkewMs: -TWO_HOURS_MS });
  await tablet.saveCredential({ id, title: 'Earlier' });
  server.timeMs += 60_000;
  await phone.saveCredential({ id, title: 'Later' });

  await phone.reconnect();

  expect(server.listCredentials()).toMatchObject([{ title: 'Later' }]);
});

it('does not undo a delete by a replay', async () => {
  const { server, phone, tablet, id } = await startTwoDevices();
  await phone.saveCredential({ id, title: 'Edited' });
  await tablet.deleteCredential(id);

  await phone.reconnect();

  expect([...server.listCredentials(), ...phone.listCredentials()]).toEqual([]);
  expect(phone.writes).toMatchObject([{ state: 'orphaned' }]);
});

it('adds an edit of a deleted record again under a new id', async () => {
  const { server, phone, tablet, id } = await startTwoDevices();
  await phone.saveCredential({ id, title: 'Edited' });
  await tablet.deleteCredential(id);
  await phone.reconnect();

  await reapplyWrite(phone.engine, phone.writes[0]);
  await phone.reconnect();

  expect(server.listCredentials()).toMatchObject([{ title: 'Edited', id: expect.not.stringContaining(id) }]);
});

it('does not write a reapplied edit of an earlier term over the renewed term', async () => {
  const { server, phone, tablet, id } = await startTwoDevices();
  const usedVersionIds = [server.listCredentials()[0].versionId, randomUUID()];
  await phone.saveCredential({ id, versionId: usedVersionIds[0] });
  await tablet.saveCredential({ id, versionId: usedVersionIds[1] });
  await phone.reconnect();

  await reapplyWrite(phone.engine, phone.writes[0]);
  await phone.reconnect();

  expect(usedVersionIds).not.toContain(server.listCredentials()[0].versionId);
});
