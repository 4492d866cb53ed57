import { useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import type { OwnRequirements } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';
import type { Loadable } from '@/utils/loadable';

/** Returns what each of the user's organizations requires of them. */
export function useOwnRequirements(): Loadable<OwnRequirements[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['requirements'],
    queryFn: async () => (await readBody(api.GET('/requirements'))).items,
    staleTime: 0,
  });
}
