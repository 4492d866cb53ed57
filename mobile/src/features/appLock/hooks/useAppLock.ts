import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/contexts/useRequiredContext';

import type { AppLockState, AppLockStore } from '../appLockStore';

export const AppLockContext = createContext<AppLockStore | null>(null);

export function useAppLock(): AppLockState {
  return useStore(useRequiredContext(AppLockContext, 'AppLockContext'));
}
