import { printAsync, printToFileAsync } from 'expo-print';

import { PAGE_MARGIN_POINTS } from '@/theme/print';

import { type LocalFile, nativeFiles } from './files';
import { embedFonts } from './printFonts';

/** iOS ignores the margins of the stylesheet, and Android ignores these. */
const PAGE_MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

export interface Printing {
  printFile: (file: LocalFile) => Promise<void>;
  /** Lays HTML out on Letter pages, with Inter available, in a temporary file. `name` must be a valid file name. */
  renderPdf: (html: string, name: string) => Promise<LocalFile>;
}

export const nativePrinting: Printing = {
  async printFile({ uri }) {
    try {
      await printAsync({ uri });
    } catch (error) {
      // iOS rejects when the user closes the print dialog.
      const isCanceled = error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
      if (!isCanceled) throw error;
    }
  },

  async renderPdf(html, name) {
    const mimeType = 'application/pdf';
    // Without textZoom, Android scales the page by the system's text size.
    const { uri } = await printToFileAsync({
      html: await embedFonts(html, nativeFiles),
      margins: PAGE_MARGINS,
      textZoom: 100,
    });
    // The share sheet shows the name on disk, and expo-print chooses a random one.
    const content = await nativeFiles.readFile({ uri, name, mimeType });
    const writer = nativeFiles.createTemporaryFile(name, mimeType);
    writer.write(content);
    return writer.close();
  },
};
