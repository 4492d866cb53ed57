import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/RuntimeContext';

export function useIsOnline(): boolean {
  return useStore(useRuntime().connectivity.store, (state) => state.isOnline);
}
