import type { BlobStore } from './blobStore';
import type { Cipher } from './cipher';
import type { DatePicker } from './datePicker';
import type { DeviceAuthentication } from './deviceAuthentication';
import type { FilePicker } from './filePicker';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { KeyValueStore } from './keyValueStore';
import type { Network } from './network';
import type { Printing } from './printing';
import type { Random } from './random';
import type { ScreenPrivacy } from './screenPrivacy';
import type { SecureStore } from './secureStore';
import type { Sharing } from './sharing';

/** Everything that the app needs from the device. An entry point supplies it. */
export interface Services {
  apiUrl: string;
  blobStore: BlobStore;
  cipher: Cipher;
  clock: { getCurrentTime: () => Date };
  datePicker: DatePicker;
  deviceAuthentication: DeviceAuthentication;
  fetch: (url: string, options: RequestInit) => Promise<Response>;
  filePicker: FilePicker;
  files: Files;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  network: Network;
  printing: Printing;
  random: Random;
  screenPrivacy: ScreenPrivacy;
  secureStore: SecureStore;
  sharing: Sharing;
  systemSettings: { openAppSettings: () => Promise<void> };
}
