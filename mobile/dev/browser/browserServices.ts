import type { Services } from '@/services/services';
import { TextInput } from 'react-native';

import { browserBlobStore } from './browserBlobStore';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles, browserSharing } from './browserFiles';
import { browserNetwork } from './browserNetwork';
import { browserNotifications } from './browserNotifications';
import { createBrowserPrinting } from './browserPrinting';

// Inputs draw their own focus border, and a phone's switch keeps its thumb color when it is on.
const PHONE_LIKE_STYLES = `<style>
  input, textarea { outline: none; }
  div:has(+ input[role='switch']) { background-color: white !important; }
</style>`;

/** Replaces the capabilities that a browser lacks. The other native adapters work there as they are. */
export function createBrowserServices(nativeServices: Services): Services {
  // The bottom sheet's text input calls a method that react-native-web does not have.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  document.head.insertAdjacentHTML('beforeend', PHONE_LIKE_STYLES);

  return {
    ...nativeServices,
    appearance: { setColorScheme: () => undefined },
    blobStore: browserBlobStore,
    datePicker: { presentation: 'inline', Picker: BrowserDatePicker },
    deviceAuthentication: {
      isEnrolled: async () => true,
      authenticateUser: async (promptMessage) => window.confirm(promptMessage),
    },
    deviceName: 'Web browser',
    files: browserFiles,
    haptics: { playTap: () => undefined },
    network: browserNetwork,
    notifications: browserNotifications,
    printing: createBrowserPrinting(nativeServices.apiUrl),
    secureStore: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },
    sharing: { ...nativeServices.sharing, ...browserSharing },
    systemSettings: { openAppSettings: async () => window.alert('On a phone, this opens the app’s system settings.') },
  };
}
