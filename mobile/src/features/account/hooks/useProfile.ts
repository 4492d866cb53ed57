import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import type { User, UserPatch } from '@/api/schema.gen';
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
  return useUserMutation((body: UserPatch) => readBody(api.PATCH('/me', { body })));
}

export function useGraduate(): () => Promise<void> {
  const api = useApi();
  const graduate = useUserMutation(() => readBody(api.POST('/me/graduation')));
  return () => graduate(undefined);
}

/** Returns a function that sends a change and stores the user of the reply in the session. */
export function useUserMutation<Change>(
  sendChange: (change: Change) => Promise<User>,
): (change: Change) => Promise<void> {
  const queryClient = useQueryClient();
  const setUser = useSession((state) => state.setUser);
  return useMutation({
    async mutationFn(change: Change) {
      const user = await sendChange(change);
      // A refresh that started earlier would restore the old profile.
      await queryClient.cancelQueries({ queryKey: PROFILE_KEY });
      await setUser(user);
    },
  }).mutateAsync;
}
