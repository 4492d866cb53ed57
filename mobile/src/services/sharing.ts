import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { LocalFile } from './files';

export interface Sharing {
  shareFile: (file: LocalFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
}

export const nativeSharing: Sharing = {
  shareFile: (file) => shareAsync(file.uri, { mimeType: file.mimeType, dialogTitle: file.name }),
  shareText: async (text) => void (await Share.share({ message: text })),
  copyText: async (text) => void (await setStringAsync(text)),
};
