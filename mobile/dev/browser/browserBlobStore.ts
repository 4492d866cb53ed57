import type { BlobStore } from '@/services/blobStore';

const openCache = (): Promise<Cache> => caches.open('blobs');

async function listPaths(directory: string): Promise<string[]> {
  const requests = await (await openCache()).keys();
  return requests.map(({ url }) => new URL(url).pathname.slice(1)).filter((path) => path.startsWith(`${directory}/`));
}

async function readBlob(path: string): Promise<Uint8Array | null> {
  const response = await (await openCache()).match(`/${path}`);
  return response ? new Uint8Array(await response.arrayBuffer()) : null;
}

async function deleteBlob(path: string): Promise<void> {
  await (await openCache()).delete(`/${path}`);
}

/** Blobs are responses in the Cache API. */
export const browserBlobStore: BlobStore = {
  readBlob,
  deleteBlob,
  writeBlob: async (path, content) => (await openCache()).put(`/${path}`, new Response(content.slice())),
  listBlobs: async (directory) =>
    Promise.all(
      (await listPaths(directory)).map(async (path) => ({
        name: path.slice(directory.length + 1),
        sizeBytes: (await readBlob(path))?.length ?? 0,
      })),
    ),
  deleteDirectory: async (directory) => void (await Promise.all((await listPaths(directory)).map(deleteBlob))),
};
