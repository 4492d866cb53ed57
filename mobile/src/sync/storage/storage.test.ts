import { randomUUID } from 'node:crypto';

import { RECORDS_KEY } from '@/api/queryClient';
import { buildCredential, buildFileResponse, buildUser } from '@test/factories';
import { LastWriteWinsServer } from '@test/sync/LastWriteWinsServer';
import { startDevice, type TestDevice } from '@test/sync/TestDevice';

import { decodeValue } from './format';
import { ImageCache } from './ImageCache';
import { UserStorage } from './UserStorage';

const SECRET_TEXT = 'FW1234563';

function listUserEntries({ services: { blobStore, keyValueStore } }: TestDevice) {
  return [
    ...[...keyValueStore.rows].map(([path, row]) => ({ path, content: Buffer.from(row, 'base64') })),
    ...[...blobStore.blobs].map(([path, blob]) => ({ path, content: Buffer.from(blob) })),
  ].filter(({ path }) => path.startsWith('users/'));
}

/** The device is offline, with a cached record, a queued record and a queued photo. */
async function startPopulatedDevice() {
  const server = new LastWriteWinsServer();
  server.putRecord('/credentials', buildCredential({ number: SECRET_TEXT }));
  const device = await startDevice(server);
  device.connection = 'offline';
  await device.saveCredential({ number: SECRET_TEXT });
  await device.uploadPhoto(new TextEncoder().encode(SECRET_TEXT));
  return { server, device, keyName: `capnora.storageKey.v1.${server.user.id}` };
}

it('stores no record or file as plaintext', async () => {
  const { device } = await startPopulatedDevice();

  const entries = listUserEntries(device);

  expect(entries).toHaveLength(5);
  expect(entries.filter(({ content }) => content.includes(SECRET_TEXT))).toEqual([]);
});

it('erases the data and its key', async () => {
  const { device, keyName } = await startPopulatedDevice();

  await device.engine.eraseStorage();

  expect(listUserEntries(device)).toEqual([]);
  expect(await device.services.secureStore.getItem(keyName)).toBeNull();
});

it('discards data that was restored from a backup without its key', async () => {
  const { device, keyName } = await startPopulatedDevice();
  await device.services.secureStore.deleteItem(keyName);

  await device.restart();

  expect(listUserEntries(device)).toEqual([]);
});

it('does not show the cache to a second user', async () => {
  const { device } = await startPopulatedDevice();

  await device.restart(buildUser({ id: randomUUID() }));

  expect(device.listCredentials()).toEqual([]);
});

it('does not store a collection that is not registered', async () => {
  const { device } = await startPopulatedDevice();
  const expected = listUserEntries(device);

  device.runtime.queryClient.setQueryData([RECORDS_KEY, 'members'], [{ id: randomUUID() }]);
  await device.engine.recordCache.saveCollection('credentials');

  expect(listUserEntries(device)).toEqual(expected);
});

it('reports a collection that could not be stored', async () => {
  const device = await startDevice(new LastWriteWinsServer());
  device.services.blobStore.writeBlob.mockRejectedValue(new Error('disk is full'));

  await device.saveCredential();

  expect(device.engine.recordCache.store.getState().unsavedNames).toEqual(['credentials']);
});

it('restores 10,000 cached records within Android’s storage limits', async () => {
  const server = new LastWriteWinsServer();
  for (let index = 0; index < 10_000; index++)
    server.putRecord('/credentials', buildCredential({ issuer: 'x'.repeat(200) }));
  const device = await startDevice(server);
  device.connection = 'offline';

  await device.restart();

  expect(device.listCredentials()).toHaveLength(10_000);
});

it('refuses to decode an unknown format version', () => {
  const content = new TextEncoder().encode(JSON.stringify({ formatVersion: 2, value: [] }));

  expect(() => decodeValue(content)).toThrow('formatVersion 2');
});

describe('the image cache', () => {
  const paths = ['/files/a/pages/1', '/files/b/pages/1'];

  async function createImageCache(limitBytes?: number, server = new LastWriteWinsServer()) {
    const { services, runtime } = await startDevice(server);
    return new ImageCache(new UserStorage(services, randomUUID()), runtime.api, limitBytes);
  }

  it('does not store a captive portal’s page as an image', async () => {
    const server = new LastWriteWinsServer();
    const cache = await createImageCache(undefined, server);
    server.failOnce('GET /files/{id}/pages/{pageNumber}', buildFileResponse('text/html'));

    await cache.retainImages(paths);

    expect(await cache.readImage(paths[0])).toBeNull();
  });

  it('keeps only the first images that fit its limit', async () => {
    const cache = await createImageCache('file content'.length);
    await cache.retainImages(paths.slice(1));

    await cache.retainImages(paths);

    expect(await Promise.all(paths.map((path) => cache.readImage(path)))).toEqual([expect.any(String), null]);
    expect(cache.store.getState().status).toBe('limitReached');
  });

  it('deletes an image that is no longer needed', async () => {
    const cache = await createImageCache();
    await cache.retainImages(paths);

    await cache.retainImages(paths.slice(1));

    expect(await Promise.all(paths.map((path) => cache.readImage(path)))).toEqual([null, expect.any(String)]);
  });
});
