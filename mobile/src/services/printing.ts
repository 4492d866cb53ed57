import { printAsync } from 'expo-print';

import type { LocalFile } from './files';

export interface Printing {
  printFile: (file: LocalFile) => Promise<void>;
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
};
