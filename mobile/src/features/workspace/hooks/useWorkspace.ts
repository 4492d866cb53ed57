import { useState } from 'react';
import { useStore } from 'zustand';

import type { Organization } from '@/api/schema.gen';
import { useCurrentUser } from '@/contexts/UserContext';
import { useWorkspaceStore } from '@/contexts/WorkspaceContext';

import { useMemberships } from './useMemberships';

export type WorkspaceKind = 'provider' | 'trainee' | 'organization' | 'program';

interface Workspace {
  kind: WorkspaceKind;
  /** Undefined in the user's own wallet. */
  organization: Organization | undefined;
  /** Every organization that the user administers. */
  organizations: Organization[];
  /** False while the workspace depends on memberships that have not loaded. */
  isResolved: boolean;
  /** Takes an organization's id, or the user's id for their wallet. */
  selectWorkspace: (workspaceId: string) => void;
}

export function useWorkspace(): Workspace {
  const { id: userId, accountType } = useCurrentUser();
  const { workspaceId, selectWorkspace } = useStore(useWorkspaceStore());
  const { data: memberships } = useMemberships();
  const organizations = (memberships ?? [])
    .filter(({ role, status }) => role === 'admin' && status === 'active')
    .map((membership) => membership.organization);
  const startsInOrganization = accountType === 'admin' && workspaceId !== userId;
  const organization =
    organizations.find(({ id }) => id === workspaceId) ?? (startsInOrganization ? organizations[0] : undefined);
  const personalKind = accountType === 'trainee' ? 'trainee' : 'provider';
  const organizationKind = organization?.type === 'program' ? 'program' : 'organization';

  return {
    kind: organization ? organizationKind : personalKind,
    organization,
    organizations,
    isResolved: memberships !== undefined || !startsInOrganization,
    selectWorkspace,
  };
}

/** Returns the organization being administered. Only screens registered with scopeToOrganization can call it. */
export function useOrganization(): Organization {
  const { organization } = useWorkspace();
  // A sheet renders once more after its screen has gone with the organization.
  const [initialOrganization] = useState(organization);
  const current = organization ?? initialOrganization;
  if (!current) throw new Error('useOrganization was called outside an organization workspace');
  return current;
}
