import { File, UploadType } from 'expo-file-system';

import { nativeFiles } from '@/services/files';

const UPLOAD_URL = 'https://capnora.example/files';

function startUpload(signal = new AbortController().signal) {
  const writer = nativeFiles.createTemporaryFile('scan.pdf', 'application/pdf');
  writer.write(new Uint8Array(8));
  const onProgress = jest.fn();
  const reply = nativeFiles.uploadFile({
    url: UPLOAD_URL,
    file: writer.close(),
    fields: { name: 'ACLS card' },
    headers: { Authorization: 'Bearer token' },
    signal,
    onProgress,
  });
  return { reply, onProgress };
}

afterEach(() => nativeFiles.deleteTemporaryFiles());

it('sends the file and the fields as multipart in a foreground session', async () => {
  const upload = jest.spyOn(File.prototype, 'upload');

  await startUpload().reply;

  expect(upload.mock.lastCall).toMatchObject([
    UPLOAD_URL,
    {
      uploadType: UploadType.MULTIPART,
      sessionType: 'foreground',
      fieldName: 'file',
      mimeType: 'application/pdf',
      parameters: { name: 'ACLS card' },
      headers: { Authorization: 'Bearer token' },
    },
  ]);
});

it('reports progress as a fraction', async () => {
  const { reply, onProgress } = startUpload();

  await reply;

  expect(onProgress).toHaveBeenLastCalledWith(1);
});

it('rejects when its signal is aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(startUpload(controller.signal).reply).rejects.toMatchObject({ name: 'AbortError' });
});
