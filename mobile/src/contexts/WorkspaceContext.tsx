import { createContext, type ReactNode, useState } from 'react';

import { createWorkspaceStore, type WorkspaceStore } from '@/store/workspaceStore';

import { useServices } from './RuntimeContext';
import { useRequiredContext } from './useRequiredContext';

const WorkspaceContext = createContext<WorkspaceStore | null>(null);

export function WorkspaceProvider({ children }: { children: ReactNode }): ReactNode {
  const { secureStore } = useServices();
  const [store] = useState(() => createWorkspaceStore(secureStore));
  return <WorkspaceContext value={store}>{children}</WorkspaceContext>;
}

export function useWorkspaceStore(): WorkspaceStore {
  return useRequiredContext(WorkspaceContext, 'WorkspaceContext');
}
