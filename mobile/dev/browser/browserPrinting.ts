import { embedFonts } from '@/services/printFonts';
import type { Printing } from '@/services/printing';

import { browserFiles } from './browserFiles';

/** A page cannot print itself to a file, so the development server does it with Chromium. */
export function createBrowserPrinting(apiUrl: string): Printing {
  return {
    printFile: async (file) => void window.open(file.uri),

    async renderPdf(html, name) {
      const response = await fetch(`${apiUrl}/dev/print`, {
        method: 'POST',
        body: await embedFonts(html, browserFiles),
      });
      if (!response.ok)
        throw new Error(`POST /dev/print failed with status ${response.status}: ${await response.text()}`);
      const blob = await response.blob();
      return { uri: URL.createObjectURL(blob), name, mimeType: blob.type, sizeBytes: blob.size };
    },
  };
}
