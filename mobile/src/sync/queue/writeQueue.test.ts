import { randomUUID } from 'node:crypto';

import { buildUser } from '@test/factories';
import { buildProblem } from '@test/server/InMemoryServer';
import { LastWriteWinsServer } from '@test/sync/LastWriteWinsServer';
import { startDevice, type TestDevice } from '@test/sync/TestDevice';

import { StorageError } from '../storage/UserStorage';
import { cancelWrite, retryWrite, waitForWrites } from '../writeCommands';

const PUT_ROUTE = 'PUT /credentials/{id}';
const DAY_MS = 86_400_000;

let server: LastWriteWinsServer;
let device: TestDevice;

const listWriteRoutes = () => server.requests.map(({ route }) => route).filter((route) => !route.startsWith('GET'));

async function queueCredentialWithRefusedPhoto() {
  await device.saveCredential({ fileIds: [await device.uploadPhoto()] });
  server.failOnce('POST /files', buildProblem(413, 'quota_exceeded', 'Over your 2 GB.'));
  await device.reconnect();
}

beforeEach(async () => {
  server = new LastWriteWinsServer();
  device = await startDevice(server);
  device.connection = 'offline';
});

afterEach(() => jest.useRealTimers());

describe('replay', () => {
  it('sends writes in the order they were made, also after a restart', async () => {
    const expected = Array.from({ length: 12 }, (_, index) => `Card ${index}`);
    for (const title of expected) await device.saveCredential({ title });
    await device.restart();

    await device.reconnect();

    expect(server.appliedTitles).toEqual(expected);
  });

  it('holds a record until its file is stored', async () => {
    await device.saveCredential({ fileIds: [await device.uploadPhoto()] });
    server.failOnce('POST /files', buildProblem(500, 'internal_error', 'Try again.'));

    await device.reconnect();
    await device.reconnect();

    expect(listWriteRoutes()).toEqual(['POST /files', 'POST /files', PUT_ROUTE]);
  });

  it('doubles the delay after each failed attempt', async () => {
    jest.useFakeTimers({ now: 0, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    const attemptTimes: number[] = [];
    device.services.fetch.mockImplementation(() => Promise.reject(attemptTimes.push(Date.now())));
    await device.saveCredential();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(attemptTimes).toEqual([0, 2000, 6000, 14_000]);
  });

  it('sends unrelated writes after a refused one', async () => {
    await device.saveCredential({ title: 'Refused' });
    await device.saveCredential({ title: 'Accepted' });
    server.failOnce(PUT_ROUTE, buildProblem(422, 'validation_failed', 'Not valid.'));

    await device.reconnect();

    expect(server.appliedTitles).toEqual(['Accepted']);
    expect(device.writes).toMatchObject([{ title: 'Refused', state: 'failed', message: 'Not valid.' }]);
  });

  it('does not take a captive portal’s error page for a refusal', async () => {
    device.connection = 'online';
    server.failOnce(PUT_ROUTE, new Response('<html>Guest Wi-Fi</html>', { status: 403 }));

    await device.saveCredential();

    expect(device.writes).toMatchObject([{ state: 'pending' }]);
  });

  it('replays a queue that is 30 days old', async () => {
    await device.saveCredential();
    server.timeMs += 30 * DAY_MS;
    device.connection = 'online';

    await device.restart();

    expect(server.appliedTitles).toEqual(['ACLS']);
  });

  it('leaves exactly one record after a restart in mid-save', async () => {
    device.connection = 'online';
    const rejectRequest = await new Promise<(error: Error) => void>((resolve) => {
      // The server applies the write, and the process ends before the reply.
      device.services.fetch.mockImplementationOnce(async (url, options) => {
        await server.fetch(url, options);
        return new Promise((_resolveRequest, reject) => resolve(reject));
      });
      void device.saveCredential();
    });

    await device.restart();
    // A request that never settles would leave its timeout timer running after the test.
    rejectRequest(new TypeError('Network request failed'));

    expect(server.listCredentials()).toHaveLength(1);
    expect(device.listCredentials()).toEqual(server.listCredentials());
    expect(device.writes).toEqual([]);
  });

  it('rejects a wait for a record whose write was refused', async () => {
    const id = await device.saveCredential();
    await device.engine.replayer.replayWrites();
    server.failOnce(PUT_ROUTE, buildProblem(422, 'validation_failed', 'Not valid.'));
    device.connection = 'online';

    await expect(waitForWrites(device.engine, [id])).rejects.toMatchObject({
      userMessage: expect.stringContaining('ACLS hasn’t synced'),
    });
  });
});

describe('an upload', () => {
  it('is not duplicated by a lost reply', async () => {
    device.connection = 'losingReplies';
    const id = await device.uploadPhoto();

    await device.reconnect();

    expect(listWriteRoutes()).toEqual(['POST /files', 'POST /files']);
    expect(server.listRecords('/files')).toMatchObject([{ id }]);
  });

  it('can be retried after a refusal, and then releases its record', async () => {
    await queueCredentialWithRefusedPhoto();
    const [upload] = device.writes;

    await retryWrite(device.engine, upload);
    await device.reconnect();

    expect(server.listCredentials()).toMatchObject([{ fileIds: [upload.recordId] }]);
  });

  it('leaves a tombstone when it is discarded, so that the server accepts its record', async () => {
    await queueCredentialWithRefusedPhoto();

    await cancelWrite(device.engine, device.writes[0].id);
    await device.reconnect();

    expect(listWriteRoutes()).toEqual(['POST /files', 'DELETE /files/{id}', PUT_ROUTE]);
  });

  it('is removed from the device once the server has it', async () => {
    const id = await device.uploadPhoto();

    await device.reconnect();

    expect(await device.engine.queue.readUploadContent(id)).toBeNull();
  });
});

describe('the stored queue', () => {
  it('survives session expiry', async () => {
    await device.saveCredential();
    server.failOnce(PUT_ROUTE, buildProblem(401, 'unauthenticated', 'Sign in again.'));
    server.failOnce('POST /auth/refresh', buildProblem(401, 'unauthenticated', 'Sign in again.'));
    await device.reconnect();
    expect(device.runtime.sessionStore.getState().session).toBeNull();

    await device.restart();

    expect(server.appliedTitles).toEqual(['ACLS']);
  });

  it('is neither shown to a second user nor sent for them', async () => {
    await device.saveCredential();
    device.connection = 'online';

    await device.restart(buildUser({ id: randomUUID() }));

    expect(device.listCredentials()).toEqual([]);
    expect(listWriteRoutes()).toEqual([]);
  });

  it('rejects a save whose storage write fails', async () => {
    device.services.keyValueStore.setItem.mockRejectedValueOnce(new Error('disk is full'));

    await expect(device.saveCredential()).rejects.toBeInstanceOf(StorageError);

    expect(device.listCredentials()).toEqual([]);
  });

  it('survives a start while the keychain is locked', async () => {
    await device.saveCredential();
    const { getItem } = device.services.secureStore;
    device.services.secureStore.getItem = jest.fn().mockRejectedValue(new Error('User interaction is not allowed'));
    await device.restart();
    device.services.secureStore.getItem = getItem;

    await device.reconnect();

    expect(server.appliedTitles).toEqual(['ACLS']);
  });

  it('sends the other writes when one row is damaged', async () => {
    await device.saveCredential({ title: 'Damaged' });
    await device.saveCredential({ title: 'Intact' });
    device.services.keyValueStore.rows.set(`users/${server.user.id}/queue/${device.writes[0].id}`, 'AAAA');
    await device.restart();

    await device.reconnect();

    expect(server.appliedTitles).toEqual(['Intact']);
    expect(device.engine.queue.store.getState().unreadableCount).toBe(1);
  });
});
