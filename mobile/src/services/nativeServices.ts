import Constants from 'expo-constants';
import { modelName } from 'expo-device';
import { openSettings, openURL } from 'expo-linking';
import { Appearance } from 'react-native';

import { nativeBlobStore } from './blobStore';
import { nativeCipher } from './cipher';
import { nativeDatePicker } from './datePicker';
import { nativeDeviceAuthentication } from './deviceAuthentication';
import { nativeFilePicker } from './filePicker';
import { nativeFiles } from './files';
import { nativeHaptics } from './haptics';
import { nativeIncomingLinks } from './incomingLinks';
import { nativeKeyValueStore } from './keyValueStore';
import { createNativeNetwork } from './network';
import { nativeNotifications } from './notifications';
import { nativePrinting } from './printing';
import { nativeRandom } from './random';
import type { Reporter } from './reporter';
import { nativeScreenPrivacy } from './screenPrivacy';
import { nativeSecureStore } from './secureStore';
import type { Services } from './services';
import { nativeSharing } from './sharing';
import { nativeViewCapture } from './viewCapture';

export function createNativeServices(apiUrl: string, reporter: Reporter): Services {
  const baseUrl = apiUrl.replace(/\/$/, '');
  return {
    apiUrl: baseUrl,
    appearance: Appearance,
    appVersion: Constants.expoConfig?.version,
    blobStore: nativeBlobStore,
    cipher: nativeCipher,
    clock: { getCurrentTime: () => new Date() },
    datePicker: nativeDatePicker,
    deviceAuthentication: nativeDeviceAuthentication,
    deviceName: modelName || undefined,
    fetch: (url, options) => fetch(url, options),
    filePicker: nativeFilePicker,
    files: nativeFiles,
    haptics: nativeHaptics,
    incomingLinks: nativeIncomingLinks,
    keyValueStore: nativeKeyValueStore,
    network: createNativeNetwork(baseUrl),
    notifications: nativeNotifications,
    printing: nativePrinting,
    random: nativeRandom,
    reporter,
    screenPrivacy: nativeScreenPrivacy,
    secureStore: nativeSecureStore,
    sharing: nativeSharing,
    outgoingLinks: { openUrl: openURL },
    systemSettings: { openAppSettings: openSettings },
    viewCapture: nativeViewCapture,
  };
}
