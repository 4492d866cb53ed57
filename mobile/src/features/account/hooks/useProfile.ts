import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import type { UserPatch } from '@/api/schema.gen';
import { useApi, useSession } from '@/contexts/RuntimeContext';

const PROFILE_KEY = ['account', 'profile'];

/** Keeps the session's copy of the user current with changes made on other devices. */
export function useProfileRefresh(): void {
  const api = useApi();
  const setUser = useSession((state) => state.setUser);
  useQuery({
    queryKey: PROFILE_KEY,
    async queryFn({ signal }) {
      const user = await readBody(api.GET('/me'));
      if (!signal.aborted) await setUser(user);
      return user;
    },
  });
}

export function useUpdateProfile(): (patch: UserPatch) => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const setUser = useSession((state) => state.setUser);
  return useMutation({
    async mutationFn(body: UserPatch) {
      const user = await readBody(api.PATCH('/me', { body }));
      // A refresh that started earlier would restore the old profile.
      await queryClient.cancelQueries({ queryKey: PROFILE_KEY });
      await setUser(user);
    },
  }).mutateAsync;
}
