import { createStore, type StoreApi } from 'zustand';

import type { Session, User } from '@/api/schema.gen';
import type { SecureStore } from '@/services/secureStore';
import type { Services } from '@/services/services';

import { deleteSecretAfterReinstall } from './installation';

export const SESSION_STORAGE_KEY = 'capnora.session.v1';

export interface SessionState {
  isRestored: boolean;
  session: Session | null;
  /** Reads the stored session, or repeats a write that failed. Call it whenever the app becomes active. */
  synchronizeStorage: () => Promise<void>;
  setSession: (session: Session | null) => Promise<void>;
  setUser: (user: User) => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(services: Services): SessionStore {
  let pendingOperation: 'read' | 'write' | null = 'read';

  return createStore<SessionState>((set, get) => ({
    isRestored: false,
    session: null,

    async synchronizeStorage() {
      const operation = pendingOperation;
      pendingOperation = null;
      try {
        if (operation === 'write') await writeSession(services.secureStore, get().session);
        if (operation === 'read') set({ session: await readSession(services) });
      } catch {
        // The secure store rejects while the phone is locked, so the next activation repeats the operation.
        pendingOperation ??= operation;
      }
      set({ isRestored: true });
    },

    async setSession(session) {
      set({ session });
      pendingOperation = 'write';
      await get().synchronizeStorage();
    },

    async setUser(user) {
      const { session, setSession } = get();
      if (session?.user.id === user.id) await setSession({ ...session, user });
    },
  }));
}

async function readSession(services: Services): Promise<Session | null> {
  await deleteSecretAfterReinstall(services, SESSION_STORAGE_KEY);
  const stored = await services.secureStore.getItem(SESSION_STORAGE_KEY);
  return stored === null ? null : (JSON.parse(stored) as Session);
}

function writeSession(secureStore: SecureStore, session: Session | null): Promise<void> {
  return session
    ? secureStore.setItem(SESSION_STORAGE_KEY, JSON.stringify(session))
    : secureStore.deleteItem(SESSION_STORAGE_KEY);
}
