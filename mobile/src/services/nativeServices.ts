import { openSettings } from 'expo-linking';

import { nativeBlobStore } from './blobStore';
import { nativeCipher } from './cipher';
import { nativeDatePicker } from './datePicker';
import { nativeDeviceAuthentication } from './deviceAuthentication';
import { nativeFilePicker } from './filePicker';
import { nativeFiles } from './files';
import { nativeHaptics } from './haptics';
import { nativeKeyValueStore } from './keyValueStore';
import { createNativeNetwork } from './network';
import { nativePrinting } from './printing';
import { nativeRandom } from './random';
import { nativeScreenPrivacy } from './screenPrivacy';
import { nativeSecureStore } from './secureStore';
import type { Services } from './services';
import { nativeSharing } from './sharing';

export function createNativeServices(apiUrl: string): Services {
  const baseUrl = apiUrl.replace(/\/$/, '');
  return {
    apiUrl: baseUrl,
    blobStore: nativeBlobStore,
    cipher: nativeCipher,
    clock: { getCurrentTime: () => new Date() },
    datePicker: nativeDatePicker,
    deviceAuthentication: nativeDeviceAuthentication,
    fetch: (url, options) => fetch(url, options),
    filePicker: nativeFilePicker,
    files: nativeFiles,
    haptics: nativeHaptics,
    keyValueStore: nativeKeyValueStore,
    network: createNativeNetwork(baseUrl),
    printing: nativePrinting,
    random: nativeRandom,
    screenPrivacy: nativeScreenPrivacy,
    secureStore: nativeSecureStore,
    sharing: nativeSharing,
    systemSettings: { openAppSettings: openSettings },
  };
}
