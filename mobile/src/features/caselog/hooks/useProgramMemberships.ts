import type { Membership } from '@/api/schema.gen';
import { useMemberships } from '@/features/workspace/hooks/useMemberships';

/** Returns the user's active memberships of training programs, or none until they have loaded. */
export function useProgramMemberships(): Membership[] {
  const { data: memberships = [] } = useMemberships();
  return memberships.filter(({ status, organization }) => status === 'active' && organization.type === 'program');
}
