import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Api } from '@/api/client';
import type { Services } from '@/services/services';
import type { SessionState } from '@/store/sessionStore';

import type { Runtime } from './runtime';
import { useRequiredContext } from './useRequiredContext';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useApi(): Api {
  return useRuntime().api;
}

export function useSession<Selection>(select: (state: SessionState) => Selection): Selection {
  return useStore(useRuntime().sessionStore, select);
}
