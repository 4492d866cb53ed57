import AsyncStorage from '@react-native-async-storage/async-storage';

/** Small values that last until the app is uninstalled. Android holds 2 MB a value and 6 MB in total. */
export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

export const nativeKeyValueStore: KeyValueStore = AsyncStorage;
