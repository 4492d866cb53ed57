import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { nativePrinting } from '@/services/printing';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

const packet = { uri: 'file:///Packet.pdf', name: 'Packet.pdf', mimeType: 'application/pdf' };

function writeCacheFile(name: string, content: string) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

beforeEach(() => {
  const localUri = writeCacheFile('Inter.ttf', 'font');
  jest.mocked(Asset.fromModule).mockReturnValue({ downloadAsync: async () => ({ localUri }) } as Asset);
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: writeCacheFile('a1b2.pdf', '%PDF'), numberOfPages: 1 });
});

it('resolves when the user closes the print dialog', async () => {
  jest.mocked(printAsync).mockRejectedValue(Object.assign(new Error('canceled'), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(nativePrinting.printFile(packet)).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  jest.mocked(printAsync).mockRejectedValue(new Error('print job failed'));

  await expect(nativePrinting.printFile(packet)).rejects.toThrow('print job failed');
});

it('embeds the font files in the printed page', async () => {
  await nativePrinting.renderPdf('<head></head><p>Cases</p>', 'My cases.pdf');

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: expect.stringContaining(`url(data:font/ttf;base64,${btoa('font')})`) }),
  );
});

it('copies a rendered PDF to a file with the requested name', async () => {
  const actual = new File((await nativePrinting.renderPdf('<p>Resume</p>', 'My resume.pdf')).uri);

  expect([actual.name, await actual.text()]).toEqual(['My resume.pdf', '%PDF']);
});
