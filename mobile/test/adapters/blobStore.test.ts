import { nativeBlobStore } from '@/services/blobStore';

const PATH = 'users/1/records/credentials';

afterEach(() => nativeBlobStore.deleteDirectory('users'));

it('reads a missing blob as null', async () => {
  expect(await nativeBlobStore.readBlob(PATH)).toBeNull();
});

it('replaces the content of an existing blob', async () => {
  await nativeBlobStore.writeBlob(PATH, Uint8Array.of(1, 2, 3));
  await nativeBlobStore.writeBlob(PATH, Uint8Array.of(4));

  expect(await nativeBlobStore.readBlob(PATH)).toEqual(Uint8Array.of(4));
});

it('lists a written blob without its partial file', async () => {
  await nativeBlobStore.writeBlob(PATH, Uint8Array.of(1, 2, 3));

  expect(await nativeBlobStore.listBlobs('users/1/records')).toEqual([{ name: 'credentials', sizeBytes: 3 }]);
});

it('lists a missing directory as empty', async () => {
  expect(await nativeBlobStore.listBlobs('users/1/records')).toEqual([]);
});

it('deletes nested blobs with their directory', async () => {
  await nativeBlobStore.writeBlob(PATH, Uint8Array.of(1));

  await nativeBlobStore.deleteDirectory('users/1');

  expect(await nativeBlobStore.readBlob(PATH)).toBeNull();
});
