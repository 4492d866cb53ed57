import type { BlobStore } from './blobStore';
import type { Cipher } from './cipher';
import type { DatePicker } from './datePicker';
import type { DeviceAuthentication } from './deviceAuthentication';
import type { FilePicker } from './filePicker';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { IncomingLinks } from './incomingLinks';
import type { KeyValueStore } from './keyValueStore';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Printing } from './printing';
import type { Random } from './random';
import type { Reporter } from './reporter';
import type { ScreenPrivacy } from './screenPrivacy';
import type { SecureStore } from './secureStore';
import type { Sharing } from './sharing';
import type { ViewCapture } from './viewCapture';

/** Everything that the app needs from the device. An entry point supplies it. */
export interface Services {
  apiUrl: string;
  /** Themes what the system draws, such as the keyboard and the date picker. */
  appearance: { setColorScheme: (scheme: 'light' | 'dark' | 'unspecified') => void };
  appVersion: string | undefined;
  blobStore: BlobStore;
  cipher: Cipher;
  clock: { getCurrentTime: () => Date };
  datePicker: DatePicker;
  deviceAuthentication: DeviceAuthentication;
  /** The model's name, by which the user recognizes this device in the list of signed-in ones. */
  deviceName: string | undefined;
  fetch: (url: string, options: RequestInit) => Promise<Response>;
  filePicker: FilePicker;
  files: Files;
  haptics: Haptics;
  incomingLinks: IncomingLinks;
  keyValueStore: KeyValueStore;
  network: Network;
  notifications: Notifications;
  /** `openUrl` rejects when no installed app handles the URL. */
  outgoingLinks: { openUrl: (url: string) => Promise<unknown> };
  printing: Printing;
  random: Random;
  reporter: Reporter;
  screenPrivacy: ScreenPrivacy;
  secureStore: SecureStore;
  sharing: Sharing;
  systemSettings: { openAppSettings: () => Promise<void> };
  viewCapture: ViewCapture;
}
