import type { AppStateStatus } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { UserFacingError } from '@/api/errors';
import type { Services } from '@/services/services';
import { getUserPath } from '@/sync/storage/UserStorage';

export interface AppLockState {
  status: 'restoring' | 'locked' | 'unlocked';
  isForeground: boolean;
  /** The time in the background after which the app locks. Null while the lock is off. */
  timeoutMs: number | null;
  restoreSetting: () => Promise<void>;
  /** Authenticates first when it turns the lock on or off. */
  saveTimeout: (timeoutMs: number | null) => Promise<void>;
  unlockApp: () => Promise<boolean>;
  handleAppState: (appState: AppStateStatus) => void;
}

export type AppLockStore = StoreApi<AppLockState>;

export function createAppLockStore(
  { clock, deviceAuthentication, keyValueStore }: Services,
  userId: string,
): AppLockStore {
  const storageKey = getUserPath(userId, 'appLockTimeout.v1');
  let backgroundedAtMs: number | null = null;

  function hasTimedOut(timeoutMs: number | null): boolean {
    if (timeoutMs === null || backgroundedAtMs === null) return false;
    const elapsedMs = clock.getCurrentTime().getTime() - backgroundedAtMs;
    // A negative duration means that someone set the clock back.
    return elapsedMs >= timeoutMs || elapsedMs < 0;
  }

  return createStore<AppLockState>((set, get) => ({
    status: 'restoring',
    isForeground: true,
    timeoutMs: null,

    async restoreSetting() {
      // A setting that cannot be read locks the app.
      const stored = await keyValueStore.getItem(storageKey).catch(() => '0');
      set(stored === null ? { status: 'unlocked' } : { status: 'locked', timeoutMs: Number(stored) });
    },

    async saveTimeout(timeoutMs) {
      if (timeoutMs !== null && !(await deviceAuthentication.isEnrolled())) {
        throw new UserFacingError('device has no passcode', 'Set a passcode in your phone’s Settings first.');
      }
      const isToggled = timeoutMs === null || get().timeoutMs === null;
      if (isToggled && !(await get().unlockApp())) return;
      await (timeoutMs === null
        ? keyValueStore.removeItem(storageKey)
        : keyValueStore.setItem(storageKey, String(timeoutMs)));
      set({ timeoutMs });
    },

    async unlockApp() {
      // Removing the device passcode requires it, and leaves nothing to authenticate with.
      const isEnrolled = await deviceAuthentication.isEnrolled();
      if (isEnrolled && !(await deviceAuthentication.authenticateUser('Unlock Capnora'))) return false;
      backgroundedAtMs = null;
      set({ status: 'unlocked' });
      return true;
    },

    handleAppState(appState) {
      if (appState === 'background') backgroundedAtMs ??= clock.getCurrentTime().getTime();
      if (appState === 'active') {
        if (hasTimedOut(get().timeoutMs)) set({ status: 'locked' });
        backgroundedAtMs = null;
      }
      set({ isForeground: appState === 'active' });
    },
  }));
}
