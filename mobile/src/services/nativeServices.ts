import { openSettings } from 'expo-linking';

import { nativeDatePicker } from './datePicker';
import { nativeFilePicker } from './filePicker';
import { nativeFiles } from './files';
import { nativeHaptics } from './haptics';
import { nativePrinting } from './printing';
import { nativeRandom } from './random';
import { nativeSecureStore } from './secureStore';
import type { Services } from './services';
import { nativeSharing } from './sharing';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    clock: { getCurrentTime: () => new Date() },
    datePicker: nativeDatePicker,
    fetch: (url, options) => fetch(url, options),
    filePicker: nativeFilePicker,
    files: nativeFiles,
    haptics: nativeHaptics,
    printing: nativePrinting,
    random: nativeRandom,
    secureStore: nativeSecureStore,
    sharing: nativeSharing,
    systemSettings: { openAppSettings: openSettings },
  };
}
