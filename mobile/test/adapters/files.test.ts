import { File } from 'expo-file-system';

import { nativeFiles } from '@/services/files';
import { buildFileName } from '@/utils/fileNames';

const MIME_TYPE = 'application/pdf';
/** The characters that java.net.URI accepts in a path. */
const JAVA_URI_PATTERN = /^[\w\-!.~'()*,;:$&+=/@%]+$/;

it('appends each chunk to a temporary file', async () => {
  const writer = nativeFiles.createTemporaryFile('Packet.pdf', MIME_TYPE);
  writer.write(Uint8Array.of(1, 2));
  writer.write(Uint8Array.of(3));

  expect(await nativeFiles.readFile(writer.close())).toEqual(Uint8Array.of(1, 2, 3));
});

it('gives a name with punctuation a URI that Android can parse', () => {
  const name = buildFileName('RN [TX] {2027} ^ `é` | 100%', MIME_TYPE);

  expect(nativeFiles.createTemporaryFile(name, MIME_TYPE).close().uri).toMatch(JAVA_URI_PATTERN);
});

it('deletes temporary files', () => {
  const { uri } = nativeFiles.createTemporaryFile('Resume.pdf', MIME_TYPE).close();

  nativeFiles.deleteTemporaryFiles();

  expect(new File(uri).exists).toBe(false);
});
