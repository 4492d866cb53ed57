import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { SecureStore } from '@/services/secureStore';

interface WorkspaceState {
  /** An organization's id, or the user's own id for their wallet. Any other value selects the default workspace. */
  workspaceId: string | null;
  selectWorkspace: (workspaceId: string) => void;
}

export type WorkspaceStore = StoreApi<WorkspaceState>;

export function createWorkspaceStore({ getItem, setItem, deleteItem }: SecureStore): WorkspaceStore {
  return createStore<WorkspaceState>()(
    persist((set) => ({ workspaceId: null, selectWorkspace: (workspaceId) => set({ workspaceId }) }), {
      name: 'capnora.workspace.v1',
      storage: createJSONStorage(() => ({ getItem, setItem, removeItem: deleteItem })),
    }),
  );
}
