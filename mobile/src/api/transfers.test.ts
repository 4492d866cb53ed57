import { createSessionStore } from '@/store/sessionStore';
import { createFakeServices } from '@test/fakeServices';
import { InMemoryServer } from '@test/server/InMemoryServer';
import { EMPTY_ZIP } from '@test/server/routes/settings';

import { createApi } from './client';
import { ConnectionError } from './errors';

const PDF_HEADERS = { 'Content-Type': 'application/pdf', 'Content-Length': '100' };
const ZIP_HEADERS = { 'Content-Type': 'application/zip' };

function startDownload(chunks: Uint8Array[], headers: Record<string, string>) {
  const services = createFakeServices(new InMemoryServer());
  const body = new ReadableStream({
    start(controller) {
      chunks.forEach((chunk) => controller.enqueue(chunk));
      controller.close();
    },
  });
  services.fetch.mockResolvedValue(new Response(body, { headers }));
  const download = createApi(services, createSessionStore(services)).downloadFile('/download', { name: 'Export' });
  return { services, download };
}

it.each([
  ['a body shorter than its Content-Length', [new Uint8Array(99)], PDF_HEADERS],
  ['a ZIP without its last byte', [new Uint8Array(50), EMPTY_ZIP.slice(0, -1)], ZIP_HEADERS],
  ['an empty ZIP body', [], ZIP_HEADERS],
  ['a captive portal page', [new Uint8Array(10)], { 'Content-Type': 'text/html; charset=utf-8' }],
])('treats %s as no connection', async (_description, chunks, headers) => {
  await expect(startDownload(chunks, headers).download).rejects.toBeInstanceOf(ConnectionError);
});

it('accepts a ZIP whose end record spans two chunks', async () => {
  const { download } = startDownload([new Uint8Array(50), EMPTY_ZIP.slice(0, 2), EMPTY_ZIP.slice(2)], ZIP_HEADERS);

  await expect(download).resolves.toMatchObject({ name: 'Export.zip' });
});

it('deletes the partial file of a failed download', async () => {
  const { services, download } = startDownload([new Uint8Array(99)], PDF_HEADERS);

  await expect(download).rejects.toThrow();

  expect(services.files.deleteFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'Export.pdf' }));
});
