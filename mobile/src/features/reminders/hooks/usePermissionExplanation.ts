import { useMutation, useQuery } from '@tanstack/react-query';

import { readBody } from '@/api/client';
import { useApi, useServices } from '@/contexts/RuntimeContext';
import { useCurrentUser } from '@/contexts/UserContext';
import { getUserPath } from '@/sync/storage/UserStorage';

import { useNotificationPermission } from './useNotificationPermission';

/** The explanation is due once, when the user first has a reminder ahead and the system's prompt can still be shown. */
export function usePermissionExplanation(): { isDue: boolean; dismiss: () => void } {
  const api = useApi();
  const { keyValueStore } = useServices();
  const storageKey = getUserPath(useCurrentUser().id, 'notificationsExplained.v1');
  const canPrompt = useNotificationPermission().permission === 'undetermined';
  const dismissal = useMutation({ mutationFn: () => keyValueStore.setItem(storageKey, 'true') });
  const { data: isRelevant = false } = useQuery({
    queryKey: ['reminders', 'permissionExplanation'],
    enabled: canPrompt,
    async queryFn() {
      if ((await keyValueStore.getItem(storageKey)) !== null) return false;
      return (await readBody(api.GET('/reminders', { params: { query: { limit: 1 } } }))).items.length > 0;
    },
  });
  return { isDue: canPrompt && isRelevant && dismissal.isIdle, dismiss: () => dismissal.mutate() };
}
