import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { fromByteArray } from 'base64-js';
import { Asset } from 'expo-asset';

import type { Files } from './files';

const FONT_FACES = [
  { weight: 400, moduleId: Inter_400Regular },
  { weight: 600, moduleId: Inter_600SemiBold },
  { weight: 700, moduleId: Inter_700Bold },
];

/** Adds the app's Inter files to the head of `html` as data URLs, since a print job cannot load a local file. */
export async function embedFonts(html: string, files: Files): Promise<string> {
  const rules = await Promise.all(
    FONT_FACES.map(async ({ weight, moduleId }) => {
      const { localUri, uri, name } = await Asset.fromModule(moduleId).downloadAsync();
      const content = await files.readFile({ uri: localUri ?? uri, name, mimeType: 'font/ttf' });
      // With swap, a page that is printed before its fonts are decoded has fallback text instead of none.
      return `@font-face { font-family: Inter; font-weight: ${weight}; font-display: swap; src: url(data:font/ttf;base64,${fromByteArray(content)}); }`;
    }),
  );
  return html.replace('</head>', `<style>${rules.join('\n')}</style></head>`);
}
