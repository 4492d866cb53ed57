import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { nativePrinting } from '@/services/printing';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const packet = { uri: 'file:///Packet.pdf', name: 'Packet.pdf', mimeType: 'application/pdf' };

it('resolves when the user closes the print dialog', async () => {
  jest.mocked(printAsync).mockRejectedValue(Object.assign(new Error('canceled'), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(nativePrinting.printFile(packet)).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  jest.mocked(printAsync).mockRejectedValue(new Error('print job failed'));

  await expect(nativePrinting.printFile(packet)).rejects.toThrow('print job failed');
});

it('copies a rendered PDF to a file with the requested name', async () => {
  const renderedFile = new File(Paths.cache, 'a1b2.pdf');
  renderedFile.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: renderedFile.uri, numberOfPages: 1 });

  const actual = new File((await nativePrinting.renderPdf('<p>Resume</p>', 'My resume.pdf')).uri);

  expect([actual.name, await actual.text()]).toEqual(['My resume.pdf', '%PDF']);
});
