import { MutationCache, QueryClient } from '@tanstack/react-query';

/** The first element of the key of a user's whole collection, which the sync hooks keep current. */
export const RECORDS_KEY = 'records';
/** The first element of the key of an image, whose key changes with its content. */
export const IMAGES_KEY = 'images';

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, retry: false, networkMode: 'always' },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({ onSuccess: () => void invalidateDerivedQueries(queryClient) }),
  });
  queryClient.setQueryDefaults([RECORDS_KEY], { gcTime: Infinity });
  return queryClient;
}

/** Any write can change what the server derives, so no mutation has to list the queries that it affects. */
export function invalidateDerivedQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey: [root] }) => root !== RECORDS_KEY && root !== IMAGES_KEY,
  });
}
