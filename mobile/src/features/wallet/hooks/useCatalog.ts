import { useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import { RECORDS_KEY } from '@/api/queryClient';
import type { CatalogEntry } from '@/api/schema.gen';
import { useApi } from '@/contexts/RuntimeContext';

const NO_ENTRIES: CatalogEntry[] = [];

/** The catalog only helps with input, so it is empty until it has loaded. */
export function useCatalog(): CatalogEntry[] {
  const api = useApi();
  const { data } = useQuery({
    queryKey: [RECORDS_KEY, 'catalog'],
    queryFn: async () => (await readBody(api.GET('/catalog'))).items,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  return data ?? NO_ENTRIES;
}
