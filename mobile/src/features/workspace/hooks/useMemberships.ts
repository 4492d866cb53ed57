import { useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import type { Membership } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import type { Loadable } from '@/utils/loadable';

export const MEMBERSHIPS_KEY = ['memberships'];

/** Returns the user's active memberships and open invitations. */
export function useMemberships(): Loadable<Membership[]> {
  const api = useApi();
  return useQuery({ queryKey: MEMBERSHIPS_KEY, queryFn: async () => (await readBody(api.GET('/memberships'))).items });
}
