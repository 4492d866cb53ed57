import type { DatePicker } from './datePicker';
import type { FilePicker } from './filePicker';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Printing } from './printing';
import type { Random } from './random';
import type { SecureStore } from './secureStore';
import type { Sharing } from './sharing';

/** Everything that the app needs from the device. An entry point supplies it. */
export interface Services {
  apiUrl: string;
  clock: { getCurrentTime: () => Date };
  datePicker: DatePicker;
  fetch: (url: string, options: RequestInit) => Promise<Response>;
  filePicker: FilePicker;
  files: Files;
  haptics: Haptics;
  printing: Printing;
  random: Random;
  secureStore: SecureStore;
  sharing: Sharing;
  systemSettings: { openAppSettings: () => Promise<void> };
}
